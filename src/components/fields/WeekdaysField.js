import { StyleSheet, View } from 'react-native';

import FieldFrame from './FieldFrame';
import { useLocale } from '../../context/LocaleContext';
import { useField } from '../../hooks/useField';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/theme';
import { listWeekdays } from '../../utils/calendar';
import { toggleValue } from '../../utils/collections';
import Chip from '../Chip';

const WeekdaysField = ({ name }) => {
  const { value: weekdays, onChange, error, frameRef } = useField(name);
  const { formatter, firstWeekday } = useLocale();

  return (
    <FieldFrame ref={frameRef} label="Days of the week" error={error}>
      <View style={styles.week}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            aria-checked={weekdays.includes(weekday)}
            aria-label={formatter.formatWeekday(weekday, 'long')}
            label={formatter.formatWeekday(weekday)}
            variant={weekdays.includes(weekday) ? 'selected' : 'plain'}
            hitSlop={0}
            style={styles.weekday}
            onPress={() => onChange(toggleValue(weekdays, weekday).sort())}
          />
        ))}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  week: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  weekday: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
  },
});

export default WeekdaysField;
