import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../styles/theme';
import Heading from '../Heading';

const PaneHeader = ({ title, actions }) => (
  <View style={styles.header}>
    <Heading>{title}</Heading>
    {actions}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -spacing.sm,
    marginRight: -spacing.sm,
  },
});

export default PaneHeader;
