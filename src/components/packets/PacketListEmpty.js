import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { usePacketQuery } from '../../context/PacketQueryContext';
import { useStartNewPacket } from '../../hooks/useStartNewPacket';
import { spacing } from '../../styles/theme';
import AppText from '../AppText';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Icon from '../Icon';

const PacketListEmpty = ({ isArchivedTab, isFiltered, hasPackets, notice }) => {
  const navigation = useNavigation();
  const { clearQuery } = usePacketQuery();
  const startNewPacket = useStartNewPacket();

  if (isFiltered) {
    return (
      <EmptyState
        illustration="search"
        title="No matches here"
        message="Search looks at titles, pets, contacts, medications and tags."
      >
        <View style={styles.notice}>{notice}</View>
        <Button label="Clear search and filters" variant="text" onPress={clearQuery} />
      </EmptyState>
    );
  }

  if (isArchivedTab) {
    return (
      <EmptyState
        illustration="archive"
        title="Nothing archived yet"
        message="Home again? Archive the packet, and it waits here for your next trip."
      />
    );
  }

  return (
    <EmptyState
      illustration="packet"
      title={hasPackets ? 'Ready for your next trip?' : 'Create your first handoff packet'}
      message="Meals, medicines, keys and who to call, on one sheet your sitter can keep."
    >
      <Button label="New packet" icon="plus" onPress={startNewPacket} />
      {hasPackets ? (
        <Button
          label="Reuse an archived packet"
          variant="text"
          onPress={() => navigation.navigate('Archived')}
        />
      ) : (
        <Button
          label="Restore from a backup"
          variant="text"
          onPress={() => navigation.navigate('Backup')}
        />
      )}
      <View style={styles.assurance}>
        <Icon name="lock-outline" size={14} />
        <AppText variant="caption" color="secondaryText">
          No account. Works offline.
        </AppText>
      </View>
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  notice: { width: '100%', maxWidth: 320 },
  assurance: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

export default PacketListEmpty;
