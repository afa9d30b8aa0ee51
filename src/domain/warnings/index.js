import { listContactWarnings } from './contactWarnings';
import { listCoverageWarnings } from './coverageWarnings';
import {
  listDoubleDoseWarnings,
  listInactiveMedicationWarnings,
  listStepGapWarnings,
} from './medicationWarnings';
import { listSensitiveDigitWarnings } from './sensitiveDigitWarnings';
import { listVisitWarnings } from './visitWarnings';
import { groupByKey } from '../../utils/collections';
import { expandTasks } from '../schedule';

/**
 * Lists { key, type, message, target }, most serious first. target names the form that fixes the
 * warning: { form, itemId } edits an item, and { form, initialValues } adds one.
 */
export const listPacketWarnings = (packet, formatter) => {
  const tasks = expandTasks(packet);
  const tasksByItem = groupByKey(tasks, ({ item }) => item);
  return [
    ...listSensitiveDigitWarnings(packet),
    ...listDoubleDoseWarnings(packet, tasksByItem, formatter),
    ...listStepGapWarnings(packet, formatter),
    ...listCoverageWarnings(packet, tasks, formatter),
    ...listInactiveMedicationWarnings(packet, tasksByItem),
    ...listVisitWarnings(packet, formatter),
    ...listContactWarnings(packet),
  ];
};
