import {
  buildAccessNote,
  buildContact,
  buildFeeding,
  buildMedication,
  buildPacket,
  buildPet,
  buildRoutine,
  buildVisitWindow,
} from './builders';
import { listPacketWarnings } from '../../src/domain/warnings';
import { buildSummary, renderSummaryHtml, renderSummaryText } from '../../src/summary';
import { listDates } from '../../src/utils/calendar';
import { createFormatter } from '../../src/utils/formatter';
import { CONTACT_ROLES, SPECIES } from '../../src/validation/items';
import { packetSchema } from '../../src/validation/packet';

export const usFormatter = createFormatter({ languageTag: 'en-US' });

/** The builders' weekend packet, with the pet that their items refer to. */
export const buildPetPacket = (overrides) => buildPacket({ pets: [buildPet()], ...overrides });

/** Lists the warnings of a packet that has none without overrides. */
export const listWarnings = (overrides) => {
  const contacts = [buildContact(), buildContact({ id: 'contact-2', role: 'vet' })];
  return listPacketWarnings(buildPetPacket({ contacts, ...overrides }), usFormatter);
};

export const listWarningMessages = (overrides) =>
  listWarnings(overrides).map(({ message }) => message);

export const buildDailyVisits = (startDate, endDate, overrides) =>
  listDates(startDate, endDate).map((date) => {
    const visit = buildVisitWindow({ date, ...overrides });
    return { ...visit, id: `${date}T${visit.start}` };
  });

const summarizePacket = (packet, options) =>
  buildSummary(packet, { formatter: usFormatter, preparedAt: '2027-02-01T18:40', ...options });

export const renderPacketHtml = (packet, layout = 'basic', options = {}) =>
  renderSummaryHtml(summarizePacket(packet, options), layout);

export const renderPacketText = (packet, layout = 'basic', options = {}) =>
  renderSummaryText(summarizePacket(packet, options), layout);

/** Builds a valid packet whose every text field is createText('section.field', maxLength). */
export const buildFilledPacket = (petCount, createText) => {
  const fillFields = (sectionKey, maxLengths) =>
    Object.fromEntries(
      Object.entries(maxLengths).map(([field, maxLength]) => [
        field,
        createText(`${sectionKey}.${field}`, maxLength),
      ]),
    );
  // The schemas strip the fields that a section does not have.
  const fillSection = (sectionKey, buildRecord, maxLengths) => ({
    [sectionKey]: Array.from({ length: petCount }, (_, index) =>
      buildRecord({
        id: `${sectionKey}-${index}`,
        petId: `pets-${index}`,
        species: SPECIES[index % SPECIES.length],
        role: CONTACT_ROLES[index % CONTACT_ROLES.length],
        sensitive: false,
        ...fillFields(sectionKey, maxLengths),
      }),
    ),
  });

  return packetSchema.parse(
    buildPacket({
      ...fillFields('packet', { title: 80, homeAddress: 500, notes: 10_000 }),
      vetAuthorization: fillFields('vetAuthorization', {
        ownerName: 500,
        sitterName: 500,
        spendingLimit: 500,
      }),
      ...fillSection('pets', buildPet, {
        name: 40,
        breed: 500,
        ageText: 500,
        weightText: 500,
        temperament: 10_000,
        healthNotes: 10_000,
        microchipId: 500,
      }),
      ...fillSection('routines', buildRoutine, { label: 60, instructions: 1000 }),
      ...fillSection('feedings', buildFeeding, { foodName: 60, amount: 500, notes: 10_000 }),
      ...fillSection('medications', buildMedication, {
        name: 60,
        dose: 40,
        storage: 500,
        prescriberRef: 500,
        instructions: 10_000,
      }),
      ...fillSection('accessNotes', buildAccessNote, { text: 2000 }),
      ...fillSection('visitWindows', buildVisitWindow, { tasks: 10_000 }),
      ...fillSection('contacts', buildContact, {
        name: 60,
        phone: 500,
        altPhone: 500,
        address: 500,
        notes: 10_000,
      }),
    }),
  );
};

/** Every text field of a packet, as 'section.field'. */
export const listTextFields = () => {
  const fieldPaths = [];
  buildFilledPacket(1, (fieldPath) => {
    fieldPaths.push(fieldPath);
    return fieldPath;
  });
  return fieldPaths;
};

/** Eight pets, with every text field filled to its limit by repeating filler. */
export const buildLongestPacket = (filler) =>
  buildFilledPacket(8, (fieldPath, maxLength) => ''.padEnd(maxLength, filler));
