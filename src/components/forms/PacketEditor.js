import { useState } from 'react';

import AccessNoteForm from './AccessNoteForm';
import ContactForm from './ContactForm';
import FeedingForm from './FeedingForm';
import MedicationForm from './MedicationForm';
import NotesForm from './NotesForm';
import PetForm from './PetForm';
import RoutineForm from './RoutineForm';
import TripForm from './TripForm';
import VetAuthorizationForm from './VetAuthorizationForm';
import VisitForm from './VisitForm';
import { useServices } from '../../context/ServicesContext';
import { getOnlyPetId } from '../../domain/items';

const FORMS = {
  pets: PetForm,
  routines: RoutineForm,
  feedings: FeedingForm,
  medications: MedicationForm,
  accessNotes: AccessNoteForm,
  visitWindows: VisitForm,
  contacts: ContactForm,
  notes: NotesForm,
  trip: TripForm,
  vetAuthorization: VetAuthorizationForm,
};

/**
 * Shows the form that target names: { form, itemId } edits an item, { form, initialValues } adds
 * one, and { form } alone also opens the forms for the packet's own fields.
 */
const PacketEditor = ({ packet, target }) => {
  const { crypto } = useServices();
  // Read once: the form outlives its item for a moment after a deletion.
  const [item] = useState(() =>
    target.itemId
      ? packet[target.form].find(({ id }) => id === target.itemId)
      : { id: crypto.createUuid(), petId: getOnlyPetId(packet), ...target.initialValues },
  );

  const Form = FORMS[target.form];
  return <Form packet={packet} item={item} target={target} />;
};

export default PacketEditor;
