import { createSettingsStore } from './settingsStore';
import { createFakeKeyValueStore } from '../../dev/fakes/fakeKeyValueStore';

const EXPECTED_DEFAULTS = { defaultLayout: 'basic', includeSensitiveDefault: false };

let keyValueStore;

const openSettings = async () => {
  const settingsStore = createSettingsStore({ keyValueStore });
  await settingsStore.loadState();
  return settingsStore;
};

beforeEach(() => {
  keyValueStore = createFakeKeyValueStore();
});

test('starts with the Basic layout and without sensitive notes', async () => {
  expect((await openSettings()).getState()).toEqual(EXPECTED_DEFAULTS);
});

test.each(['{"defaultLa', '{"defaultLayout":"basic","includeSensitiveDefault":"no"}'])(
  'uses the defaults for the stored value %s',
  async (storedValue) => {
    await keyValueStore.setItem('settings', storedValue);

    expect((await openSettings()).getState()).toEqual(EXPECTED_DEFAULTS);
  },
);

test('concurrent updates all survive a restart', async () => {
  const settingsStore = await openSettings();

  await Promise.all([
    settingsStore.updateSettings({ defaultLayout: 'compact' }),
    settingsStore.updateSettings({ lastBackupAt: '2027-03-07T12:00:00.000Z' }),
  ]);

  expect((await openSettings()).getState()).toEqual({
    defaultLayout: 'compact',
    includeSensitiveDefault: false,
    lastBackupAt: '2027-03-07T12:00:00.000Z',
  });
});

test('a failed write leaves the state unchanged', async () => {
  const settingsStore = await openSettings();
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('I/O error'));

  await expect(settingsStore.updateSettings({ defaultLayout: 'compact' })).rejects.toThrow('I/O');

  expect(settingsStore.getState()).toEqual(EXPECTED_DEFAULTS);
});
