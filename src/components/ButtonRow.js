import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/theme';

/** Lays buttons side by side, and stacks them when their labels do not fit. */
const ButtonRow = ({ children }) => (
  <View style={styles.row}>
    {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  cell: { flexGrow: 1, minWidth: 120, maxWidth: '100%' },
});

export default ButtonRow;
