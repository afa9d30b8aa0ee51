import { View } from 'react-native';
import Animated, { FadeInDown, FadeOutDown } from 'react-native-reanimated';

import { useFeature } from '../../hooks/useFeature';
import { usePacketActions } from '../../hooks/usePacketActions';
import { useStyles } from '../../hooks/useStyles';
import { contentColumn, spacing } from '../../styles/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import ProBadge from '../ProBadge';
import Touchable from '../Touchable';

const SelectionActions = ({ rows, isArchivedTab, onDone }) => {
  const styles = useStyles(createStyles);
  const { isLocked } = useFeature('duplication');
  const { archivePackets, unarchivePackets, duplicatePackets, deletePackets } =
    usePacketActions(rows);

  const actions = [
    {
      label: 'Duplicate',
      icon: 'content-copy',
      color: 'primary',
      isLocked,
      runAction: duplicatePackets,
    },
    isArchivedTab
      ? {
          label: 'Unarchive',
          icon: 'archive-arrow-up-outline',
          color: 'primary',
          runAction: unarchivePackets,
        }
      : { label: 'Archive', icon: 'archive-outline', color: 'primary', runAction: archivePackets },
    { label: 'Delete', icon: 'trash-can-outline', color: 'error', runAction: deletePackets },
  ];

  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      exiting={FadeOutDown.duration(120)}
      style={styles.bar}
    >
      <View style={styles.actions}>
        {actions.map((action) => (
          <Touchable
            key={action.label}
            aria-label={action.label}
            isLocked={action.isLocked}
            disabled={rows.length === 0}
            style={styles.action}
            onPress={() => action.runAction({ onDone })}
          >
            <View style={styles.iconRow}>
              <Icon name={action.icon} size={24} color={action.color} />
              {action.isLocked && <ProBadge />}
            </View>
            <AppText variant="captionStrong" color={action.color} maxFontSizeMultiplier={1.5}>
              {action.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Animated.View>
  );
};

const createStyles = (colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider },
  actions: { ...contentColumn, flexDirection: 'row' },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  iconRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

export default SelectionActions;
