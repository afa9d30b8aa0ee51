import { getCalendars, getLocales } from 'expo-localization';

import { locale } from './locale';

jest.mock('expo-localization');

const readLocale = ({ regionCode = 'US', uses24hourClock = false, firstWeekday = 1 }) => {
  getLocales.mockReturnValue([{ languageTag: 'en-US', regionCode }, { languageTag: 'de-DE' }]);
  getCalendars.mockReturnValue([{ uses24hourClock, firstWeekday }]);
  return locale.getLocale();
};

test('takes the first language and the region of the phone', () => {
  expect(readLocale({ regionCode: 'DE' })).toMatchObject({
    languageTag: 'en-US',
    regionCode: 'DE',
  });
});

test('reports a missing region as undefined', () => {
  expect(readLocale({ regionCode: null }).regionCode).toBeUndefined();
});

test('follows the 24-hour switch in a 12-hour locale', () => {
  expect(readLocale({ uses24hourClock: true }).uses24HourClock).toBe(true);
});

test.each([
  ['Sunday', 1, 7],
  ['Monday', 2, 1],
  ['Saturday', 7, 6],
])('converts %s from %i to the ISO weekday %i', (name, firstWeekday, expected) => {
  expect(readLocale({ firstWeekday }).firstWeekday).toBe(expected);
});
