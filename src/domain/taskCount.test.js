import { describeTaskCount } from './taskCount';
import { buildMedication, buildPacket } from '../../test/support/builders';
import { readSamplePacket } from '../../test/support/samples';
import { usFormatter } from '../../test/support/summaryFixtures';

test('lists the due dates of an interval schedule', () => {
  const packet = readSamplePacket('reptiles');

  expect(describeTaskCount(packet, 'feedings', packet.feedings[0], usFormatter)).toBe(
    '2 meals on this trip: Jul 8 and Jul 18',
  );
});

test('says when a course ended before the trip', () => {
  const medication = buildMedication({ endDate: '2027-02-04' });

  expect(describeTaskCount(buildPacket(), 'medications', medication, usFormatter)).toBe(
    'Not due during this trip',
  );
});

test('asks for dates when the trip has no end', () => {
  const packet = buildPacket({ endDate: undefined });

  expect(describeTaskCount(packet, 'medications', buildMedication(), usFormatter)).toBe(
    'Add trip dates to see when this is due.',
  );
});

test('counts an imported medication that has times but no recurrence', () => {
  const medication = buildMedication({ recurrence: undefined });

  expect(describeTaskCount(buildPacket(), 'medications', medication, usFormatter)).toBe(
    '3 doses on this trip',
  );
});
