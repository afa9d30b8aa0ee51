import { getCalendars, getLocales, Weekday } from 'expo-localization';

/** expo-localization counts from Sunday (1) to Saturday (7); ISO from Monday (1) to Sunday (7). */
const convertToIsoWeekday = (weekday) => (weekday === Weekday.SUNDAY ? 7 : weekday - 1);

export const locale = {
  getLocale: () => {
    const [{ languageTag, regionCode }] = getLocales();
    // Intl follows the language's hour cycle; this value follows the phone's 24-hour switch.
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      languageTag,
      regionCode: regionCode ?? undefined,
      uses24HourClock: uses24hourClock,
      firstWeekday: convertToIsoWeekday(firstWeekday),
    };
  },
};
