import { packetSchema } from './packet';
import { buildMedication, buildPacket } from '../../test/support/builders';
import { listErrorPaths } from '../../test/support/validation';

test.each([
  ['one day', '2027-02-05'],
  ['366 days', '2028-02-05'],
])('accepts a trip of %s', (description, endDate) => {
  expect(listErrorPaths(packetSchema, buildPacket({ endDate }))).toEqual([]);
});

test.each([
  ['ends before it starts', '2027-02-04'],
  ['lasts 367 days', '2028-02-06'],
])('rejects a trip that %s', (description, endDate) => {
  expect(listErrorPaths(packetSchema, buildPacket({ endDate }))).toEqual(['endDate']);
});

test('rejects 51 tags', () => {
  const tags = Array.from({ length: 51 }, (_, index) => `tag ${index}`);

  expect(listErrorPaths(packetSchema, buildPacket({ tags }))).toEqual(['tags']);
});

test('rejects a medication whose pet is missing', () => {
  const result = packetSchema.safeParse(buildPacket({ medications: [buildMedication()] }));

  expect(result.error.issues[0].message).toBe('An item belongs to a pet that is missing.');
});
