import { describeTrip } from './handoffText';
import { formatList } from '../../utils/text';

const STATEMENT =
  'If I cannot be reached, the sitter named here may take my pets to a vet and agree to the ' +
  'treatment that the vet advises, up to the spending limit.';

/** Builds the permission-to-treat block. A field without a value is filled in by hand. */
export const buildPermission = (context) => {
  const { vetAuthorization } = context.packet;
  if (!vetAuthorization) {
    return undefined;
  }
  return {
    statement: STATEMENT,
    fields: [
      { label: 'Pets', value: formatList([...context.petNames.values()]) },
      { label: 'Dates', value: describeTrip(context) },
      { label: 'Owner', value: vetAuthorization.ownerName },
      { label: 'Sitter', value: vetAuthorization.sitterName },
      { label: 'Spending limit', value: vetAuthorization.spendingLimit },
    ],
    signatureLabels: ['Owner’s signature', 'Date'],
  };
};
