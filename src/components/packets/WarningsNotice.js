import { useState } from 'react';

import { usePacketWarnings } from '../../hooks/usePacketWarnings';
import { formatCount } from '../../utils/text';
import AppText from '../AppText';
import Notice from '../Notice';
import Sheet from '../sheets/Sheet';

/** Shows the most serious warning. It opens its fix, or the list of all if there are several. */
const WarningsNotice = ({ packet, onOpenEditor }) => {
  const warnings = usePacketWarnings(packet);
  const [isListOpen, setIsListOpen] = useState(false);
  if (warnings.length === 0) {
    return null;
  }

  const title = `${formatCount(warnings.length, 'thing')} to check`;

  const handleFix = ({ target }) => {
    setIsListOpen(false);
    onOpenEditor(target);
  };

  return (
    <>
      <Notice
        tone="warning"
        icon="alert-outline"
        title={title}
        message={warnings[0].message}
        maxLines={4}
        onPress={() => (warnings.length === 1 ? handleFix(warnings[0]) : setIsListOpen(true))}
      />
      {isListOpen && (
        <Sheet title={title} onClose={() => setIsListOpen(false)}>
          <AppText variant="small" color="secondaryText">
            Tap one to fix it. You can export either way.
          </AppText>
          {warnings.map((warning) => (
            <Notice
              key={warning.key}
              tone="warning"
              icon="alert-outline"
              message={warning.message}
              onPress={() => handleFix(warning)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
};

export default WarningsNotice;
