import { useWatch } from 'react-hook-form';

import { listDoseHints } from '../../domain/doseHints';
import Notice from '../Notice';

const DoseHints = () => {
  const dose = useWatch({ name: 'dose' });
  return listDoseHints(dose).map((hint) => (
    <Notice key={hint} icon="lightbulb-outline" message={hint} />
  ));
};

export default DoseHints;
