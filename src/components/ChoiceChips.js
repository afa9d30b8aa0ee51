import Chip from './Chip';
import ChipRow from './ChipRow';

/** Shows options ({ value, label, icon, isLocked }) as radio buttons or, with isMultiple, checkboxes. */
const ChoiceChips = ({ label, options, selectedValues, isMultiple = false, onPress }) => (
  <ChipRow role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
    {options.map((option) => {
      const isSelected = selectedValues.includes(option.value);
      return (
        <Chip
          key={option.value}
          role={isMultiple ? 'checkbox' : 'radio'}
          aria-checked={isSelected}
          label={option.label}
          icon={isSelected ? 'check' : option.icon}
          variant={isSelected ? 'selected' : 'plain'}
          isLocked={option.isLocked}
          onPress={() => onPress(option.value)}
        />
      );
    })}
  </ChipRow>
);

export default ChoiceChips;
