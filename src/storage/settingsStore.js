import { createObservable } from './observable';
import { createTaskQueue } from './taskQueue';
import { makeOptional, timestampSchema } from '../validation/fields';
import { DEFAULT_SETTINGS, settingsSchema } from '../validation/settings';

const SETTINGS_KEY = 'settings';

const storedSettingsSchema = settingsSchema.extend({ lastBackupAt: makeOptional(timestampSchema) });

export const createSettingsStore = ({ keyValueStore }) => {
  const { getState, setState, subscribe } = createObservable(DEFAULT_SETTINGS);
  const enqueueTask = createTaskQueue();

  const readSettings = async () => {
    try {
      return storedSettingsSchema.parse(JSON.parse(await keyValueStore.getItem(SETTINGS_KEY)));
    } catch {
      // The settings are absent or unreadable. The defaults keep sensitive notes out of exports.
      return DEFAULT_SETTINGS;
    }
  };

  return {
    getState,
    subscribe,
    loadState: () => enqueueTask(async () => setState(await readSettings())),
    updateSettings: (changes) =>
      enqueueTask(async () => {
        const settings = storedSettingsSchema.parse({ ...getState(), ...changes });
        await keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
        setState(settings);
      }),
  };
};
