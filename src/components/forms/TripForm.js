import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import FormFrame from './FormFrame';
import NewDatesFields from './NewDatesFields';
import { useFormHost } from '../../context/FormHostContext';
import { needsScheduleReview } from '../../domain/redating';
import { applyTripValues, reusePacket } from '../../domain/tripEdits';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useUpdatePacket } from '../../hooks/useUpdatePacket';
import { createTripFormSchema, hasNewDates } from '../../validation/packetForms';
import TagsField from '../fields/TagsField';
import TextField from '../fields/TextField';
import TimeField from '../fields/TimeField';
import TripDatesField from '../fields/TripDatesField';
import { EMPTY_VET_AUTHORIZATION } from '../fields/VetAuthorizationFields';

const EMPTY_DATES = { startDate: '', endDate: '', departureTime: '', returnTime: '' };
const EMPTY_VALUES = {
  ...EMPTY_DATES,
  title: '',
  homeAddress: '',
  tags: [],
  tagText: '',
  shouldMoveVisits: true,
  shouldDeleteOutsideVisits: false,
  vetRenewal: '',
  vetAuthorization: EMPTY_VET_AUTHORIZATION,
};

/** With target.isReuse the form starts without dates and makes the packet active again. */
const TripForm = ({ packet: currentPacket, target: { isReuse = false } }) => {
  // The dates are compared with those that the packet had when the form opened.
  const [packet] = useState(currentPacket);
  const navigation = useNavigation();
  const { closeForm } = useFormHost();
  const updatePacket = useUpdatePacket(packet.id);
  const form = useRecordForm(
    createTripFormSchema(packet, { areDatesRequired: isReuse }),
    EMPTY_VALUES,
    isReuse ? { ...packet, ...EMPTY_DATES } : packet,
  );

  // A time from the old trip would silently drop or double a dose on the new one.
  const handleDatesChange = (nextRange, previousRange) => {
    if (previousRange.startDate && nextRange.startDate !== previousRange.startDate) {
      form.setValue('departureTime', '', { shouldDirty: true });
    }
    if (previousRange.endDate && nextRange.endDate !== previousRange.endDate) {
      form.setValue('returnTime', '', { shouldDirty: true });
    }
  };

  const handleSubmit = (values) =>
    updatePacket((latest) =>
      isReuse ? reusePacket(latest, values) : applyTripValues(latest, values),
    );

  const handleSaved = (savedPacket) => {
    closeForm();
    if (hasNewDates(packet, savedPacket) && needsScheduleReview(savedPacket)) {
      navigation.navigate('ScheduleReview', { packetId: packet.id });
    }
  };

  return (
    <FormFrame
      form={form}
      title={isReuse ? 'Use again' : 'Trip details'}
      onSubmit={handleSubmit}
      onSaved={handleSaved}
    >
      <TextField name="title" label="Title" placeholder="e.g. Spring in Lisbon" />
      <TripDatesField onChange={handleDatesChange} />
      <NewDatesFields packet={packet} />
      <TimeField
        name="departureTime"
        label="You leave at"
        hint="On the first day, earlier meals and doses are yours."
        suggestedTimes={[packet.departureTime].filter(Boolean)}
      />
      <TimeField
        name="returnTime"
        label="You’re back at"
        hint="On the last day, later meals and doses are yours."
        initialTime="18:00"
        suggestedTimes={[packet.returnTime].filter(Boolean)}
      />
      <TextField
        name="homeAddress"
        label="Home address"
        placeholder="e.g. 18 Alder Lane"
        keyboard="address"
      />
      <TagsField />
    </FormFrame>
  );
};

export default TripForm;
