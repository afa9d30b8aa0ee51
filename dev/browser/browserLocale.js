const ISO_MONDAY = 1;

export const browserLocale = {
  getLocale: () => {
    const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
    const locale = new Intl.Locale(timeFormat.locale);
    return {
      languageTag: locale.baseName,
      regionCode: locale.maximize().region,
      uses24HourClock: !timeFormat.hour12,
      firstWeekday: locale.getWeekInfo?.().firstDay ?? ISO_MONDAY,
    };
  },
};
