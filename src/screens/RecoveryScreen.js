import BackupProgress from '../components/backup/BackupProgress';
import BackupResultSheet from '../components/backup/BackupResultSheet';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import HeaderSurface from '../components/HeaderSurface';
import Screen from '../components/Screen';
import TabTitle from '../components/TabTitle';
import { useBackupActions } from '../hooks/useBackupActions';

/** Takes the place of the packet list when the store's index cannot be read. */
const RecoveryScreen = ({ navigation }) => {
  const { progress, result, restoreBackup, salvageStore } = useBackupActions();
  const isBusy = Boolean(progress);

  return (
    <Screen
      header={
        <HeaderSurface>
          <TabTitle title="Petbrief" />
        </HeaderSurface>
      }
      footer={progress && <BackupProgress {...progress} />}
    >
      <EmptyState
        illustration="error"
        title="Petbrief can’t read your packet list"
        message="Nothing has been deleted. Restore a backup, or let Petbrief recover the packets it can still read."
      >
        <Button label="Restore a backup" disabled={isBusy} onPress={restoreBackup} />
        <Button
          label="Recover readable packets"
          variant="text"
          disabled={isBusy}
          onPress={salvageStore}
        />
      </EmptyState>
      {result && <BackupResultSheet result={result} onClose={() => navigation.replace('Home')} />}
    </Screen>
  );
};

export default RecoveryScreen;
