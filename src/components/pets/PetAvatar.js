import { Image, StyleSheet, View } from 'react-native';

import { usePhotoUri } from '../../hooks/usePhotoUri';
import { SPECIES_ICONS } from '../../styles/icons';
import { radii } from '../../styles/theme';
import IconTile from '../IconTile';

const Photo = ({ uri }) => (
  <Image source={{ uri }} accessibilityIgnoresInvertColors style={styles.photo} />
);

const StoredPhoto = ({ photoPath }) => {
  const uri = usePhotoUri(photoPath);
  return uri ? <Photo uri={uri} /> : null;
};

/** The species icon stays beneath the photo, and so shows while that loads or if it is unreadable. */
const PetAvatar = ({ pet, photoUri, size = 44 }) => (
  <View aria-hidden>
    <IconTile {...SPECIES_ICONS[pet.species || 'other']} size={size} isRound />
    {photoUri && <Photo uri={photoUri} />}
    {!photoUri && Boolean(pet.photoPath) && <StoredPhoto photoPath={pet.photoPath} />}
  </View>
);

const styles = StyleSheet.create({
  photo: { ...StyleSheet.absoluteFill, borderRadius: radii.round },
});

export default PetAvatar;
