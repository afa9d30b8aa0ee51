import { StyleSheet } from 'react-native';

import SectionCard from './SectionCard';
import { spacing } from '../../styles/theme';
import AppText from '../AppText';

const NotesSection = ({ packet, onOpenEditor }) => {
  const label = packet.notes ? 'Edit' : 'Add';
  const action = {
    label,
    'aria-label': `${label} notes`,
    icon: packet.notes ? 'pencil-outline' : 'plus',
    onPress: () => onOpenEditor({ form: 'notes' }),
  };

  return (
    <SectionCard sectionKey="notes" action={action} emptyText="Anything else worth knowing.">
      {packet.notes && (
        <AppText numberOfLines={12} style={styles.notes}>
          {packet.notes}
        </AppText>
      )}
    </SectionCard>
  );
};

const styles = StyleSheet.create({
  notes: { marginVertical: spacing.md },
});

export default NotesSection;
