import { View } from 'react-native';

import PetAvatar from './PetAvatar';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../styles/theme';

const MAX_AVATARS = 3;
const PLACEHOLDER_PETS = [{ species: 'other' }];

const PetAvatarStack = ({ pets }) => {
  const styles = useStyles(createStyles);
  const shownPets = pets.length > 0 ? pets.slice(0, MAX_AVATARS) : PLACEHOLDER_PETS;
  const overlap = { marginLeft: shownPets.length === MAX_AVATARS ? -28 : -14 };

  return (
    <View style={styles.stack}>
      {shownPets.map((pet, index) => (
        <View key={index} style={[styles.ring, index > 0 && overlap]}>
          <PetAvatar pet={pet} />
        </View>
      ))}
    </View>
  );
};

const createStyles = (colors) => ({
  stack: { flexDirection: 'row', margin: -2 },
  ring: { padding: 2, borderRadius: radii.round, backgroundColor: colors.surface },
});

export default PetAvatarStack;
