import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import Button from '../Button';

const PaneFooter = ({ submitButton, onCancel }) => (
  <View style={styles.footer}>
    <Button label="Cancel" variant="outlined" onPress={onCancel} />
    <View style={styles.submit}>{submitButton}</View>
  </View>
);

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.md },
  submit: { minWidth: 140 },
});

export default PaneFooter;
