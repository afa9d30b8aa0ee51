import { usePrompts } from '../../context/PromptContext';
import { useEntitlement } from '../../context/StoresContext';
import { getActiveLimit } from '../../domain/tier';
import Button from '../Button';
import InfoCard from '../InfoCard';

const SOURCE_LABELS = {
  monthly: 'Monthly subscription',
  yearly: 'Yearly subscription',
  lifetime: 'Yours for life. Thank you!',
};

const TierCard = () => {
  const { tier, source, hasSubscription, hasLapsed } = useEntitlement();
  const { offerUpgrade } = usePrompts();

  if (tier === 'pro') {
    return (
      <InfoCard
        icon="star-outline"
        tone="warning"
        title="Petbrief Pro"
        subtitle={SOURCE_LABELS[source]}
      >
        {hasSubscription && (
          <Button label="Manage plan" variant="outlined" onPress={offerUpgrade} />
        )}
      </InfoCard>
    );
  }

  return (
    <InfoCard
      icon="paw"
      tone="success"
      title="Free plan"
      subtitle={`Up to ${getActiveLimit(tier)} active packets`}
      message={hasLapsed && 'Your subscription has ended. All your packets and templates are kept.'}
    >
      <Button label="Upgrade" icon="star-outline" onPress={offerUpgrade} />
    </InfoCard>
  );
};

export default TierCard;
