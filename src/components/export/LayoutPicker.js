import { View } from 'react-native';

import { useEntitlement } from '../../context/StoresContext';
import { LAYOUT_LABELS } from '../../domain/labels';
import { canUseLayout } from '../../domain/tier';
import { useStyles } from '../../hooks/useStyles';
import { useTierGate } from '../../hooks/useTierGate';
import { radii, spacing } from '../../styles/theme';
import { LAYOUTS } from '../../validation/settings';
import AppText from '../AppText';
import Icon from '../Icon';
import ProBadge from '../ProBadge';
import Touchable from '../Touchable';

const LAYOUT_ICONS = {
  basic: 'text-long',
  compact: 'view-dashboard-outline',
  dayByDay: 'format-list-checks',
};

const LayoutPicker = ({ layout: selectedLayout, onChange }) => {
  const styles = useStyles(createStyles);
  const { tier } = useEntitlement();
  const { requestFeature } = useTierGate();

  const handlePress = async (layout) => {
    if (canUseLayout(tier, layout) || (await requestFeature('richLayouts'))) {
      onChange(layout);
    }
  };

  return (
    <View role="radiogroup" aria-label="Layout" style={styles.row}>
      {LAYOUTS.map((layout) => {
        const isSelected = layout === selectedLayout;
        const isLocked = !canUseLayout(tier, layout);
        const color = isSelected ? 'onPrimary' : 'heading';
        return (
          <Touchable
            key={layout}
            role="radio"
            aria-checked={isSelected}
            aria-label={LAYOUT_LABELS[layout]}
            isLocked={isLocked}
            style={[styles.option, isSelected && styles.selectedOption]}
            onPress={() => handlePress(layout)}
          >
            <View style={styles.iconRow}>
              <Icon name={LAYOUT_ICONS[layout]} color={color} />
              {isLocked && <ProBadge />}
            </View>
            <AppText variant="captionStrong" color={color} isCentred maxFontSizeMultiplier={1.5}>
              {LAYOUT_LABELS[layout]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = (colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 72,
    alignItems: 'center',
    gap: 2,
    padding: 6,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.button,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primary },
  iconRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 24 },
});

export default LayoutPicker;
