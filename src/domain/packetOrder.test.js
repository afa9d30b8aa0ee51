import { sortPacketRows } from './packetOrder';
import { buildPacket } from '../../test/support/builders';

const buildTrip = (title, date) => buildPacket({ title, startDate: date, endDate: date });

test('lists the nearest trip first, then undated packets, then the latest past trip', () => {
  const rows = [
    buildTrip('January', '2027-01-10'),
    buildTrip('July', '2027-07-10'),
    buildTrip('February', '2027-02-10'),
    buildTrip('Undated', undefined),
    buildTrip('April', '2027-04-10'),
  ];

  expect(sortPacketRows(rows, '2027-03-07').map(({ title }) => title)).toEqual([
    'April',
    'July',
    'Undated',
    'February',
    'January',
  ]);
});
