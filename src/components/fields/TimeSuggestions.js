import { useLocale } from '../../context/LocaleContext';
import AppText from '../AppText';
import Chip from '../Chip';
import ChipRow from '../ChipRow';

const TimeSuggestions = ({ fieldLabel, times, onSelect }) => {
  const { formatTime } = useLocale().formatter;
  if (times.length === 0) {
    return null;
  }

  return (
    <>
      <AppText variant="caption" color="secondaryText">
        Or tap a time you’ve used before
      </AppText>
      <ChipRow>
        {times.map((time) => (
          <Chip
            key={time}
            label={formatTime(time)}
            aria-label={`Use ${formatTime(time)} for ${fieldLabel}`}
            onPress={() => onSelect(time)}
          />
        ))}
      </ChipRow>
    </>
  );
};

export default TimeSuggestions;
