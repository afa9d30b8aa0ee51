import { getActiveLimit } from '../../domain/tier';

const FEATURE_REASONS = {
  templates: 'Templates are part of Pro. Enter your household once and start every trip from it.',
  advancedFilters: 'Filtering by date, species, medication and tag is part of Pro.',
  richLayouts: 'The fridge card and the daily checklist are part of Pro.',
  duplication: 'Duplicating packets is part of Pro.',
};

export const describeUpgradeReason = (
  { feature, activeCount, addedCount },
  { hasSubscription, source },
) => {
  if (hasSubscription) {
    return source === 'lifetime'
      ? 'Pro is yours for life, but your subscription still renews. Cancel it under Manage subscription.'
      : 'You’re subscribed. Buying Lifetime doesn’t cancel your subscription: do that under Manage subscription.';
  }
  if (feature) {
    return FEATURE_REASONS[feature];
  }
  if (!addedCount) {
    return 'For frequent travellers and full houses.';
  }
  const limit = getActiveLimit('free');
  return activeCount === limit && addedCount === 1
    ? `You have ${limit} active packets. Archive one for free, or make room for more.`
    : `That would make ${activeCount + addedCount} active packets, and the free plan holds ${limit}. Archive some, or make room for more.`;
};

/** The notice for each outcome of a store call that needs one. */
export const OUTCOME_NOTICES = {
  unavailable: {
    tone: 'warning',
    icon: 'cloud-off-outline',
    title: 'Store unavailable, try later',
  },
  pending: {
    icon: 'timer-sand',
    title: 'Your payment is pending',
    message: 'Pro unlocks as soon as the store confirms it.',
  },
  nothingToRestore: {
    title: 'Nothing to restore',
    message: 'This store account has no active Petbrief purchase.',
  },
};
