import { View } from 'react-native';

import { useStyles } from '../hooks/useStyles';
import { radii, spacing } from '../styles/theme';

/** With isList the card leaves the vertical spacing to its rows. */
const Card = ({ isList = false, style, ...viewProps }) => {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, isList && styles.list, style]} {...viewProps} />;
};

const createStyles = (colors) => ({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
  list: { gap: 0, paddingVertical: spacing.xs },
});

export default Card;
