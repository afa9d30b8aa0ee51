import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Card from './Card';
import Heading from './Heading';
import IconTile from './IconTile';
import { spacing } from '../styles/theme';

/** A card that explains one topic. children are its controls. */
const InfoCard = ({ icon, tone, title, subtitle, message, children }) => (
  <Card>
    <View style={styles.header}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.titles}>
        <Heading variant="subtitle" aria-level={2}>
          {title}
        </Heading>
        {subtitle && (
          <AppText variant="small" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
    {message && (
      <AppText variant="small" color="secondaryText">
        {message}
      </AppText>
    )}
    {children}
  </Card>
);

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});

export default InfoCard;
