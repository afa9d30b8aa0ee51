// Enters a packet through the forms, as a new user would.
import { expect } from '@playwright/test';

import {
  enterRecurrence,
  fillPresentFields,
  formatDay,
  pickDate,
  pickTime,
  pickTimes,
  pressDay,
} from './formSteps';
import { getPetName } from '../../../src/domain/items';
import { ROLE_LABELS, SPECIES_LABELS } from '../../../src/domain/labels';
import { listTripDates } from '../../../src/domain/trip';
import { describeVisitTimes, groupIdenticalVisits } from '../../../src/domain/visits';
import { readSamplePacket, readSamplePhotos } from '../../support/samples';
import { usFormatter } from '../../support/summaryFixtures';

const createPacket = async (app, packet) => {
  await app.pressButton('New packet');
  await app.fillFields({ Title: packet.title });
  await app.pressPicker('Trip dates');
  await pressDay(app, packet.startDate);
  await pressDay(app, packet.endDate);
  await app.pressButton('Done');
  await app.pressButton('Create packet');

  await app.pressButton('Edit trip details');
  await pickTime(app, 'You leave at', packet.departureTime);
  await pickTime(app, 'You’re back at', packet.returnTime);
  await fillPresentFields(app, { 'Home address': packet.homeAddress, Tags: packet.tags[0] });
  await app.saveForm();
};

const addPet = async (app, pet, photos) => {
  await app.pressButton('Add pet');
  if (pet.photoPath) {
    await app.chooseFile('Choose photo', Buffer.from(photos[pet.photoPath], 'base64'), 'pet.jpg');
    await expect(app.getControl('button', 'Remove photo')).toBeVisible();
  }
  await app.pressRadio(SPECIES_LABELS[pet.species]);
  await app.pressButton('More details');
  await fillPresentFields(app, {
    Name: pet.name,
    Breed: pet.breed,
    Age: pet.ageText,
    Weight: pet.weightText,
    Temperament: pet.temperament,
    'Health notes': pet.healthNotes,
    'Microchip number': pet.microchipId,
  });
  await app.saveForm();
};

const startCareItem = async (app, buttonName, packet, item) => {
  await app.pressButton(buttonName);
  await app.pressRadio(getPetName(packet, item.petId) ?? 'Whole household');
  await enterRecurrence(app, item.recurrence);
};

const addRoutine = async (app, packet, routine) => {
  await startCareItem(app, 'Add routine', packet, routine);
  await app.fillFields({ Routine: routine.label, Instructions: routine.instructions });
  await pickTime(app, 'Time of day', routine.time);
  await app.saveForm();
};

const addFeeding = async (app, packet, feeding) => {
  await startCareItem(app, 'Add feeding', packet, feeding);
  await fillPresentFields(app, {
    Food: feeding.foodName,
    Amount: feeding.amount,
    Notes: feeding.notes,
  });
  await pickTimes(app, feeding.times);
  await app.saveForm();
};

const addMedication = async (app, packet, medication) => {
  await startCareItem(app, 'Add medication', packet, medication);
  await app.pressButton('More details');
  await fillPresentFields(app, {
    Medication: medication.name,
    Dose: medication.dose,
    'How to give it': medication.instructions,
    'Where it’s kept': medication.storage,
    'Prescribed by': medication.prescriberRef,
  });
  await pickTimes(app, medication.times);
  await pickDate(app, 'First day', medication.startDate);
  await pickDate(app, 'Last day', medication.endDate);
  if (medication.withFood) {
    await app.pressSwitch('Give with food');
  }
  await app.saveForm();
};

const addAccessNote = async (app, packet, note) => {
  await app.pressButton('Add access note');
  await app.fillFields({ 'How to get in': note.text });
  if (!note.sensitive) {
    await app.pressSwitch('Sensitive');
  }
  await app.saveForm();
};

/** Repeats the visit over the trip, then deletes the days that the group lacks. */
const addVisitGroup = async (app, packet, { visits }) => {
  const [visit] = visits;
  await app.pressButton('Add visit');
  await app.pressRadio('Repeat every day of the trip');
  await pickTime(app, 'Start time', visit.start);
  await pickTime(app, 'End time', visit.end);
  await fillPresentFields(app, { Tasks: visit.tasks });
  if (visit.endsNextDay) {
    await app.pressSwitch('Overnight');
  }
  await app.saveForm();

  const dates = visits.map(({ date }) => date);
  const skippedDates = listTripDates(packet).filter(
    (date) => date < dates.at(-1) && !dates.includes(date),
  );
  for (const date of skippedDates) {
    await app.pressButton(`Options for ${describeVisitTimes(visit, usFormatter)}`);
    await app.pressButton('Edit or delete one day');
    await app.pressButton(`Delete ${formatDay(date)}`);
    await app.pressButton('Close');
  }
};

const addContact = async (app, packet, contact) => {
  await app.pressButton('Add contact');
  await app.pressRadio(ROLE_LABELS[contact.role]);
  await app.pressButton('More details');
  await fillPresentFields(app, {
    Name: contact.name,
    Phone: contact.phone,
    'Other phone': contact.altPhone,
    Notes: contact.notes,
    Address: contact.address,
  });
  await app.saveForm();
};

const addNotes = async (app, notes) => {
  await app.pressButton('Add notes');
  await app.fillFields({ 'Anything else your sitter should know': notes });
  await app.saveForm();
};

const addVetAuthorization = async (app, { ownerName, sitterName, spendingLimit }) => {
  await app.pressButton(/^Permission to treat/);
  await app.fillFields({
    'Your name': ownerName,
    'Sitter’s name': sitterName,
    'Spending limit': spendingLimit,
  });
  await app.saveForm();
};

export const enterHousehold = async (app, sampleName) => {
  const packet = readSamplePacket(sampleName);
  const addEach = async (items, addItem) => {
    for (const item of items) {
      await addItem(app, packet, item);
    }
  };

  await createPacket(app, packet);
  for (const pet of packet.pets) {
    await addPet(app, pet, readSamplePhotos(sampleName));
  }
  await addEach(packet.routines, addRoutine);
  await addEach(packet.feedings, addFeeding);
  await addEach(packet.medications, addMedication);
  await addEach(packet.accessNotes, addAccessNote);
  await addEach(groupIdenticalVisits(packet.visitWindows), addVisitGroup);
  await addEach(packet.contacts, addContact);
  if (packet.notes) {
    await addNotes(app, packet.notes);
  }
  if (packet.vetAuthorization) {
    await addVetAuthorization(app, packet.vetAuthorization);
  }
};
