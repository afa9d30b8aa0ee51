import { usePacketQuery } from '../../context/PacketQueryContext';
import { usePacketRows } from '../../context/StoresContext';
import { EMPTY_FILTERS, listTags } from '../../domain/filters';
import { STATUS_LABELS } from '../../domain/labels';
import { useFeature } from '../../hooks/useFeature';
import { removeDuplicates, toggleValue } from '../../utils/collections';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ChoiceChips from '../ChoiceChips';
import DateRangeButton from '../fields/DateRangeButton';
import FieldFrame from '../fields/FieldFrame';
import { SPECIES_OPTIONS } from '../pets/speciesOptions';
import Sheet from '../sheets/Sheet';
import SwitchRow from '../SwitchRow';

const STATUS_OPTIONS = Object.entries(STATUS_LABELS).map(([value, label]) => ({ value, label }));

const ChipFilter = ({ label, hint, options, values, isLocked, onChange }) => (
  <FieldFrame label={label} hint={hint} isLocked={isLocked}>
    <ChoiceChips
      isMultiple
      label={label}
      options={options}
      selectedValues={values}
      onPress={(value) => onChange(toggleValue(values, value))}
    />
  </FieldFrame>
);

const FilterSheet = ({ onClose }) => {
  const { filters, setFilters } = usePacketQuery();
  const { isLocked, requestAccess } = useFeature('advancedFilters');
  const tags = removeDuplicates([...listTags(usePacketRows()), ...filters.tags]);

  const changeFilters = (changes) => setFilters({ ...filters, ...changes });
  const changePaidFilters = async (changes) => {
    if (await requestAccess()) {
      changeFilters(changes);
    }
  };

  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Reset" variant="outlined" onPress={() => setFilters(EMPTY_FILTERS)} />
          <Button label="Done" onPress={onClose} />
        </ButtonRow>
      }
    >
      <ChipFilter
        label="Status"
        options={STATUS_OPTIONS}
        values={filters.statuses}
        onChange={(statuses) => changeFilters({ statuses })}
      />
      <FieldFrame label="Date range" isLocked={isLocked}>
        <DateRangeButton
          label="Date range"
          placeholder="Any dates"
          range={filters}
          onBeforeOpen={requestAccess}
          onChange={changePaidFilters}
        />
      </FieldFrame>
      <ChipFilter
        label="Species"
        isLocked={isLocked}
        options={SPECIES_OPTIONS}
        values={filters.species}
        onChange={(species) => changePaidFilters({ species })}
      />
      <ChipFilter
        label="Tags"
        hint={tags.length === 0 && 'Add tags in a packet’s trip details.'}
        isLocked={isLocked}
        options={tags.map((tag) => ({ value: tag, label: tag }))}
        values={filters.tags}
        onChange={(nextTags) => changePaidFilters({ tags: nextTags })}
      />
      <SwitchRow
        label="Has medication"
        isLocked={isLocked}
        value={filters.hasMedication}
        onChange={(hasMedication) => changePaidFilters({ hasMedication })}
      />
    </Sheet>
  );
};

export default FilterSheet;
