import { useState } from 'react';
import { TextInput } from 'react-native';

/** A test types HH:mm into the input labelled "Time" and then confirms the Frame. */
const FakeTimePicker = ({ time, onConfirm, onCancel, Frame }) => {
  const [pendingTime, setPendingTime] = useState(time);

  return (
    <Frame onConfirm={() => onConfirm(pendingTime)} onCancel={onCancel}>
      <TextInput accessibilityLabel="Time" value={pendingTime} onChangeText={setPendingTime} />
    </Frame>
  );
};

export default FakeTimePicker;
