import { createBlankPacket, openOverflowPacket, openSample, pressButtons } from './steps';

const previewLayout = (layoutLabel) => async (app) => {
  await openSample(app, 'berlin', { purchase: 'lifetime' });
  await app.pressButton('Preview');
  await app.pressRadio(layoutLabel);
};

export const exportScenes = {
  'preview-basic': async (app) => {
    await openSample(app, 'two-pets');
    await app.pressButton('Preview');
  },
  'preview-compact': previewLayout('Compact Card'),
  'preview-day-by-day': previewLayout('Day-by-Day'),
  'preview-overflowing': async (app) => {
    await openOverflowPacket(app);
    await app.pressButton('Preview');
  },
  'preview-empty': async (app) => {
    await createBlankPacket(app);
    await app.pressButton('Preview');
  },
  'preview-without-dates': async (app) => {
    await createBlankPacket(app, { purchase: 'lifetime' });
    await app.pressButton('Add access note');
    await app.fillFields({ 'How to get in': 'Use the side door.' });
    await app.saveForm();
    await app.pressButton('Preview');
    await app.pressRadio('Day-by-Day');
  },
  'export-formats': async (app) => {
    await openSample(app, 'two-pets');
    await app.pressButton('Export');
  },
  'export-leaked-code': async (app) => {
    await openSample(app, 'two-pets');
    await app.pressButton('Edit notes');
    await app.fillFields({ 'Anything else your sitter should know': 'The shed is 5528 too.' });
    await app.saveForm();
    await pressButtons(app, 'Export', 'PDF');
  },
};
