import { Divider } from 'react-native-paper';

import BackupProgress from '../components/backup/BackupProgress';
import BackupResultSheet from '../components/backup/BackupResultSheet';
import Button from '../components/Button';
import Card from '../components/Card';
import InfoCard from '../components/InfoCard';
import LinkRow from '../components/LinkRow';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScrollContent from '../components/ScrollContent';
import { useBackupActions } from '../hooks/useBackupActions';
import { useLastBackupText } from '../hooks/useLastBackupText';

const BackupScreen = () => {
  const { progress, result, clearResult, shareBackup, saveBackup, restoreBackup, importBackup } =
    useBackupActions();
  const lastBackupText = useLastBackupText();
  const isBusy = Boolean(progress);

  return (
    <Screen
      header={<ScreenHeader title="Backup & Restore" />}
      footer={progress && <BackupProgress {...progress} />}
    >
      <ScrollContent>
        <InfoCard
          icon="tray-arrow-up"
          tone="success"
          title="Back up"
          subtitle={lastBackupText}
          message="One file with all your packets, photos and templates."
        >
          <Notice
            tone="warning"
            icon="key-outline"
            message="A backup holds your access notes, door codes included. Keep it somewhere private."
          />
          <Button label="Create backup" disabled={isBusy} onPress={shareBackup} />
          <Button
            label="Save to a folder"
            variant="outlined"
            disabled={isBusy}
            onPress={saveBackup}
          />
        </InfoCard>
        <Card isList>
          <LinkRow
            icon="tray-arrow-down"
            tone="info"
            title="Import"
            detail="Add a backup’s packets as new copies. Everything here stays."
            disabled={isBusy}
            onPress={importBackup}
          />
          <Divider />
          <LinkRow
            icon="backup-restore"
            tone="warning"
            title="Restore"
            detail="Replace everything on this device with a backup."
            disabled={isBusy}
            onPress={restoreBackup}
          />
        </Card>
      </ScrollContent>
      {result && <BackupResultSheet result={result} onClose={clearResult} />}
    </Screen>
  );
};

export default BackupScreen;
