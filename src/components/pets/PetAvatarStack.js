import { View } from 'react-native';

import PetAvatar from './PetAvatar';
import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../styles/theme';
import AppText from '../AppText';

const MAX_AVATARS = 2;
const PLACEHOLDER_PETS = [{ species: 'other' }];

const PetAvatarStack = ({ pets }) => {
  const styles = useStyles(createStyles);
  const shownPets = pets.length > 0 ? pets.slice(0, MAX_AVATARS) : PLACEHOLDER_PETS;

  return (
    <View aria-hidden style={styles.stack}>
      {shownPets.map((pet, index) => (
        <View key={index} style={[styles.ring, index > 0 && styles.overlapping]}>
          <PetAvatar pet={pet} />
        </View>
      ))}
      {pets.length > MAX_AVATARS && (
        <View style={styles.counter}>
          <AppText variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1}>
            {`+${pets.length - MAX_AVATARS}`}
          </AppText>
        </View>
      )}
    </View>
  );
};

const createStyles = (colors) => ({
  stack: { flexDirection: 'row', margin: -2 },
  ring: { padding: 2, borderRadius: radii.round, backgroundColor: colors.surface },
  overlapping: { marginLeft: -spacing.lg },
  counter: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -2,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
});

export default PetAvatarStack;
