import { describePetItems, reinsertItems, removePet, upsertItems } from './items';
import { buildContact, buildPacket, buildPet, buildRoutine } from '../../test/support/builders';

const [first, second, third] = ['a', 'b', 'c'].map((id) => buildContact({ id }));

test('upsertItems replaces an item at its index', () => {
  const packet = buildPacket({ contacts: [first, second] });

  const { contacts } = upsertItems(packet, 'contacts', [{ ...first, name: 'Sam' }]);

  expect(contacts.map(({ name }) => name)).toEqual(['Sam', 'Dana']);
});

test('reinsertItems keeps an item that was added after the removal', () => {
  const packet = buildPacket({ contacts: [second, third] });

  const { contacts } = reinsertItems(packet, 'contacts', [first], [first, second]);

  expect(contacts.map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});

test('removePet keeps the household routines', () => {
  const routines = [buildRoutine(), buildRoutine({ id: 'mail', petId: undefined })];

  const packet = removePet(buildPacket({ pets: [buildPet()], routines }), 'pet-1');

  expect(packet.routines.map(({ id }) => id)).toEqual(['mail']);
});

test('describePetItems leaves out empty sections', () => {
  expect(describePetItems(buildPacket({ routines: [buildRoutine()] }), 'pet-1')).toBe('1 routine');
});
