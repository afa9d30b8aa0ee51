import ItemFormFrame from './ItemFormFrame';
import { ROLE_LABELS } from '../../domain/labels';
import { useRecordForm } from '../../hooks/useRecordForm';
import { CONTACT_ROLES, contactSchema } from '../../validation/items';
import ChoiceField from '../fields/ChoiceField';
import MoreDetails from '../fields/MoreDetails';
import TextField from '../fields/TextField';

const EMPTY_VALUES = {
  id: '',
  role: '',
  name: '',
  phone: '',
  altPhone: '',
  notes: '',
  address: '',
};

const ROLE_OPTIONS = CONTACT_ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] }));

const ContactForm = ({ packet, item, target }) => {
  const form = useRecordForm(contactSchema, EMPTY_VALUES, item);

  return (
    <ItemFormFrame form={form} packet={packet} item={item} target={target}>
      <ChoiceField name="role" label="Who is this?" options={ROLE_OPTIONS} />
      <TextField
        name="name"
        label="Name"
        placeholder="e.g. Dana, or Riverside Vet"
        keyboard="name"
        nextName="phone"
      />
      <TextField
        name="phone"
        label="Phone"
        placeholder="e.g. +1 202 555 0143"
        keyboard="phone"
        nextName="altPhone"
      />
      <TextField
        name="altPhone"
        label="Other phone"
        placeholder="e.g. +1 202 555 0199"
        keyboard="phone"
        nextName="notes"
      />
      <TextField name="notes" label="Notes" placeholder="e.g. Closed on Sundays" multiline />
      <MoreDetails names={['address']}>
        <TextField
          name="address"
          label="Address"
          placeholder="e.g. 4 Mill Road"
          keyboard="address"
        />
      </MoreDetails>
    </ItemFormFrame>
  );
};

export default ContactForm;
