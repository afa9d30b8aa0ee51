import { describeOmittedNotes, listEmergencyContacts } from './householdEntries';
import { buildContact } from '../../../test/support/builders';

test.each([
  [
    ['neighbour', 'vet', 'owner'],
    ['Dana (owner)', 'Dana (vet)'],
  ],
  [
    ['other', 'neighbour'],
    ['Dana (neighbour)', 'Dana'],
  ],
])('of the roles %j, the emergency contacts are %j', (roles, expected) => {
  const contacts = roles.map((role) => buildContact({ role }));

  expect(listEmergencyContacts(contacts).map(({ name }) => name)).toEqual(expected);
});

test.each([
  [0, undefined],
  [2, '2 private notes were left out. Ask the owner for them.'],
])('describes %i omitted notes as %s', (count, expected) => {
  expect(describeOmittedNotes(count)).toBe(expected);
});
