import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, spacing } from '../styles/theme';

/** The scrolling, centred column of a screen. */
const ScrollContent = (scrollViewProps) => {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + insets.bottom }]}
      {...scrollViewProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { ...contentColumn, flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});

export default ScrollContent;
