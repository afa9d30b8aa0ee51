import { View } from 'react-native';

import {
  countSectionItems,
  DETAIL_SECTION_KEYS,
  DETAIL_SECTION_LABELS,
  getTargetSectionKey,
} from './sections';
import SidebarItems from './SidebarItems';
import { useStyles } from '../../hooks/useStyles';
import { SECTION_ICONS } from '../../styles/icons';
import { radii, spacing } from '../../styles/theme';
import { SECTION_KEYS } from '../../validation/items';
import AppText from '../AppText';
import IconTile from '../IconTile';
import Touchable from '../Touchable';

/** The left side of the split view. The section whose form is open (target) lists its items. */
const SectionSidebar = ({ packet, activeKey, target, onSelect, onOpenEditor }) => {
  const styles = useStyles(createStyles);
  const selectedKey = target ? getTargetSectionKey(target) : activeKey;

  return DETAIL_SECTION_KEYS.map((sectionKey) => {
    const isSelected = sectionKey === selectedKey;
    const isExpanded = isSelected && Boolean(target) && SECTION_KEYS.includes(sectionKey);
    return (
      <View key={sectionKey}>
        <Touchable
          style={[styles.row, isSelected && !isExpanded && styles.selectedRow]}
          onPress={() => onSelect(sectionKey)}
        >
          <IconTile {...SECTION_ICONS[sectionKey]} />
          <AppText variant="bodyStrong" style={styles.label}>
            {DETAIL_SECTION_LABELS[sectionKey]}
          </AppText>
          <AppText variant="small" color="secondaryText">
            {countSectionItems(packet, sectionKey)}
          </AppText>
        </Touchable>
        {isExpanded && <SidebarItems packet={packet} target={target} onOpenEditor={onOpenEditor} />}
      </View>
    );
  });
};

const createStyles = (colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
  selectedRow: { backgroundColor: colors.background },
  label: { flex: 1 },
});

export default SectionSidebar;
