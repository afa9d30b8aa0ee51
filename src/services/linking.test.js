import { Linking } from 'react-native';

import { linking } from './linking';

test('opens a tel: URL although canOpenURL is false', async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  await linking.openUrl('tel:5550100');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:5550100');
});

test('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(linking.openUrl('tel:5550100')).rejects.toThrow('Unable to open URL');
});

test('opens the system settings', async () => {
  await linking.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
