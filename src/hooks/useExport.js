import { useState } from 'react';

import { useLoadSummary } from './useLoadSummary';
import { useShareAnchor } from './useShareAnchor';
import { useTask } from './useTask';
import { useLocale } from '../context/LocaleContext';
import { useServices } from '../context/ServicesContext';
import { useStores } from '../context/StoresContext';
import { encodeText } from '../storage/bytes';
import {
  buildExportFileName,
  getPaperSize,
  renderSensitiveNotesText,
  renderSummaryHtml,
  renderSummaryText,
} from '../summary';

const getExportErrorMessage = () =>
  'Couldn’t export. Check that you have free storage, then try again.';
const getTimestampErrorMessage = () =>
  'Couldn’t note the time of this export. Your storage may be full.';

/** exportPacket(format) shares a 'pdf', a 'textFile', a 'message', or the 'sensitiveNotes' alone. */
export const useExport = (packet, { layout, includeSensitive }) => {
  const { printing, sharing } = useServices();
  const { packetRepository } = useStores();
  const { regionCode } = useLocale();
  const anchor = useShareAnchor();
  const loadSummary = useLoadSummary(packet, includeSensitive);
  const exportTask = useTask(getExportErrorMessage);
  const timestampTask = useTask(getTimestampErrorMessage);
  const [latestFormat, setLatestFormat] = useState(null);

  const shareSummary = async (format) => {
    const summary = await loadSummary();
    if (format === 'pdf') {
      const html = renderSummaryHtml(summary, layout);
      const pdf = await printing.createPdf({ html, paperSize: getPaperSize(regionCode) });
      await sharing.sharePdf({ pdf, fileName: buildExportFileName(packet, 'pdf'), anchor });
    } else if (format === 'textFile') {
      const bytes = encodeText(renderSummaryText(summary, layout));
      const fileName = buildExportFileName(packet, 'txt');
      await sharing.shareFile({ bytes, fileName, mimeType: 'text/plain', anchor });
    } else {
      await sharing.shareMessage({ message: renderSummaryText(summary, layout) });
    }
  };

  const exportPacket = (format) =>
    exportTask.runTask(async () => {
      setLatestFormat(format);
      if (format === 'sensitiveNotes') {
        await sharing.shareMessage({ message: renderSensitiveNotesText(packet) });
      } else {
        await shareSummary(format);
        await timestampTask.runTask(() => packetRepository.markExported(packet.id));
      }
    });

  return { exportPacket, runningFormat: exportTask.isRunning ? latestFormat : null };
};
