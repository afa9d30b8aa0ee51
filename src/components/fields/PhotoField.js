import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useField } from '../../hooks/useField';
import { useTask } from '../../hooks/useTask';
import { spacing } from '../../styles/theme';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import Notice from '../Notice';
import PetAvatar from '../pets/PetAvatar';

const getPhotoErrorMessage = () => 'Couldn’t add that photo. Please try another.';

/** newPhoto is a picked photo that is not saved yet; the form's photoPath is the saved one. */
const PhotoField = ({ newPhoto, onChange, pickPhoto }) => {
  const { linking } = useServices();
  const species = useWatch({ name: 'species' });
  const { value: photoPath, onChange: setPhotoPath } = useField('photoPath');
  const { runTask } = useTask(getPhotoErrorMessage);
  const [deniedSource, setDeniedSource] = useState(null);

  const handlePick = (source) =>
    runTask(async () => {
      const { status, photo } = await pickPhoto(source);
      setDeniedSource(status === 'denied' ? source : null);
      if (status === 'picked') {
        onChange(photo);
      }
    });

  const handleRemove = () => {
    onChange(null);
    setPhotoPath('');
  };

  return (
    <>
      <View style={styles.row}>
        <PetAvatar pet={{ species, photoPath }} photoUri={newPhoto?.uri} size={88} />
        <View style={styles.actions}>
          <ChipRow>
            <Chip label="Choose photo" icon="image-outline" onPress={() => handlePick('library')} />
            <Chip label="Take photo" icon="camera-outline" onPress={() => handlePick('camera')} />
            {Boolean(newPhoto || photoPath) && (
              <Chip label="Remove" aria-label="Remove photo" icon="close" onPress={handleRemove} />
            )}
          </ChipRow>
        </View>
      </View>
      {deniedSource && (
        <Notice
          tone="warning"
          icon="camera-off-outline"
          title={`Petbrief isn’t allowed to use your ${deniedSource === 'camera' ? 'camera' : 'photos'}`}
          message="Open Settings to allow it, or save without a photo."
          onPress={() => runTask(linking.openSettings)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  actions: { flex: 1 },
});

export default PhotoField;
