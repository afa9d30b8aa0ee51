import { useState } from 'react';

import ItemFormFrame from './ItemFormFrame';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useRecordForm } from '../../hooks/useRecordForm';
import { petSchema } from '../../validation/items';
import ChoiceField from '../fields/ChoiceField';
import FieldRow from '../fields/FieldRow';
import MoreDetails from '../fields/MoreDetails';
import PhotoField from '../fields/PhotoField';
import TextField from '../fields/TextField';
import { SPECIES_OPTIONS } from '../pets/speciesOptions';

const EMPTY_VALUES = {
  id: '',
  name: '',
  species: '',
  breed: '',
  ageText: '',
  weightText: '',
  temperament: '',
  healthNotes: '',
  microchipId: '',
  photoPath: '',
};

/** With target.isRecovered the form continues from the draft that was saved for the camera. */
const PetForm = ({ packet, item, target }) => {
  const { photoPicker } = useServices();
  const { packetRepository, petDraftStore, recoveredPetDraft } = useStores();
  const draft = target.isRecovered ? recoveredPetDraft : null;
  const form = useRecordForm(petSchema, EMPTY_VALUES, draft?.values ?? item);
  const [newPhoto, setNewPhoto] = useState(draft?.photo);

  const pickPhoto = async (source) => {
    await petDraftStore.saveDraft({
      packetId: packet.id,
      itemId: target.itemId,
      values: form.getValues(),
    });
    try {
      return await photoPicker.pickPhoto(source);
    } finally {
      await petDraftStore.deleteDraft();
    }
  };

  return (
    <ItemFormFrame
      form={form}
      packet={packet}
      item={item}
      target={target}
      hasOtherChanges={Boolean(newPhoto || draft)}
      onSubmit={(pet) => packetRepository.savePet(packet.id, pet, newPhoto?.bytes)}
    >
      <PhotoField newPhoto={newPhoto} pickPhoto={pickPhoto} onChange={setNewPhoto} />
      <TextField name="name" label="Name" placeholder="e.g. Biscuit" keyboard="name" />
      <ChoiceField name="species" label="Species" options={SPECIES_OPTIONS} />
      <TextField
        name="breed"
        label="Breed"
        placeholder="e.g. Beagle"
        keyboard="name"
        nextName="ageText"
      />
      <FieldRow>
        <TextField
          name="ageText"
          label="Age"
          placeholder="e.g. 7 years"
          keyboard="exact"
          nextName="weightText"
        />
        <TextField
          name="weightText"
          label="Weight"
          placeholder="e.g. 28 lb"
          keyboard="exact"
          nextName="temperament"
        />
      </FieldRow>
      <TextField
        name="temperament"
        label="Temperament"
        placeholder="e.g. Friendly. Bolts through open doors."
        multiline
      />
      <TextField
        name="healthNotes"
        label="Health notes"
        placeholder="e.g. Allergic to chicken. If wobbly, call the vet."
        hint="Conditions, allergies and warning signs."
        keyboard="exactProse"
        multiline
      />
      <MoreDetails names={['microchipId']}>
        <TextField
          name="microchipId"
          label="Microchip number"
          placeholder="e.g. 900000000000017"
          keyboard="exact"
        />
      </MoreDetails>
    </ItemFormFrame>
  );
};

export default PetForm;
