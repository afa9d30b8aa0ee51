import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppText from './AppText';
import { spacing } from '../styles/theme';

const LoadingState = ({ label }) => {
  const { colors } = useTheme();
  return (
    <View style={styles.content}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={label} />
      <AppText variant="small" color="secondaryText">
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});

export default LoadingState;
