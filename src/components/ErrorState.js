import { SafeAreaView } from 'react-native-safe-area-context';

import Button from './Button';
import EmptyState from './EmptyState';
import { useStyles } from '../hooks/useStyles';

/** Replaces the whole app, navigation included. */
const ErrorState = ({ title, message, actionLabel, onAction }) => {
  const styles = useStyles(createStyles);
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState illustration="error" title={title} message={message}>
        <Button label={actionLabel} onPress={onAction} />
      </EmptyState>
    </SafeAreaView>
  );
};

const createStyles = (colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
});

export default ErrorState;
