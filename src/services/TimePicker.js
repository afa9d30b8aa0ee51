import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet, useColorScheme } from 'react-native';

// The pickers work on a Date. On a day with a daylight saving change 02:30 would become 03:30.
const DATE_WITHOUT_CLOCK_CHANGE = '2025-01-15';

const parseTime = (time) => parseISO(`${DATE_WITHOUT_CLOCK_CHANGE}T${time}`);

const serializeTime = (date) =>
  formatISO(date, { representation: 'time' }).slice(0, 'HH:mm'.length);

const AndroidTimeDialog = ({ time, uses24HourClock, onConfirm, onCancel }) => {
  // Effect events keep a re-render of the parent from reopening the dialog at the initial time.
  const handleValueChange = useEffectEvent((date) => onConfirm(serializeTime(date)));
  const handleDismiss = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: parseTime(time),
      is24Hour: uses24HourClock,
      onValueChange: (event, date) => handleValueChange(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, [time, uses24HourClock]);

  return null;
};

/** The spinner follows the phone's 24-hour switch by itself. */
const IosTimeSpinner = ({ time, onConfirm, onCancel, Frame }) => {
  const colorScheme = useColorScheme();
  const [pendingTime, setPendingTime] = useState(time);

  return (
    <Frame onConfirm={() => onConfirm(pendingTime)} onCancel={onCancel}>
      <DateTimePicker
        mode="time"
        display="spinner"
        value={parseTime(pendingTime)}
        onValueChange={(event, date) => setPendingTime(serializeTime(date))}
        themeVariant={colorScheme === 'dark' ? 'dark' : 'light'}
        style={styles.spinner}
      />
    </Frame>
  );
};

/** Mounted while a time is being picked. `time` and the argument of onConfirm are 'HH:mm'. */
const TimePicker = Platform.OS === 'ios' ? IosTimeSpinner : AndroidTimeDialog;

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});

export default TimePicker;
