import { useWatch } from 'react-hook-form';

import { getVisitShift, redatePacket } from '../../domain/redating';
import { isVisitOutsideTrip } from '../../domain/visits';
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
  const [startDate, endDate, shouldMoveVisits, vetRenewal] = useWatch({
    name: ['startDate', 'endDate', 'shouldMoveVisits', 'vetRenewal'],
  });
  const visitCount = packet.visitWindows.length;
  const hasNewStart = getVisitShift(packet, { startDate, endDate }) !== 0;
  const redatedPacket = redatePacket(packet, { startDate, endDate, shouldMoveVisits });
  const outsideCount = redatedPacket.visitWindows.filter((visit) =>
    isVisitOutsideTrip(redatedPacket, visit),
  ).length;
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
      {outsideCount > 0 && (
        <SwitchField
          name="shouldDeleteOutsideVisits"
          label={`Delete ${formatCount(outsideCount, 'visit')} outside these dates`}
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
