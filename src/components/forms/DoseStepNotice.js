import { useWatch } from 'react-hook-form';

import { useLocale } from '../../context/LocaleContext';
import { describeDate } from '../../domain/dateText';
import { closeDoseStep } from '../../domain/doseSteps';
import { getPetName } from '../../domain/items';
import Notice from '../Notice';

/** Says when the previous step of a taper will end, given the new step's first day. */
const DoseStepNotice = ({ packet, previousStep }) => {
  const { formatter } = useLocale();
  const startDate = useWatch({ name: 'startDate' });
  const endText = startDate
    ? describeDate(packet, closeDoseStep(previousStep, startDate).endDate, formatter, {
        withWeekday: true,
      })
    : 'the day before this one starts';

  return (
    <Notice
      icon="stairs-down"
      title={`Next dose step for ${getPetName(packet, previousStep.petId)}`}
      message={`Last day of ${previousStep.dose}: ${endText}`}
    />
  );
};

export default DoseStepNotice;
