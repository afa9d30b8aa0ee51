import { toCalendarDate } from './calendar';

// 1 January 2024 is a Monday, so a day of that month is also its ISO weekday.
const REFERENCE_MONTH = '2024-01';
const WORD_SEPARATOR = /(,? )/;
const DAY_PERIOD_SUFFIX = / \D+$/;

const memoize = (computeValue) => {
  const values = new Map();
  return (key) => {
    if (!values.has(key)) {
      values.set(key, computeValue(key));
    }
    return values.get(key);
  };
};

/**
 * Returns a function that formats a 'yyyy-MM-ddTHH:mm' wall-clock value. It works in UTC, so the
 * device's time zone never shifts a date or a dose time.
 */
const createFormat = (languageTag, options) => {
  const getIntlFormat = memoize(
    () =>
      new Intl.DateTimeFormat(languageTag, { ...options, calendar: 'gregory', timeZone: 'UTC' }),
  );
  // ICU versions differ in which space character they put before AM and PM.
  return memoize((dateTime) =>
    getIntlFormat()
      .format(new Date(`${dateTime}:00Z`))
      .replace(/\s/g, ' '),
  );
};

const createDateFormat = (languageTag, options) => {
  const formatDateTime = createFormat(languageTag, options);
  return (date) => formatDateTime(`${date}T12:00`);
};

const is24HourLocale = (languageTag) =>
  !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12;

const createTimeFormat = (languageTag, uses24HourClock) => {
  const hourOptions = uses24HourClock
    ? { hour: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', hourCycle: 'h12' };
  const formatDateTime = createFormat(languageTag, { ...hourOptions, minute: '2-digit' });
  return (time) => formatDateTime(`${REFERENCE_MONTH}-01T${time}`);
};

/** Two dates of one month differ in one word in any locale: 'Mar 12 – 21', '12. – 21. März'. */
const mergeDatesOfMonth = (startText, endText) => {
  const endWords = endText.split(WORD_SEPARATOR);
  return startText
    .split(WORD_SEPARATOR)
    .map((word, index) => (word === endWords[index] ? word : `${word} – ${endWords[index]}`))
    .join('');
};

const toLocalTime = (instant) => instant.toTimeString().slice(0, 'HH:mm'.length);

/** Creates the date and time formats of a locale. Without uses24HourClock the locale decides. */
export const createFormatter = ({ languageTag, uses24HourClock }) => {
  const monthAndDay = { month: 'short', day: 'numeric' };
  const dateFormats = {
    day: createDateFormat(languageTag, monthAndDay),
    dayYear: createDateFormat(languageTag, { ...monthAndDay, year: 'numeric' }),
    weekdayDay: createDateFormat(languageTag, { ...monthAndDay, weekday: 'short' }),
    weekdayDayYear: createDateFormat(languageTag, {
      ...monthAndDay,
      weekday: 'short',
      year: 'numeric',
    }),
  };
  const weekdayFormats = {
    short: createDateFormat(languageTag, { weekday: 'short' }),
    long: createDateFormat(languageTag, { weekday: 'long' }),
  };

  const formatTime = createTimeFormat(languageTag, uses24HourClock ?? is24HourLocale(languageTag));

  const formatTimeRange = (start, end) => {
    const startText = formatTime(start);
    const endText = formatTime(end);
    const dayPeriod = startText.match(DAY_PERIOD_SUFFIX)?.[0];
    const sharesDayPeriod = dayPeriod && start < end && endText.endsWith(dayPeriod);
    return `${sharesDayPeriod ? startText.replace(DAY_PERIOD_SUFFIX, '') : startText} – ${endText}`;
  };

  const formatDate = (date, { withWeekday, withYear } = {}) => {
    if (withWeekday) {
      return withYear ? dateFormats.weekdayDayYear(date) : dateFormats.weekdayDay(date);
    }
    return withYear ? dateFormats.dayYear(date) : dateFormats.day(date);
  };

  const formatDateRange = (startDate, endDate, { withWeekday, withYear } = {}) => {
    const formatWithYear = (date) => formatDate(date, { withWeekday, withYear: true });
    const formatWithoutYear = (date) => formatDate(date, { withWeekday });
    const formatBound = withYear ? formatWithYear : formatWithoutYear;
    const sharesPrefix = (pattern) => endDate.startsWith(startDate.slice(0, pattern.length));

    if (startDate === endDate) {
      return formatBound(startDate);
    }
    if (!sharesPrefix('yyyy')) {
      return `${formatWithYear(startDate)} – ${formatWithYear(endDate)}`;
    }
    if (sharesPrefix('yyyy-MM') && !withWeekday) {
      return mergeDatesOfMonth(formatBound(startDate), formatBound(endDate));
    }
    const isYearFirst = /^\d{4}/.test(formatBound(startDate));
    return isYearFirst
      ? `${formatBound(startDate)} – ${formatWithoutYear(endDate)}`
      : `${formatWithoutYear(startDate)} – ${formatBound(endDate)}`;
  };

  const formatTimestamp = (isoString) => {
    const instant = new Date(isoString);
    return `${dateFormats.dayYear(toCalendarDate(instant))}, ${formatTime(toLocalTime(instant))}`;
  };

  return {
    formatTime,
    formatTimeRange,
    formatDate,
    formatDateRange,
    formatLongDate: createDateFormat(languageTag, {
      weekday: 'long',
      month: 'long',
      day: 'numeric',
    }),
    formatMonth: createDateFormat(languageTag, { month: 'long', year: 'numeric' }),
    formatTimestamp,
    formatWeekday: (isoWeekday, width = 'short') =>
      weekdayFormats[width](`${REFERENCE_MONTH}-0${isoWeekday}`),
  };
};
