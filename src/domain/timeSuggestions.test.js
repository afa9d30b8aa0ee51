import { listSuggestedTimes } from './timeSuggestions';
import { buildFeeding, buildMedication, buildPacket } from '../../test/support/builders';

test('suggests the six most used times in clock order', () => {
  const packet = buildPacket({
    feedings: [
      buildFeeding({ times: ['06:00', '07:00', '08:00', '09:00', '10:00', '11:00', '22:00'] }),
    ],
    medications: [buildMedication({ times: ['22:00'] })],
  });

  expect(listSuggestedTimes(packet)).toEqual([
    '06:00',
    '07:00',
    '08:00',
    '09:00',
    '10:00',
    '22:00',
  ]);
});
