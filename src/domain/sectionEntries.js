// The lines of Packet Detail. An entry is { key, items, target, title, details }: one item, or a
// group of identical visits, with the target that opens its form.
import { sortMedications } from './doseSteps';
import { getPetName } from './items';
import { ROLE_LABELS, SPECIES_LABELS } from './labels';
import { sortRoutines } from './schedule';
import { describeSchedule } from './scheduleText';
import { describeVisitDates, describeVisitTimes, groupIdenticalVisits } from './visits';
import { formatCount, joinDetails } from '../utils/text';

const describeItem = (packet, sectionKey, item, formatter) => {
  const petName = getPetName(packet, item.petId);
  const getScheduleText = () => {
    const { timesText, recurrenceText } = describeSchedule(packet, sectionKey, item, formatter);
    return joinDetails([timesText, recurrenceText]);
  };

  switch (sectionKey) {
    case 'pets':
      return {
        title: item.name,
        details: [
          joinDetails([item.breed ?? SPECIES_LABELS[item.species], item.ageText, item.weightText]),
        ],
      };
    case 'routines':
      return {
        title: item.label,
        details: [joinDetails([petName ?? 'Household', getScheduleText()])],
      };
    case 'feedings':
      return {
        title: item.foodName,
        details: [joinDetails([petName, item.amount]), getScheduleText()],
      };
    case 'medications':
      return {
        title: item.name,
        details: [
          joinDetails([petName, item.dose, item.withFood && 'With food']),
          getScheduleText(),
        ],
      };
    case 'accessNotes':
      // A sensitive note's text stays out of title and details, which menus and labels show.
      return {
        title: item.sensitive ? 'Sensitive note' : 'Access note',
        details: item.sensitive ? [] : [item.text],
      };
    case 'contacts':
      return {
        title: item.name,
        details: [joinDetails([ROLE_LABELS[item.role], item.phone ?? item.altPhone])],
      };
    default:
      throw new Error(`Unsupported sectionKey ${sectionKey}`);
  }
};

export const buildItemEntry = (packet, sectionKey, item, formatter) => ({
  key: item.id,
  items: [item],
  target: { form: sectionKey, itemId: item.id },
  ...describeItem(packet, sectionKey, item, formatter),
});

const buildVisitEntry = (packet, { key, visits }, formatter) => {
  const [firstVisit] = visits;
  const isRepeating = visits.length > 1;
  return {
    key,
    items: visits,
    target: {
      form: 'visitWindows',
      itemId: firstVisit.id,
      scope: isRepeating ? 'identicalVisits' : 'oneDate',
    },
    title: describeVisitTimes(firstVisit, formatter),
    details: [
      joinDetails([
        isRepeating && formatCount(visits.length, 'visit'),
        describeVisitDates(packet, visits, formatter),
      ]),
      firstVisit.tasks,
    ],
  };
};

const sortItems = (packet, sectionKey) => {
  switch (sectionKey) {
    case 'routines':
      return sortRoutines(packet.routines);
    case 'medications':
      return sortMedications(packet.medications);
    default:
      return packet[sectionKey];
  }
};

export const listSectionEntries = (packet, sectionKey, formatter) => {
  if (sectionKey === 'visitWindows') {
    return groupIdenticalVisits(packet.visitWindows).map((group) =>
      buildVisitEntry(packet, group, formatter),
    );
  }
  return sortItems(packet, sectionKey).map((item) =>
    buildItemEntry(packet, sectionKey, item, formatter),
  );
};
