// Every decision about limits and paid features is made here. A tier is 'free' or 'pro'.
import { MAX_ACTIVE_PACKETS } from '../config/limits';

const PAID_FEATURES = ['templates', 'advancedFilters', 'richLayouts', 'duplication'];

export class ActiveLimitError extends Error {
  name = 'ActiveLimitError';
}

export class PaidFeatureError extends Error {
  name = 'PaidFeatureError';
}

export const getActiveLimit = (tier) => MAX_ACTIVE_PACKETS[tier];

/** Returns how many more packets may become active. After a lapse activeCount can exceed the limit. */
export const countAvailableSlots = (tier, activeCount) =>
  Math.max(0, getActiveLimit(tier) - activeCount);

export const canActivatePackets = ({ tier, activeCount, addedCount }) =>
  addedCount <= countAvailableSlots(tier, activeCount);

export const canUseFeature = (tier, feature) => tier === 'pro' || !PAID_FEATURES.includes(feature);

export const canUseLayout = (tier, layout) =>
  layout === 'basic' || canUseFeature(tier, 'richLayouts');

/** Returns layout if the tier includes it, else the Basic layout. */
export const resolveLayout = (tier, layout) => (canUseLayout(tier, layout) ? layout : 'basic');

export const assertCanActivatePackets = ({ tier, activeCount, addedCount }) => {
  if (!canActivatePackets({ tier, activeCount, addedCount })) {
    throw new ActiveLimitError(
      `activeCount ${activeCount} plus addedCount ${addedCount} exceeds the limit of tier ${tier}`,
    );
  }
};

export const assertCanUseFeature = (tier, feature) => {
  if (!canUseFeature(tier, feature)) {
    throw new PaidFeatureError(`Feature ${feature} is not included in tier ${tier}`);
  }
};
