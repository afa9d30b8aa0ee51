import { useTierGate } from './useTierGate';
import { useEntitlement } from '../context/StoresContext';
import { canUseFeature } from '../domain/tier';

/** Tells a paid control whether to show its Pro badge, and lets it ask for access. */
export const useFeature = (feature) => {
  const { tier } = useEntitlement();
  const { requestFeature } = useTierGate();
  return { isLocked: !canUseFeature(tier, feature), requestAccess: () => requestFeature(feature) };
};
