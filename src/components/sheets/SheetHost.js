import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import ConfirmationSheet from './ConfirmationSheet';
import { useCurrentPrompt } from '../../context/PromptContext';
import { useHasOpenSheet } from '../../context/SheetStackContext';
import UpgradeSheet from '../upgrade/UpgradeSheet';

/** Draws sheets above children, and hides children from screen readers while one is open. */
const SheetHost = ({ children }) => {
  const hasOpenSheet = useHasOpenSheet();
  const prompt = useCurrentPrompt();

  return (
    <Portal.Host>
      <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.content}>
        {children}
      </View>
      {prompt?.type === 'confirmation' && (
        <ConfirmationSheet {...prompt.props} onAnswer={prompt.onAnswer} />
      )}
      {prompt?.type === 'upgrade' && <UpgradeSheet {...prompt.props} onClose={prompt.onAnswer} />}
    </Portal.Host>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
});

export default SheetHost;
