import { useState } from 'react';
import { useColorScheme } from 'react-native';

const BrowserTimePicker = ({ time, onConfirm, onCancel, Frame }) => {
  const colorScheme = useColorScheme();
  const [pendingTime, setPendingTime] = useState(time);

  // An incomplete input reports '', which a phone's picker cannot produce.
  const handleChange = (event) => setPendingTime(event.target.value || time);

  return (
    <Frame onConfirm={() => onConfirm(pendingTime)} onCancel={onCancel}>
      <input
        type="time"
        aria-label="Time"
        defaultValue={time}
        onChange={handleChange}
        style={{ ...inputStyle, colorScheme }}
      />
    </Frame>
  );
};

const inputStyle = {
  alignSelf: 'center',
  margin: 24,
  padding: '12px 16px',
  border: '1px solid GrayText',
  borderRadius: 8,
  background: 'transparent',
  font: '32px system-ui, sans-serif',
};

export default BrowserTimePicker;
