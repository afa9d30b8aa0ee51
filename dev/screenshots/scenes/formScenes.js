import { createBlankPacket, openOverflowPacket, openSample, pressButtons } from './steps';

const pressInSample =
  (sample, ...names) =>
  async (app) => {
    await openSample(app, sample);
    await pressButtons(app, ...names);
  };

const redateBerlin = async (app) => {
  await openSample(app, 'berlin', { now: '2027-12-01T09:00' });
  await app.pressButton(/^Use again with new dates/);
  await app.pressPicker('Trip dates');
  await app.pressCheckbox('Fri, Dec 17, 2027');
  await app.pressCheckbox('Wed, Dec 22, 2027');
  await app.pressButton('Done');
};

export const formScenes = {
  'form-pet-empty': pressInSample('weekend', 'Add pet'),
  'form-pet-filled': pressInSample('two-pets', /^Biscuit/),
  'form-pet-denied': async (app) => {
    await createBlankPacket(app, { photos: 'denied' });
    await pressButtons(app, 'Add pet', 'Take photo');
  },
  'form-routine': pressInSample('reptiles', /^Water change/),
  'form-feeding': pressInSample('reptiles', /^Thawed rat/),
  'form-medication': pressInSample('two-pets', /^Insulin/),
  'form-medication-errors': async (app) => {
    await createBlankPacket(app);
    await app.pressButton('Add medication');
    await app.fillFields({ Dose: '.5 ml' });
    await app.pressButton('Save');
  },
  'form-medication-overflowing': async (app) => {
    await openOverflowPacket(app);
    await app.pressButton('Add medication');
  },
  'form-medication-step': pressInSample('two-pets', /^Carprofen/, 'Add next dose step'),
  'form-delete-step': pressInSample('berlin', /7,5 mg/, 'Delete'),
  'form-time-picker': pressInSample('two-pets', /^Insulin/, 'Add time'),
  'form-access-note': pressInSample('weekend', 'Add access note'),
  'form-visit-suggested': pressInSample('two-pets', /^1 thing to check/),
  'form-visit-repeating': pressInSample('two-pets', /^6:45 – 7:45 AM/),
  'form-visit-overlap': async (app) => {
    await pressInSample('two-pets', 'Add visit')(app);
    await app.pressRadio('Repeat every day of the trip');
    await pressButtons(app, 'Use 7:00 AM for Start time', 'Use 7:15 AM for End time');
  },
  'form-contact': pressInSample('weekend', /^Riverside Vet Clinic/),
  'form-notes-storage-full': async (app) => {
    await openSample(app, 'two-pets', { disk: 'full' });
    await pressButtons(app, 'Edit notes', 'Save');
    await app.waitForText('your storage is full');
  },
  'form-trip': pressInSample('weekend', 'Edit trip details'),
  'form-permission': pressInSample('berlin', /^Permission to treat/),
  'form-discard': pressInSample('two-pets', /^Insulin/, 'Remove 7:00 PM', /^(Close|Cancel)$/),
  'form-reuse': redateBerlin,
  'form-schedule-review': async (app) => {
    await redateBerlin(app);
    await app.pressRadio('Leave it out');
    await app.pressButton('Save');
    await app.waitForText('These are right');
  },
};
