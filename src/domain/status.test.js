import { activatePacket, deriveStatus, getMissingRequirements, isActive } from './status';
import { buildContact, buildPacket, buildPet } from '../../test/support/builders';

const completePacket = buildPacket({ pets: [buildPet()], contacts: [buildContact()] });

test.each([
  ['has a pet and a contact', 'ready', {}],
  ['has lost its pet', 'draft', { status: 'ready', pets: [] }],
  ['has lost its contact', 'draft', { status: 'ready', contacts: [] }],
  ['is a manual draft', 'draft', { isManualDraft: true }],
  ['is archived', 'archived', { status: 'archived' }],
])('a packet that %s has the status %s', (_, expectedStatus, overrides) => {
  expect(deriveStatus({ ...completePacket, ...overrides })).toBe(expectedStatus);
});

test('an empty packet lacks a pet and a contact', () => {
  expect(getMissingRequirements(buildPacket())).toEqual(['pet', 'contact']);
});

test('drafts and ready packets are active', () => {
  const statuses = ['draft', 'ready', 'archived'];

  expect(statuses.filter((status) => isActive({ status }))).toEqual(['draft', 'ready']);
});

test('activating a complete archived packet makes it ready', () => {
  expect(activatePacket({ ...completePacket, status: 'archived' }).status).toBe('ready');
});
