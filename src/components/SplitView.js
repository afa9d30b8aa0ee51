import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../hooks/useStyles';
import { spacing } from '../styles/theme';

/** Shows an optional sidebar left of children, which keep their state when it comes or goes. */
const SplitView = ({ sidebar, children }) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.split}>
      {sidebar && (
        <View style={styles.sidebar}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              padding: spacing.md,
              paddingBottom: insets.bottom + spacing.md,
            }}
          >
            {sidebar}
          </ScrollView>
        </View>
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
};

const createStyles = (colors) => ({
  split: { flex: 1, flexDirection: 'row' },
  sidebar: {
    width: '40%',
    maxWidth: 340,
    backgroundColor: colors.surface,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
  },
  content: { flex: 1 },
});

export default SplitView;
