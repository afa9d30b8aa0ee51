import { useLocale } from '../context/LocaleContext';
import { useSettings } from '../context/StoresContext';

export const useLastBackupText = () => {
  const { lastBackupAt } = useSettings();
  const { formatter } = useLocale();
  return lastBackupAt
    ? `Last created ${formatter.formatTimestamp(lastBackupAt)}`
    : 'No backup created yet';
};
