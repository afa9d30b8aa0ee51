import { createFormatter } from './formatter';

const formatter = createFormatter({ languageTag: 'en-US' });

describe('formatTime', () => {
  test.each([
    ['en-US', undefined, '19:00', '7:00 PM'],
    ['en-US', undefined, '00:05', '12:05 AM'],
    ['en-US', true, '00:05', '00:05'],
    ['de-DE', undefined, '07:00', '07:00'],
    ['en-GB', false, '12:30', '12:30 pm'],
  ])(
    'in %s with uses24HourClock %s gives %s as %s',
    (languageTag, uses24HourClock, time, expected) => {
      expect(createFormatter({ languageTag, uses24HourClock }).formatTime(time)).toBe(expected);
    },
  );
});

describe('formatTimeRange', () => {
  test.each([
    ['en-US', '06:45', '07:45', '6:45 – 7:45 AM'],
    ['en-US', '11:30', '12:15', '11:30 AM – 12:15 PM'],
    ['en-US', '11:00', '09:00', '11:00 AM – 9:00 AM'],
    ['fr-CA', '06:45', '07:45', '06 h 45 – 07 h 45'],
  ])('in %s gives %s to %s as %s', (languageTag, start, end, expected) => {
    expect(createFormatter({ languageTag }).formatTimeRange(start, end)).toBe(expected);
  });
});

describe('formatDate', () => {
  test.each([
    [undefined, 'Mar 14'],
    [{ withYear: true }, 'Mar 14, 2027'],
    [{ withWeekday: true }, 'Sun, Mar 14'],
    [{ withWeekday: true, withYear: true }, 'Sun, Mar 14, 2027'],
  ])('with options %j gives %s', (options, expected) => {
    expect(formatter.formatDate('2027-03-14', options)).toBe(expected);
  });

  test('keeps the Gregorian year in a locale with another calendar', () => {
    const thaiFormatter = createFormatter({ languageTag: 'th-TH' });

    expect(thaiFormatter.formatDate('2027-03-14', { withYear: true })).toContain('2027');
  });
});

describe('formatDateRange from 12 March 2027', () => {
  test.each([
    ['en-US', '2027-03-12', false, 'Mar 12'],
    ['en-US', '2027-03-21', false, 'Mar 12 – 21'],
    ['en-US', '2027-03-21', true, 'Mar 12 – 21, 2027'],
    ['en-US', '2027-04-12', true, 'Mar 12 – Apr 12, 2027'],
    ['en-US', '2028-03-01', false, 'Mar 12, 2027 – Mar 1, 2028'],
    ['en-GB', '2027-03-21', true, '12 – 21 Mar 2027'],
    ['de-DE', '2027-03-21', false, '12. – 21. März'],
    ['ja-JP', '2027-03-21', false, '3月12日 – 3月21日'],
    ['ja-JP', '2027-04-02', true, '2027年3月12日 – 4月2日'],
  ])('in %s to %s, withYear %s, gives %s', (languageTag, endDate, withYear, expected) => {
    const { formatDateRange } = createFormatter({ languageTag });

    expect(formatDateRange('2027-03-12', endDate, { withYear })).toBe(expected);
  });
});

test('formatMonth gives the month and the year', () => {
  expect(formatter.formatMonth('2027-03-01')).toBe('March 2027');
});

test('formatTimestamp gives the local date and time', () => {
  const isoString = new Date(2027, 2, 7, 18, 40).toISOString();

  expect(formatter.formatTimestamp(isoString)).toBe('Mar 7, 2027, 6:40 PM');
});

test.each([
  [1, 'short', 'Mon'],
  [7, 'long', 'Sunday'],
])('formatWeekday gives ISO weekday %i, %s, as %s', (isoWeekday, width, expected) => {
  expect(formatter.formatWeekday(isoWeekday, width)).toBe(expected);
});
