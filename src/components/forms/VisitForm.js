import { useWatch } from 'react-hook-form';

import ItemFormFrame from './ItemFormFrame';
import VisitNotices from './VisitNotices';
import { useServices } from '../../context/ServicesContext';
import { upsertItems } from '../../domain/items';
import { listSuggestedTimes } from '../../domain/timeSuggestions';
import { countTripDays } from '../../domain/trip';
import {
  addVisits,
  listEditedVisits,
  listIdenticalVisits,
  listNewVisits,
} from '../../domain/visitEdits';
import { useDeleteItems } from '../../hooks/useDeleteItems';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useUpdatePacket } from '../../hooks/useUpdatePacket';
import { createVisitFormSchema } from '../../validation/itemForms';
import ChoiceField from '../fields/ChoiceField';
import DateField from '../fields/DateField';
import SwitchField from '../fields/SwitchField';
import TextField from '../fields/TextField';
import TimeField from '../fields/TimeField';
import WeekdaysField from '../fields/WeekdaysField';

const EMPTY_VALUES = {
  id: '',
  scope: 'oneDate',
  date: '',
  weekdays: [],
  start: '',
  end: '',
  endsNextDay: false,
  tasks: '',
};

const listAddOptions = (packet, suggestedDates) => {
  const canRepeat = countTripDays(packet) > 1;
  return [
    { value: 'oneDate', label: 'One day' },
    suggestedDates.length > 1 && {
      value: 'suggestedDates',
      label: `The ${suggestedDates.length} uncovered days`,
    },
    canRepeat && { value: 'tripDates', label: 'Repeat every day of the trip' },
    canRepeat && { value: 'weekdays', label: 'Certain days' },
  ].filter(Boolean);
};

const listEditOptions = (identicalCount) =>
  [
    { value: 'oneDate', label: 'Only this visit' },
    identicalCount > 1 && { value: 'identicalVisits', label: `All ${identicalCount} visits` },
  ].filter(Boolean);

/** target.scope preselects the days to change. A warning suggests days in initialValues.dates. */
const VisitForm = ({ packet, item, target }) => {
  const { crypto } = useServices();
  const updatePacket = useUpdatePacket(packet.id);
  const deleteItems = useDeleteItems(packet);
  const isNew = !target.itemId;
  const suggestedDates = item.dates ?? [];

  const listVisits = (values) =>
    isNew ? listNewVisits(packet, values, suggestedDates) : listEditedVisits(packet, item, values);

  const form = useRecordForm(createVisitFormSchema(listVisits), EMPTY_VALUES, {
    date: suggestedDates[0] ?? packet.startDate,
    scope: suggestedDates.length > 1 ? 'suggestedDates' : target.scope,
    ...item,
  });
  const [scope, start, endsNextDay] = useWatch({
    control: form.control,
    name: ['scope', 'start', 'endsNextDay'],
    exact: true,
  });

  const identicalVisits = listIdenticalVisits(packet, item);
  const scopeOptions = isNew
    ? listAddOptions(packet, suggestedDates)
    : listEditOptions(identicalVisits.length);
  const suggestedTimes = listSuggestedTimes(packet);

  const handleSubmit = (values) =>
    updatePacket((latest) =>
      isNew
        ? addVisits(latest, listVisits(values), crypto.createUuid)
        : upsertItems(latest, 'visitWindows', listVisits(values)),
    );

  const handleDelete = (options) =>
    deleteItems('visitWindows', scope === 'identicalVisits' ? identicalVisits : [item], options);

  return (
    <ItemFormFrame
      form={form}
      packet={packet}
      item={item}
      target={target}
      onSubmit={handleSubmit}
      onDelete={!isNew && handleDelete}
    >
      {scopeOptions.length > 1 && (
        <ChoiceField name="scope" label={isNew ? 'When' : 'Change'} options={scopeOptions} />
      )}
      {scope === 'oneDate' && <DateField name="date" label="Date" trip={packet} />}
      {scope === 'weekdays' && <WeekdaysField name="weekdays" />}
      <TimeField name="start" label="Start time" suggestedTimes={suggestedTimes} />
      <TimeField
        name="end"
        label="End time"
        initialTime={start}
        suggestedTimes={suggestedTimes.filter((time) => start && (endsNextDay || time > start))}
      />
      <SwitchField name="endsNextDay" label="Overnight" hint="The visit ends the next day." />
      <VisitNotices packet={packet} listVisits={listVisits} />
      <TextField
        name="tasks"
        label="Tasks"
        placeholder="e.g. Fresh water. Put the bins out."
        multiline
      />
    </ItemFormFrame>
  );
};

export default VisitForm;
