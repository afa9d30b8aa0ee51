import { useEntitlement } from '../../context/StoresContext';
import { LAYOUT_LABELS } from '../../domain/labels';
import { canUseLayout } from '../../domain/tier';
import { useTierGate } from '../../hooks/useTierGate';
import { LAYOUTS } from '../../validation/settings';
import ChoiceChips from '../ChoiceChips';

const LayoutChips = ({ layout, onChange }) => {
  const { tier } = useEntitlement();
  const { requestFeature } = useTierGate();
  const options = LAYOUTS.map((value) => ({
    value,
    label: LAYOUT_LABELS[value],
    isLocked: !canUseLayout(tier, value),
  }));

  const handlePress = async (value) => {
    if (canUseLayout(tier, value) || (await requestFeature('richLayouts'))) {
      onChange(value);
    }
  };

  return (
    <ChoiceChips label="Layout" options={options} selectedValues={[layout]} onPress={handlePress} />
  );
};

export default LayoutChips;
