// Turns the result of a backup action into a title and the props of one Notice per line.
import { formatCount, formatList } from '../../utils/text';

const buildCountNotice = (packetCount, templateCount, pastParticiple) => {
  const counts = [
    formatCount(packetCount, 'packet'),
    templateCount > 0 && formatCount(templateCount, 'template'),
  ];
  return {
    tone: 'success',
    icon: 'check-circle-outline',
    title: `${formatList(counts.filter(Boolean))} ${pastParticiple}`,
  };
};

const buildNamesNotice = (title, names) =>
  names.length > 0 && { tone: 'warning', icon: 'alert-outline', title, message: formatList(names) };

const buildPhotosNotice = ({ missingPhotoPetNames }) =>
  buildNamesNotice('Arrived without a photo', missingPhotoPetNames);

const listCreateNotices = ({ packetCount, templateCount, fileName, omittedNames }) => [
  {
    ...buildCountNotice(packetCount, templateCount, 'in this backup'),
    message: `Keep ${fileName} somewhere other than this device.`,
  },
  buildNamesNotice('Couldn’t be read, so left out', omittedNames),
];

const listRestoreNotices = (result) => [
  buildCountNotice(result.packetCount, result.templateCount, 'restored'),
  buildPhotosNotice(result),
];

const listImportNotices = (result) => {
  const { importedCount, templateCount, archivedTitles, skippedRecords } = result;
  return [
    {
      ...buildCountNotice(importedCount, templateCount, 'imported'),
      message: `${formatCount(skippedRecords.length, 'record')} skipped`,
    },
    archivedTitles.length > 0 && {
      icon: 'archive-outline',
      title: `${archivedTitles.length} imported as archived because of the active limit`,
      message: formatList(archivedTitles),
      maxLines: 6,
    },
    buildPhotosNotice(result),
    ...skippedRecords.map(({ name, reason }) => ({
      tone: 'warning',
      icon: 'alert-outline',
      title: `Skipped: ${name}`,
      message: reason,
    })),
  ];
};

const listSalvageNotices = (result) => [
  ...listImportNotices(result),
  {
    icon: 'pill',
    message: 'Recovered packets are drafts. Check their doses, then mark them ready.',
  },
];

const ACTIONS = {
  create: { title: 'Backup created', listNotices: listCreateNotices },
  restore: { title: 'Backup restored', listNotices: listRestoreNotices },
  import: { title: 'Import finished', listNotices: listImportNotices },
  salvage: { title: 'Recovery finished', listNotices: listSalvageNotices },
};

export const describeBackupResult = (result) => {
  const { title, listNotices } = ACTIONS[result.action];
  return { title, notices: listNotices(result).filter(Boolean) };
};
