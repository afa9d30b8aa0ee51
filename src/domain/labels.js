// User-facing names of enumerated values, shared by the screens and the summary.

export const SPECIES_LABELS = {
  dog: 'Dog',
  cat: 'Cat',
  bird: 'Bird',
  fish: 'Fish',
  reptile: 'Reptile',
  small_mammal: 'Small mammal',
  other: 'Other',
};

export const ROLE_LABELS = { owner: 'Owner', vet: 'Vet', neighbour: 'Neighbour', other: 'Other' };

export const STATUS_LABELS = { draft: 'Draft', ready: 'Ready', archived: 'Archived' };

export const LAYOUT_LABELS = { basic: 'Basic', compact: 'Compact Card', dayByDay: 'Day-by-Day' };

export const SECTION_LABELS = {
  pets: 'Pets',
  routines: 'Routines',
  feedings: 'Feeding',
  medications: 'Medications',
  accessNotes: 'Home Access',
  visitWindows: 'Visit Windows',
  contacts: 'Emergency Contacts',
  notes: 'Notes',
};

/** The noun for one record of each section, as used inside a sentence. */
export const ITEM_LABELS = {
  pets: 'pet',
  routines: 'routine',
  feedings: 'feeding',
  medications: 'medication',
  accessNotes: 'access note',
  visitWindows: 'visit',
  contacts: 'contact',
};

export const MEDICATION_CAUTION = 'Follow the label or vet’s directions';
