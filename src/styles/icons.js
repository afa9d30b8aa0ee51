// The icon and tone that stand for each section and species.

export const SECTION_ICONS = {
  pets: { icon: 'paw', tone: 'success' },
  routines: { icon: 'clock-outline', tone: 'info' },
  feedings: { icon: 'bowl-mix-outline', tone: 'warning' },
  medications: { icon: 'pill', tone: 'success' },
  accessNotes: { icon: 'key-outline', tone: 'info' },
  visitWindows: { icon: 'calendar-clock-outline', tone: 'warning' },
  contacts: { icon: 'phone-outline', tone: 'success' },
  notes: { icon: 'note-text-outline', tone: 'neutral' },
  trip: { icon: 'bag-suitcase-outline', tone: 'info' },
};

export const SPECIES_ICONS = {
  dog: { icon: 'dog', tone: 'warning' },
  cat: { icon: 'cat', tone: 'info' },
  bird: { icon: 'bird', tone: 'success' },
  fish: { icon: 'fish', tone: 'info' },
  reptile: { icon: 'snake', tone: 'success' },
  small_mammal: { icon: 'rabbit', tone: 'warning' },
  other: { icon: 'paw', tone: 'neutral' },
};
