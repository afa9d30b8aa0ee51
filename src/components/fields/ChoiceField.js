import FieldFrame from './FieldFrame';
import { useField } from '../../hooks/useField';
import ChoiceChips from '../ChoiceChips';

const ChoiceField = ({ name, label, hint, options }) => {
  const { value, onChange, error, frameRef } = useField(name);
  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      <ChoiceChips label={label} options={options} selectedValues={[value]} onPress={onChange} />
    </FieldFrame>
  );
};

export default ChoiceField;
