import { renderSensitiveNotesText } from './plainText';
import {
  buildAccessNote,
  buildContact,
  buildFeeding,
  buildPacket,
} from '../../test/support/builders';
import {
  buildFilledPacket,
  buildPetPacket,
  renderPacketText,
} from '../../test/support/summaryFixtures';

test('renders a small packet without its empty sections', () => {
  const packet = buildPetPacket({
    homeAddress: '18 Alder Lane',
    departureTime: '07:30',
    feedings: [buildFeeding({ notes: 'Add water.\nCall if she eats <half.' })],
    contacts: [buildContact({ altPhone: '555-0199' })],
  });

  expect(renderPacketText(packet)).toBe(`Weekend trip
Fri, Feb 5 – Sun, Feb 7, 2027
18 Alder Lane
Owner leaves Feb 5 at 7:30 AM
Prepared Feb 1, 2027, 6:40 PM

IN AN EMERGENCY
Dana (owner): +1 202 555 0143 or 555-0199

PETS
• Juniper · Dog

FEEDING
• Juniper: Kibble, 1 cup
  8:00 AM · Every day
  Add water.
  Call if she eats <half.

EMERGENCY CONTACTS
• Owner: Dana
  +1 202 555 0143 or 555-0199
`);
});

test('prints the sections in a fixed order, with the permission last', () => {
  const text = renderPacketText(buildFilledPacket(1, (field) => field));

  expect(text.match(/^[A-Z ]+$/gm)).toEqual([
    'IN AN EMERGENCY',
    'PETS',
    'ROUTINES',
    'FEEDING',
    'MEDICATIONS',
    'HOME ACCESS',
    'VISIT WINDOWS',
    'EMERGENCY CONTACTS',
    'NOTES',
    'PERMISSION TO TREAT',
  ]);
});

test('the separate message holds the sensitive notes and nothing else of the packet', () => {
  const packet = buildPacket({
    homeAddress: '18 Alder Lane',
    accessNotes: [buildAccessNote({ text: 'Side door', sensitive: false }), buildAccessNote()],
  });

  expect(renderSensitiveNotesText(packet)).toBe(
    'Private access notes. Please keep them to yourself.\n\nLockbox 4821',
  );
});
