import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { launchApp, settleApp } from './support/app';
import { fillFields, openSample, pressButtons, pressRadio } from './support/user';

const pressHardwareBack = async () => {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await settleApp();
};

test('Back closes only the topmost sheet', async () => {
  await openSample('weekend');
  await pressButtons('Export');
  await pressRadio('Day-by-Day, Pro');

  await pressHardwareBack();

  expect(screen.getByRole('button', { name: 'PDF' })).toBeOnTheScreen();
});

test('Back ends multi-select', async () => {
  await launchApp({ samples: ['weekend'] });
  await pressButtons('Select');

  await pressHardwareBack();

  expect(screen.getByText('1 / 3 active')).toBeOnTheScreen();
});

test('Back asks about an unsaved form', async () => {
  await launchApp();
  await pressButtons('New packet');
  await fillFields({ Title: 'Oslo' });

  await pressHardwareBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
