import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform, useColorScheme, View } from 'react-native';

import TimePicker from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const Frame = ({ onConfirm, onCancel, children }) => (
  <View>
    {children}
    <Button title="Done" onPress={onConfirm} />
    <Button title="Cancel" onPress={onCancel} />
  </View>
);

const INITIAL_DATE = new Date(2025, 0, 15, 2, 30);
const PICKED_DATE = new Date(2025, 0, 15, 19, 5);

const props = {
  time: '02:30',
  uses24HourClock: true,
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
  Frame,
};

beforeEach(() => {
  jest.clearAllMocks();
  render(<TimePicker {...props} />);
});

if (Platform.OS === 'ios') {
  const getSpinner = () => screen.root.findByType('DateTimePicker');

  test('starts the spinner at the time on a January date', () => {
    expect(getSpinner()).toHaveProp('value', INITIAL_DATE);
  });

  test('does not confirm while the spinner turns', () => {
    fireEvent(getSpinner(), 'valueChange', {}, PICKED_DATE);

    expect(props.onConfirm).not.toHaveBeenCalled();
  });

  test('confirms the pending time as HH:mm on Done', () => {
    fireEvent(getSpinner(), 'valueChange', {}, PICKED_DATE);
    fireEvent.press(screen.getByText('Done'));

    expect(props.onConfirm).toHaveBeenCalledWith('19:05');
  });

  test('confirms the initial time if the spinner was not turned', () => {
    fireEvent.press(screen.getByText('Done'));

    expect(props.onConfirm).toHaveBeenCalledWith('02:30');
  });

  test('cancels from the frame', () => {
    fireEvent.press(screen.getByText('Cancel'));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test('follows dark mode', () => {
    useColorScheme.mockReturnValueOnce('dark');

    screen.rerender(<TimePicker {...props} />);

    expect(getSpinner()).toHaveProp('themeVariant', 'dark');
  });
} else {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('opens the dialog at the time on a January date', () => {
    expect(getDialogOptions()).toMatchObject({ mode: 'time', value: INITIAL_DATE });
  });

  test('follows the 24-hour switch', () => {
    expect(getDialogOptions().is24Hour).toBe(true);
  });

  test('confirms the picked time as HH:mm', () => {
    getDialogOptions().onValueChange({}, PICKED_DATE);

    expect(props.onConfirm).toHaveBeenCalledWith('19:05');
  });

  test.each(['onDismiss', 'onError'])('cancels after %s', (callbackName) => {
    getDialogOptions()[callbackName]();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test('does not reopen the dialog when a callback changes', () => {
    screen.rerender(<TimePicker {...props} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
}
