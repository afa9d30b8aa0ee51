import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';

import { launchApp, relaunchApp } from './support/app';
import {
  doublePressButton,
  fillFields,
  getPreviewHtml,
  getSharedPdf,
  openPacket,
  openSample,
  pressButtons,
  pressSwitch,
  pressTab,
} from './support/user';

const SENSITIVE_SWITCH = 'Include sensitive access notes';

describe('the weekend packet', () => {
  let services;

  beforeEach(async () => {
    services = await openSample('weekend');
  });

  test('exports a text file that is named after it', async () => {
    await pressButtons('Export', 'Text file');

    const { fileName, bytes } = services.sharing.shareFile.mock.lastCall[0];
    expect(fileName).toBe('Weekend trip.txt');
    expect(strFromU8(bytes)).toContain('Call me if she eats <half of it.');
  });

  test('exports the same text as a message', async () => {
    await pressButtons('Export', 'Text file', 'Message');

    const expectedMessage = strFromU8(services.sharing.shareFile.mock.lastCall[0].bytes);
    expect(services.sharing.shareMessage).toHaveBeenCalledWith({ message: expectedMessage });
  });

  test('exports the HTML that Preview shows', async () => {
    await pressButtons('Preview');
    await pressSwitch(SENSITIVE_SWITCH);
    const expectedHtml = getPreviewHtml();

    await pressButtons('Export', 'PDF');

    expect(expectedHtml).toContain('Lockbox 4821');
    expect(getSharedPdf(services).html).toBe(expectedHtml);
  });

  test('resets the sensitive toggle each time Export opens', async () => {
    await pressButtons('Export');
    await pressSwitch(SENSITIVE_SWITCH);

    await pressButtons('Close', 'Export');

    expect(screen.getByRole('switch', { name: SENSITIVE_SWITCH })).not.toBeChecked();
  });

  test('sends its sensitive notes without the rest', async () => {
    await pressButtons('Export', 'Sensitive notes only');

    const { message } = services.sharing.shareMessage.mock.lastCall[0];
    expect(message).toContain('Lockbox 4821');
    expect(message).not.toContain('side door');
  });

  test('is shared once on a double tap', async () => {
    await pressButtons('Export');

    await doublePressButton('PDF');

    expect(services.sharing.sharePdf).toHaveBeenCalledTimes(1);
  });

  test('keeps its preview when the export fails', async () => {
    services.printing.createPdf.mockRejectedValueOnce(new Error('printToFileAsync failed'));

    await pressButtons('Preview', 'Export', 'PDF', 'Close');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t export/);
    expect(getPreviewHtml()).toContain('Carprofen');
  });

  test('prompts for the departure time in Preview', async () => {
    await pressButtons('Preview', /so no dose is given twice/);

    expect(screen.getByText('You leave at')).toBeOnTheScreen();
  });

  describe('with a door code in its notes', () => {
    beforeEach(async () => {
      await pressButtons('Add notes');
      await fillFields({ 'Anything else your sitter should know': 'The shed is 4821 too.' });
      await pressButtons('Save', 'Export', 'PDF');
    });

    test('is not shared until the owner answers', () => {
      expect(services.sharing.sharePdf).not.toHaveBeenCalled();
    });

    test('opens the notes on Fix it', async () => {
      await pressButtons('Fix it');

      expect(screen.getByDisplayValue('The shed is 4821 too.')).toBeOnTheScreen();
    });

    test('is shared on Export anyway', async () => {
      await pressButtons('Export anyway');

      expect(services.sharing.sharePdf).toHaveBeenCalledTimes(1);
    });
  });
});

test('the sensitive default from Settings applies after a relaunch', async () => {
  const services = await launchApp({ samples: ['weekend'] });
  await pressTab('Settings');
  await pressSwitch('Include sensitive access notes by default');

  await relaunchApp(services);
  await openPacket('Weekend trip');
  await pressButtons('Preview');

  expect(getPreviewHtml()).toContain('Lockbox 4821');
});

test('a launch clears earlier exports from the cache', async () => {
  const services = await launchApp();

  expect(services.cache.clearTemporaryFiles).toHaveBeenCalledTimes(1);
});
