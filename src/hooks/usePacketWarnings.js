import { useMemo } from 'react';

import { useLocale } from '../context/LocaleContext';
import { listPacketWarnings } from '../domain/warnings';

export const usePacketWarnings = (packet) => {
  const { formatter } = useLocale();
  return useMemo(() => listPacketWarnings(packet, formatter), [packet, formatter]);
};
