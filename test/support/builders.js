// Builders of valid records. A test overrides only the fields that it is about.
import { EMPTY_SNAPSHOT } from '../../src/domain/templates';

const TIMESTAMP = '2027-01-05T10:00:00.000Z';

export const buildPet = (overrides) => ({
  id: 'pet-1',
  name: 'Juniper',
  species: 'dog',
  ...overrides,
});

export const buildRoutine = (overrides) => ({
  id: 'routine-1',
  petId: 'pet-1',
  label: 'Morning walk',
  time: '08:15',
  instructions: '',
  sortOrder: 0,
  ...overrides,
});

export const buildFeeding = (overrides) => ({
  id: 'feeding-1',
  petId: 'pet-1',
  foodName: 'Kibble',
  amount: '1 cup',
  times: ['08:00'],
  ...overrides,
});

export const buildMedication = (overrides) => ({
  id: 'medication-1',
  petId: 'pet-1',
  name: 'Carprofen',
  dose: '25 mg',
  times: ['08:00'],
  withFood: false,
  recurrence: { type: 'daily' },
  ...overrides,
});

export const buildAccessNote = (overrides) => ({
  id: 'access-note-1',
  text: 'Lockbox 4821',
  sensitive: true,
  ...overrides,
});

export const buildVisitWindow = (overrides) => ({
  id: 'visit-window-1',
  date: '2027-02-05',
  start: '08:00',
  end: '08:45',
  ...overrides,
});

export const buildContact = (overrides) => ({
  id: 'contact-1',
  name: 'Dana',
  role: 'owner',
  phone: '+1 202 555 0143',
  ...overrides,
});

/** A draft with empty sections, from Friday 5 to Sunday 7 February 2027. */
export const buildPacket = (overrides) => ({
  id: 'packet-1',
  title: 'Weekend trip',
  startDate: '2027-02-05',
  endDate: '2027-02-07',
  status: 'draft',
  tags: [],
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  pets: [],
  routines: [],
  feedings: [],
  medications: [],
  accessNotes: [],
  visitWindows: [],
  contacts: [],
  ...overrides,
});

export const buildSnapshot = (overrides) => ({ ...EMPTY_SNAPSHOT, ...overrides });

export const buildTemplate = (overrides) => ({
  id: 'template-1',
  name: 'Usual weekend',
  snapshot: buildSnapshot(),
  createdAt: TIMESTAMP,
  ...overrides,
});
