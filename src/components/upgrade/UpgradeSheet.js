import { useState } from 'react';

import BenefitList from './BenefitList';
import OfferSheet from './OfferSheet';
import { useEntitlement } from '../../context/StoresContext';
import { canActivatePackets, getActiveLimit } from '../../domain/tier';
import AppText from '../AppText';
import Button from '../Button';
import Notice from '../Notice';
import Sheet from '../sheets/Sheet';

/** reason is { feature }, { activeCount, addedCount }, or absent when the owner asked to upgrade. */
const UpgradeSheet = ({ reason = {}, onClose }) => {
  const { tier, source, hasSubscription } = useEntitlement();
  const [initial] = useState({ tier, source });

  // Derived from the entitlement, so a pending payment that clears meanwhile shows as a success too.
  if (tier === 'pro' && (initial.tier !== 'pro' || source !== initial.source)) {
    return (
      <Sheet
        title="Welcome to Petbrief Pro"
        onClose={onClose}
        footer={<Button label="Continue" onPress={onClose} />}
      >
        <AppText color="secondaryText">Thank you! All of this is unlocked now.</AppText>
        <BenefitList />
        {source === 'lifetime' && hasSubscription && (
          <Notice
            tone="warning"
            message="Your subscription still renews. Cancel it under Manage plan in Settings."
          />
        )}
      </Sheet>
    );
  }

  if (reason.addedCount && !canActivatePackets({ ...reason, tier: 'pro' })) {
    return (
      <Sheet
        title="Archive a packet first"
        onClose={onClose}
        footer={<Button label="OK" onPress={onClose} />}
      >
        <AppText color="secondaryText">
          {`You have ${reason.activeCount} active packets, and Petbrief holds up to ${getActiveLimit('pro')}. Archived packets don’t count.`}
        </AppText>
      </Sheet>
    );
  }

  return <OfferSheet reason={reason} onClose={onClose} />;
};

export default UpgradeSheet;
