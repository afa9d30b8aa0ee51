import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import FieldFrame from './FieldFrame';
import { getOnlyPetId } from '../../domain/items';
import { useField } from '../../hooks/useField';
import { SPECIES_ICONS } from '../../styles/icons';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import ChoiceChips from '../ChoiceChips';

const HOUSEHOLD_OPTION = { value: '', label: 'Whole household', icon: 'home-outline' };

const PetField = ({ packet, allowsHousehold = false }) => {
  const navigation = useNavigation();
  const { value, onChange, error, frameRef } = useField('petId');
  const onlyPetId = getOnlyPetId(packet);

  // Selects the first pet once it has been added from this form.
  useEffect(() => {
    if (!value && onlyPetId && !allowsHousehold) {
      onChange(onlyPetId);
    }
  }, [value, onlyPetId, allowsHousehold, onChange]);

  const petOptions = packet.pets.map(({ id, name, species }) => ({
    value: id,
    label: name,
    icon: SPECIES_ICONS[species].icon,
  }));
  const options = allowsHousehold ? [...petOptions, HOUSEHOLD_OPTION] : petOptions;

  const handleAddPet = () =>
    navigation.navigate('Editor', { packetId: packet.id, target: { form: 'pets' } });

  return (
    <FieldFrame ref={frameRef} label="Pet" error={error}>
      {options.length > 0 && (
        <ChoiceChips label="Pet" options={options} selectedValues={[value]} onPress={onChange} />
      )}
      {petOptions.length === 0 && (
        <ChipRow>
          <Chip label="Add a pet" icon="plus" variant="dashed" onPress={handleAddPet} />
        </ChipRow>
      )}
    </FieldFrame>
  );
};

export default PetField;
