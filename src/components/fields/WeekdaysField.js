import FieldFrame from './FieldFrame';
import { useLocale } from '../../context/LocaleContext';
import { useField } from '../../hooks/useField';
import { listWeekdays } from '../../utils/calendar';
import { toggleValue } from '../../utils/collections';
import ChoiceChips from '../ChoiceChips';

const LABEL = 'Days of the week';

const WeekdaysField = ({ name }) => {
  const { value, onChange, error, frameRef } = useField(name);
  const { formatter, firstWeekday } = useLocale();
  const options = listWeekdays(firstWeekday).map((weekday) => ({
    value: weekday,
    label: formatter.formatWeekday(weekday),
  }));

  return (
    <FieldFrame ref={frameRef} label={LABEL} error={error}>
      <ChoiceChips
        isMultiple
        label={LABEL}
        options={options}
        selectedValues={value}
        onPress={(weekday) => onChange(toggleValue(value, weekday).sort())}
      />
    </FieldFrame>
  );
};

export default WeekdaysField;
