import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import Button from '../Button';
import Sheet from '../sheets/Sheet';

const DEFAULT_TIME = '08:00';

const TimeSheet = ({ onConfirm, onCancel, children }) => (
  <Sheet
    title="Choose a time"
    onClose={onCancel}
    footer={<Button label="Done" onPress={onConfirm} />}
  >
    {children}
  </Sheet>
);

/** Shows the platform's time picker while it is mounted. */
const TimePrompt = ({ initialTime, onSelect, onClose }) => {
  const { TimePicker } = useServices();
  const { uses24HourClock } = useLocale();

  const handleConfirm = (time) => {
    onClose();
    onSelect(time);
  };

  return (
    <TimePicker
      time={initialTime || DEFAULT_TIME}
      uses24HourClock={uses24HourClock}
      Frame={TimeSheet}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
};

export default TimePrompt;
