import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Heading from './Heading';
import Illustration from './illustrations/Illustration';
import ScrollContent from './ScrollContent';
import { spacing } from '../styles/theme';

/** Fills a screen that has nothing else to show. children are the actions to take next. */
const EmptyState = ({ illustration, title, message, children }) => (
  <ScrollContent>
    <View style={styles.content}>
      <Illustration name={illustration} />
      <Heading variant="headline" isCentred style={styles.title}>
        {title}
      </Heading>
      <AppText color="secondaryText" isCentred style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  </ScrollContent>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  title: { maxWidth: 260, marginTop: spacing.xs },
  message: { maxWidth: 320, marginBottom: spacing.md },
});

export default EmptyState;
