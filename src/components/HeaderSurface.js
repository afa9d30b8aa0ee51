import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../hooks/useStyles';
import { spacing } from '../styles/theme';

/** The bar at the top of a screen, extended under the status bar. */
const HeaderSurface = ({ children }) => {
  const styles = useStyles(createStyles);
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.surface,
        { paddingTop: top + spacing.sm, paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
    </View>
  );
};

const createStyles = (colors) => ({
  surface: {
    paddingBottom: spacing.xs,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});

export default HeaderSurface;
