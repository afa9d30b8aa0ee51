import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { createSplashScreen } from './splashScreen';

jest.mock('expo-splash-screen');

beforeEach(() => {
  jest.clearAllMocks();
});

test('keeps the splash screen visible on creation', () => {
  createSplashScreen();

  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hide).not.toHaveBeenCalled();
});

test('hides the splash screen on request', () => {
  createSplashScreen().hide();

  expect(hide).toHaveBeenCalledTimes(1);
});
