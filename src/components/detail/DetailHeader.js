import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { describeTripDates } from '../../domain/trip';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/theme';
import AppText from '../AppText';
import StatusBadge from '../packets/StatusBadge';
import ScreenHeader from '../ScreenHeader';
import Touchable from '../Touchable';

/** children show below the title on a narrow screen that has room for them. */
const DetailHeader = ({ packet, mainActions, menu, onEditTrip, children }) => {
  const { formatter, today } = useLocale();
  const isWide = useIsWideLayout();
  const isShort = useIsShortLayout();

  const tripSummary = (
    <Touchable
      accessibilityHint="Opens the trip details"
      hitSlop={10}
      style={[styles.tripSummary, !isWide && styles.belowTitle]}
      onPress={onEditTrip}
    >
      <AppText variant="small" color="secondaryText">
        {describeTripDates(packet, formatter, today)}
      </AppText>
      <StatusBadge status={packet.status} />
    </Touchable>
  );

  return (
    <ScreenHeader
      title={packet.title}
      titleAccessory={isWide && tripSummary}
      actions={
        <>
          {mainActions && <View style={styles.mainActions}>{mainActions}</View>}
          {menu}
        </>
      }
    >
      {!isWide && !isShort && (
        <>
          {tripSummary}
          {children}
        </>
      )}
    </ScreenHeader>
  );
};

const styles = StyleSheet.create({
  tripSummary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    flexShrink: 1,
  },
  mainActions: { marginTop: spacing.xs, marginBottom: spacing.sm },
  belowTitle: {
    marginLeft: MIN_TOUCH_SIZE + spacing.sm,
    marginRight: spacing.lg,
    marginTop: -2,
  },
});

export default DetailHeader;
