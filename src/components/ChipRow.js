import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/theme';

const ChipRow = (viewProps) => <View style={styles.row} {...viewProps} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

export default ChipRow;
