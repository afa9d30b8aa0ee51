import { buildSnapshot, buildTemplate } from '../../test/support/builders';
import { buildFilledPacket } from '../../test/support/summaryFixtures';
import { createBackupBytes } from '../automation/backupBytes';

const LONG_TEXT =
  'Sir Wigglesworth Featherstonehaugh-Cholmondeley the Third of Llanfairpwllgwyngyll ';
const MAX_TEXT_LENGTH = 400;

export const OVERFLOW_TITLE = 'Sir Wigglesworth';

/** A backup with eight pets and long text in every field. */
export const createOverflowBackup = () => {
  const packet = buildFilledPacket(8, (field, maxLength) =>
    ''.padEnd(Math.min(maxLength, MAX_TEXT_LENGTH), LONG_TEXT),
  );
  return createBackupBytes({
    packets: [
      { ...packet, startDate: '2027-12-20', endDate: '2028-12-19', tags: [LONG_TEXT, 'winter'] },
    ],
    templates: [
      buildTemplate({
        name: LONG_TEXT.slice(0, 60),
        snapshot: buildSnapshot({ pets: packet.pets }),
      }),
    ],
  });
};
