import { FlatList, StyleSheet } from 'react-native';

import { describeBackupResult } from './backupResultText';
import { spacing } from '../../styles/theme';
import Button from '../Button';
import Notice from '../Notice';
import Sheet from '../sheets/Sheet';
import { SHEET_PADDING } from '../sheets/SheetPanel';

const BackupResultSheet = ({ result, onClose }) => {
  const { title, notices } = describeBackupResult(result);

  return (
    <Sheet
      title={title}
      isScrollable={false}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <FlatList
        data={notices}
        renderItem={({ item }) => <Notice {...item} />}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: SHEET_PADDING, paddingVertical: spacing.xs },
});

export default BackupResultSheet;
