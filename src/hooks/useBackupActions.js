import { useState } from 'react';

import { useShareAnchor } from './useShareAnchor';
import { useTask } from './useTask';
import { useTierGate } from './useTierGate';
import { getBackupErrorMessage } from '../backup/backupError';
import { useLocale } from '../context/LocaleContext';
import { usePrompts } from '../context/PromptContext';
import { useServices } from '../context/ServicesContext';
import { useStores } from '../context/StoresContext';
import { runWrite } from '../storage/runWrite';
import { formatCount, formatList } from '../utils/text';

const describeRestore = ({ createdAt, packetCount, omittedNames }, formatter) =>
  [
    `Restoring replaces all data on this device with the backup from ${formatter.formatTimestamp(createdAt)},`,
    `which holds ${formatCount(packetCount, 'packet')}.`,
    omittedNames.length > 0 && `It was made without ${formatList(omittedNames)}.`,
    'This can’t be undone.',
  ]
    .filter(Boolean)
    .join(' ');

/**
 * Runs one backup action at a time. progress is { action, fraction } while one runs, and result is
 * { action, ...counts } after it.
 */
export const useBackupActions = () => {
  const { clock, documentPicker, fileSystem, sharing } = useServices();
  const { backupService, settingsStore } = useStores();
  const { formatter } = useLocale();
  const { requestConfirmation } = usePrompts();
  const { getTier } = useTierGate();
  const { runTask } = useTask(getBackupErrorMessage);
  const anchor = useShareAnchor();
  const [progress, setProgress] = useState(null);
  const [result, setResult] = useState(null);

  // performAction resolves to null when the owner cancels.
  const runAction = (action, performAction) =>
    runTask(async () => {
      setResult(null);
      try {
        const counts = await performAction((fraction) => setProgress({ action, fraction }));
        setResult(counts && { action, ...counts });
      } finally {
        setProgress(null);
      }
    });

  const createBackup = (deliverFile) =>
    runAction('create', async (onProgress) => {
      const { bytes, ...counts } = await backupService.createBackup({ onProgress });
      const file = { bytes, fileName: counts.fileName, mimeType: 'application/zip' };
      const isDelivered = await runWrite(fileSystem, () => deliverFile(file), bytes.length);
      if (!isDelivered) {
        return null;
      }
      await settingsStore.updateSettings({ lastBackupAt: clock.getNow().toISOString() });
      return counts;
    });

  const shareFile = async (file) => {
    await sharing.shareFile({ ...file, anchor });
    // A cancelled share cannot be detected.
    return true;
  };

  const pickBackup = async (onProgress) => {
    const file = await documentPicker.pickFile();
    return file && backupService.readBackup(file, { onProgress });
  };

  const restoreBackup = () =>
    runAction('restore', async (onProgress) => {
      const backup = await pickBackup(onProgress);
      if (!backup) {
        return null;
      }
      backupService.assertRestorable(backup);
      setProgress(null);
      const isConfirmed = await requestConfirmation({
        title: 'Replace all data?',
        message: describeRestore(backup, formatter),
        confirmLabel: 'Replace all',
      });
      return isConfirmed ? backupService.restoreBackup(backup, { onProgress }) : null;
    });

  const importBackup = () =>
    runAction('import', async (onProgress) => {
      const backup = await pickBackup(onProgress);
      return backup && backupService.importBackup(backup, { tier: getTier(), onProgress });
    });

  return {
    progress,
    result,
    clearResult: () => setResult(null),
    shareBackup: () => createBackup(shareFile),
    saveBackup: () => createBackup(sharing.saveToDirectory),
    restoreBackup,
    importBackup,
    salvageStore: () =>
      runAction('salvage', (onProgress) =>
        backupService.salvageStore({ tier: getTier(), onProgress }),
      ),
  };
};
