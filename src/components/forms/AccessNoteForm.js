import { View } from 'react-native';

import ItemFormFrame from './ItemFormFrame';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useRecordForm } from '../../hooks/useRecordForm';
import { accessNoteSchema } from '../../validation/items';
import SwitchField from '../fields/SwitchField';
import TextField from '../fields/TextField';

const EMPTY_VALUES = { id: '', text: '', sensitive: true };

const AccessNoteForm = ({ packet, item, target }) => {
  const form = useRecordForm(accessNoteSchema, EMPTY_VALUES, item);
  // Keeps a door code out of the app switcher's snapshot.
  const opacity = useIsAppActive() ? 1 : 0;

  return (
    <ItemFormFrame form={form} packet={packet} item={item} target={target}>
      <View collapsable={false} style={{ opacity }}>
        <TextField
          name="text"
          label="How to get in"
          placeholder="e.g. The key is in the lockbox by the side door."
          keyboard="exactProse"
          autoFocus={!target.itemId}
          multiline
        />
      </View>
      <SwitchField
        name="sensitive"
        label="Sensitive"
        hint="Hidden until you tap it, and left out of exports unless you include it."
      />
    </ItemFormFrame>
  );
};

export default AccessNoteForm;
