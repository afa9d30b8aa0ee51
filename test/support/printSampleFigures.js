// Prints each sample's figures as JSON. It runs as a child process, because a Jest test cannot
// change its own time zone.
import { readSamplePacket, SAMPLE_NAMES } from './samples';
import { renderPacketText, usFormatter } from './summaryFixtures';
import { expandTasks } from '../../src/domain/schedule';
import { listPacketWarnings } from '../../src/domain/warnings';
import { createFormatter } from '../../src/utils/formatter';

const computeFigures = (packet) => ({
  tasks: expandTasks(packet).map(({ date, item }) => ({
    date,
    name: item.dose ? `${item.name} ${item.dose}` : (item.foodName ?? item.label),
  })),
  warnings: listPacketWarnings(packet, usFormatter).map(({ message }) => message),
  text: renderPacketText(packet, 'dayByDay'),
  germanText: renderPacketText(packet, 'dayByDay', {
    formatter: createFormatter({ languageTag: 'de-DE' }),
  }),
});

console.log(
  JSON.stringify({
    newYearTimestamp: usFormatter.formatTimestamp('2027-01-01T00:00:00Z'),
    ...Object.fromEntries(
      SAMPLE_NAMES.map((name) => [name, computeFigures(readSamplePacket(name))]),
    ),
  }),
);
