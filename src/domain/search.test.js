import { buildPacketRow } from './packetRow';
import { searchRows } from './search';
import {
  buildAccessNote,
  buildContact,
  buildMedication,
  buildPacket,
  buildPet,
} from '../../test/support/builders';

const isFound = (overrides, query) =>
  searchRows([buildPacketRow(buildPacket(overrides))], query).length === 1;

test.each([
  ['title', { title: 'Spring in Lisbon' }, 'LISBON'],
  ['pet name', { pets: [buildPet({ name: 'Miso' })] }, 'miso'],
  ['contact name', { contacts: [buildContact({ name: 'Riverside Vet' })] }, 'river'],
  ['medication name', { medications: [buildMedication({ name: 'Carprofen' })] }, 'carpro'],
  ['tag', { tags: ['Summer'] }, 'summer'],
])('finds a packet by its %s in any case', (_, overrides, query) => {
  expect(isFound(overrides, query)).toBe(true);
});

test.each([
  ['Müller', 'muller'],
  ['Muller', 'müller'],
  ['Mu\u0308ller', 'Müller'],
  ['Straße', 'strasse'],
  ['Łódź', 'lodz'],
  ['Søren', 'soren'],
  ['İzmir', 'izmir'],
  ['O’Brien', "o'brien"],
  ['京都の旅', '京都'],
])('finds %s by the query %s', (title, query) => {
  expect(isFound({ title }, query)).toBe(true);
});

test.each([true, false])('does not match an access note with sensitive %s', (sensitive) => {
  const accessNotes = [buildAccessNote({ text: 'Lockbox 4821', sensitive })];

  expect(isFound({ accessNotes }, '4821')).toBe(false);
});

test('matches words from different fields in any order', () => {
  expect(isFound({ title: 'Lisbon', tags: ['spring'] }, ' spring  lisbon ')).toBe(true);
});

test('requires every word of the query', () => {
  expect(isFound({ title: 'Lisbon' }, 'lisbon porto')).toBe(false);
});

test('reads pattern characters as text', () => {
  expect(isFound({ title: 'Lisbon' }, '.*')).toBe(false);
});

test('a blank query matches every packet', () => {
  expect(isFound({}, '  ')).toBe(true);
});
