import { View } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TOUCH_SIZE, radii } from '../../styles/theme';
import AppText from '../AppText';
import Touchable from '../Touchable';

/** Takes the props that react-native-calendars gives a dayComponent. */
const CalendarDay = ({ date, marking = {}, onPress }) => {
  const styles = useStyles(createStyles);
  const { formatter, today } = useLocale();
  const { isSelected = false, isInRange, isRangeStart, isRangeEnd } = marking;

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={formatter.formatDate(date.dateString, { withWeekday: true, withYear: true })}
      style={styles.cell}
      onPress={() => onPress(date)}
    >
      {isInRange && (
        <View
          style={[styles.band, isRangeStart && styles.bandStart, isRangeEnd && styles.bandEnd]}
        />
      )}
      <View
        // Android loses the radius of a flattened view that later gets a background.
        collapsable={false}
        style={[
          styles.circle,
          date.dateString === today && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <AppText
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.5}
        >
          {date.day}
        </AppText>
      </View>
    </Touchable>
  );
};

const createStyles = (colors) => ({
  cell: {
    alignSelf: 'stretch',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  band: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: 0,
    right: 0,
    backgroundColor: colors.successContainer,
  },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  today: { borderWidth: 1, borderColor: colors.outline },
  selected: { borderWidth: 0, backgroundColor: colors.primary },
});

export default CalendarDay;
