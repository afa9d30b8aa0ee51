import { findChromiumPath } from './chromium';

jest.mock('@playwright/test', () => ({}));

test('prefers CHROMIUM_PATH', () => {
  expect(findChromiumPath({ CHROMIUM_PATH: process.execPath })).toBe(process.execPath);
});

test('refuses a CHROMIUM_PATH that does not exist', () => {
  expect(() => findChromiumPath({ CHROMIUM_PATH: '/missing/chromium' })).toThrow(
    'CHROMIUM_PATH is /missing/chromium, which does not exist.',
  );
});

test('names CHROMIUM_PATH when PATH holds no Chromium', () => {
  expect(() => findChromiumPath({ PATH: __dirname })).toThrow('set CHROMIUM_PATH');
});
