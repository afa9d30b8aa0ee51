import { useWatch } from 'react-hook-form';

import { formatCount } from '../../utils/text';
import { needsVetRenewal } from '../../validation/packetForms';
import ChoiceField from '../fields/ChoiceField';
import SwitchField from '../fields/SwitchField';
import VetAuthorizationFields from '../fields/VetAuthorizationFields';

const RENEWAL_OPTIONS = [
  { value: 'renew', label: 'Give it again' },
  { value: 'remove', label: 'Leave it out' },
];

/** The questions that arise once the form's dates differ from the packet's. */
const NewDatesFields = ({ packet }) => {
  const [startDate, endDate, vetRenewal] = useWatch({
    name: ['startDate', 'endDate', 'vetRenewal'],
  });
  const visitCount = packet.visitWindows.length;
  const hasNewStart = Boolean(packet.startDate && startDate) && startDate !== packet.startDate;
  const asksForRenewal = needsVetRenewal(packet, { startDate, endDate });

  return (
    <>
      {hasNewStart && visitCount > 0 && (
        <SwitchField
          name="shouldMoveVisits"
          label={`Move ${formatCount(visitCount, 'visit')} to the new dates`}
          hint="Medication dates never move by themselves."
        />
      )}
      {asksForRenewal && (
        <ChoiceField
          name="vetRenewal"
          label="Permission to treat for the new dates"
          options={RENEWAL_OPTIONS}
        />
      )}
      {asksForRenewal && vetRenewal === 'renew' && <VetAuthorizationFields />}
    </>
  );
};

export default NewDatesFields;
