import { createContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';
import { toCalendarDate } from '../utils/calendar';
import { createFormatter } from '../utils/formatter';

const LocaleContext = createContext();

const readLocale = (services) => {
  const locale = services.locale.getLocale();
  return {
    ...locale,
    formatter: createFormatter(locale),
    today: toCalendarDate(services.clock.getNow()),
  };
};

export const LocaleProvider = ({ children }) => {
  const services = useServices();
  const [locale, setLocale] = useState(() => readLocale(services));

  // The date, the time zone and the 24-hour switch can all change in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        setLocale(readLocale(services));
      }
    });
    return () => subscription.remove();
  }, [services]);

  return <LocaleContext value={locale}>{children}</LocaleContext>;
};

/** Returns the device locale, its formatter and today's date. */
export const useLocale = () => useRequiredContext(LocaleContext, 'LocaleProvider');
