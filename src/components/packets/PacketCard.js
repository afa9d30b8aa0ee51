import { memo } from 'react';
import { View } from 'react-native';

import StatusBadge from './StatusBadge';
import { useLocale } from '../../context/LocaleContext';
import { STATUS_LABELS } from '../../domain/labels';
import { describeMissingRequirements } from '../../domain/packetState';
import { describeTripDates, describeTripProgress } from '../../domain/trip';
import { useStyles } from '../../hooks/useStyles';
import { spacing } from '../../styles/theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import PetAvatarStack from '../pets/PetAvatarStack';
import Touchable from '../Touchable';

const PacketCard = ({ row, isSelecting, isSelected, onOpen, onToggle }) => {
  const styles = useStyles(createStyles);
  const { formatter, today } = useLocale();

  const petNames = row.pets.map(({ name }) => name).join(', ') || 'No pets yet';
  const datesText = describeTripDates(row, formatter, today);
  const missingText = row.status === 'draft' && describeMissingRequirements(row);
  const stateText = missingText ? `Needs ${missingText}` : describeTripProgress(row, today);

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      aria-label={[row.title, petNames, STATUS_LABELS[row.status], datesText, stateText]
        .filter(Boolean)
        .join(', ')}
      style={styles.target}
      onPress={() => (isSelecting ? onToggle(row.id) : onOpen(row.id))}
      onLongPress={() => onToggle(row.id)}
    >
      <Card style={[styles.card, isSelected && styles.selectedCard]}>
        <View style={styles.summary}>
          {isSelecting && (
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              size={24}
              color={isSelected ? 'primary' : 'outline'}
            />
          )}
          <PetAvatarStack pets={row.pets} />
          <View style={[styles.wrappingRow, styles.heading]}>
            <View style={styles.names}>
              <AppText variant="bodyStrong" numberOfLines={2}>
                {row.title}
              </AppText>
              <AppText variant="small" color="secondaryText" numberOfLines={1}>
                {petNames}
              </AppText>
            </View>
            {!isSelecting && <StatusBadge status={row.status} />}
          </View>
        </View>
        <View style={[styles.wrappingRow, styles.footer]}>
          <View style={styles.dates}>
            <Icon name="calendar-blank-outline" size={16} />
            <AppText variant="small" color="secondaryText">
              {datesText}
            </AppText>
          </View>
          <AppText
            variant={missingText ? 'small' : 'smallStrong'}
            color={missingText ? 'secondaryText' : 'heading'}
          >
            {stateText}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
};

const createStyles = (colors) => ({
  target: { flexGrow: 1 },
  card: { flexGrow: 1, justifyContent: 'space-between' },
  selectedCard: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.primary },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  heading: { flex: 1 },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
  dates: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
});

export default memo(PacketCard);
