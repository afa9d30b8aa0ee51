import { buildAccessNote, buildMedication, buildPacket } from '../../test/support/builders';
import {
  buildFilledPacket,
  buildPetPacket,
  listTextFields,
  renderPacketHtml,
  renderPacketText,
} from '../../test/support/summaryFixtures';
import { LAYOUTS } from '../validation/settings';

const FILLED_PACKET = buildFilledPacket(1, (field) => field);
const SENSITIVE_PACKET = buildPacket({ accessNotes: [buildAccessNote({ text: 'Lockbox 4821' })] });

describe.each([
  ['HTML', renderPacketHtml],
  ['plain text', renderPacketText],
])('as %s', (format, renderPacket) => {
  describe.each(LAYOUTS)('the %s layout', (layout) => {
    test('holds no sensitive note by default', () => {
      expect(renderPacket(SENSITIVE_PACKET, layout)).not.toMatch(/Lockbox|4821/);
    });

    test('says how many notes were left out', () => {
      expect(renderPacket(SENSITIVE_PACKET, layout)).toContain(
        '1 private note was left out. Ask the owner for it.',
      );
    });

    test('holds a sensitive note when includeSensitive is on', () => {
      expect(renderPacket(SENSITIVE_PACKET, layout, { includeSensitive: true })).toContain(
        'Lockbox 4821',
      );
    });

    test('gives the first and the last dose', () => {
      expect(renderPacket(FILLED_PACKET, layout)).toMatch(
        /First dose Feb 5, 8:00 AM.*Last dose Feb 7, 8:00 AM/s,
      );
    });

    test('has no permission block without vetAuthorization', () => {
      expect(renderPacket(buildPetPacket(), layout)).not.toMatch(/Permission to Treat/i);
    });

    test('states a schedule in words while the trip has no dates', () => {
      const medications = [buildMedication({ endDate: '2027-02-06' })];
      const packet = buildPetPacket({ startDate: undefined, endDate: undefined, medications });

      expect(renderPacket(packet, layout)).toContain('until Feb 6, 2027');
    });
  });

  test.each([
    ['basic', []],
    ['dayByDay', []],
    [
      'compact',
      ['packet.notes', 'pets.temperament', 'pets.microchipId', 'medications.prescriberRef'],
    ],
  ])('the %s layout leaves out only the fields %j', (layout, expected) => {
    const output = renderPacket(FILLED_PACKET, layout);

    expect(listTextFields().filter((field) => !output.includes(field))).toEqual(expected);
  });

  test('the compact layout says what the basic layout adds', () => {
    expect(renderPacket(FILLED_PACKET, 'compact')).toContain(
      'The Basic layout also has temperament notes, microchip numbers, prescribers and general notes.',
    );
  });

  test('the compact layout does not mention the basic layout when it holds everything', () => {
    expect(renderPacket(buildPetPacket(), 'compact')).not.toContain('Basic layout');
  });

  test('the dayByDay layout says why it has no checklist without dates', () => {
    expect(renderPacket(buildPacket({ endDate: undefined }), 'dayByDay')).toContain(
      'the trip dates are not set',
    );
  });

  test('an unknown layout is refused', () => {
    expect(() => renderPacket(buildPacket(), 'poster')).toThrow('Unsupported layout poster');
  });
});
