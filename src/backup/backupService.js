import { createBackup } from './createBackup';
import { importContents } from './importContents';
import { runWithProgress } from './progress';
import { readBackup } from './readBackup';
import { assertRestorable, restoreBackup } from './restoreBackup';
import { salvageStore } from './salvageStore';

/** Each long task takes onProgress(fraction), from 0 to 1, and lets the screen draw while it runs. */
export const createBackupService = ({ store, settingsStore, crypto, clock }) => ({
  assertRestorable,

  createBackup: ({ onProgress } = {}) =>
    runWithProgress(onProgress, (reportProgress) =>
      createBackup({ store, settingsStore, crypto, clock, reportProgress }),
    ),

  readBackup: (file, { onProgress } = {}) =>
    runWithProgress(onProgress, (reportProgress) => readBackup(file, { crypto, reportProgress })),

  restoreBackup: (backup, { onProgress } = {}) =>
    runWithProgress(onProgress, (reportProgress) =>
      restoreBackup(backup, { store, settingsStore, reportProgress }),
    ),

  importBackup: (backup, { tier, onProgress }) =>
    runWithProgress(onProgress, (reportProgress) =>
      store.runTransaction((transaction) =>
        importContents(transaction, backup, { tier, crypto, reportProgress }),
      ),
    ),

  salvageStore: ({ tier, onProgress }) =>
    runWithProgress(onProgress, (reportProgress) =>
      salvageStore({ store, tier, crypto, reportProgress }),
    ),
});
