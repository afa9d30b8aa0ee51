import { useField } from '../../hooks/useField';
import Card from '../Card';
import SwitchRow from '../SwitchRow';

const SwitchField = ({ name, label, hint }) => {
  const { value, onChange, frameRef } = useField(name);
  return (
    <Card ref={frameRef} isList>
      <SwitchRow label={label} hint={hint} value={value} onChange={onChange} />
    </Card>
  );
};

export default SwitchField;
