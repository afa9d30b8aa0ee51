import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Touchable from './Touchable';
import { MIN_TOUCH_SIZE, spacing } from '../styles/theme';

/**
 * A pressable title with optional detail lines. leading and trailing are part of the press target;
 * actions are separate controls beside it.
 */
const ListRow = ({
  title,
  titleColor,
  details = [],
  maxDetailLines = 4,
  leading,
  trailing,
  actions,
  ...touchableProps
}) => (
  <View style={styles.row}>
    <Touchable style={styles.target} {...touchableProps}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {details.filter(Boolean).map((detail, index) => (
          <AppText key={index} variant="small" color="secondaryText" numberOfLines={maxDetailLines}>
            {detail}
          </AppText>
        ))}
      </View>
      {trailing}
    </Touchable>
    {actions && <View style={styles.actions}>{actions}</View>}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  actions: { flexDirection: 'row', marginRight: -spacing.md },
});

export default ListRow;
