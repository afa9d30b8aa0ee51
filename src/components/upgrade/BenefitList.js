import { StyleSheet, View } from 'react-native';

import { getActiveLimit } from '../../domain/tier';
import { spacing } from '../../styles/theme';
import AppText from '../AppText';
import IconTile from '../IconTile';

const BENEFITS = [
  {
    icon: 'folder-multiple-outline',
    tone: 'success',
    text: `${getActiveLimit('pro')} active packets`,
  },
  { icon: 'calendar-check-outline', tone: 'info', text: 'Day-by-Day and Compact Card layouts' },
  { icon: 'bookmark-outline', tone: 'warning', text: 'Reusable templates' },
  { icon: 'content-copy', tone: 'success', text: 'Duplicate several packets at once' },
  { icon: 'tune-variant', tone: 'info', text: 'Advanced filters' },
];

const BenefitList = () => (
  <View style={styles.list}>
    {BENEFITS.map(({ icon, tone, text }) => (
      <View key={text} style={styles.benefit}>
        <IconTile icon={icon} tone={tone} size={32} />
        <AppText variant="small">{text}</AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

export default BenefitList;
