import { StyleSheet, View } from 'react-native';

import Heading from './Heading';
import { spacing } from '../styles/theme';

/** The large title of a tab, with optional content on its right. */
const TabTitle = ({ title, children }) => (
  <View style={styles.row}>
    <Heading variant="display" maxFontSizeMultiplier={1.4}>
      {title}
    </Heading>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
  },
});

export default TabTitle;
