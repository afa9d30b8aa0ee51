import { screen } from '@testing-library/react-native';

import { launchApp, readStoredPackets, relaunchApp } from './support/app';
import {
  getPreviewHtml,
  getSharedPdf,
  longPressButton,
  openPacket,
  pressButtons,
  pressCheckbox,
  pressRadio,
} from './support/user';
import { buildPacket } from '../support/builders';

describe('check 10: reopened offline after buying lifetime', () => {
  beforeEach(async () => {
    const services = await launchApp({ samples: ['weekend', 'two-pets', 'reptiles'] });
    await pressButtons('New packet');
    await pressRadio(/^Lifetime/);
    await pressButtons('Buy');
    services.network.isConnected.mockResolvedValue(false);
    services.billing.setMode('offline');
    await relaunchApp(services);
  });

  test('the paid limit applies', () => {
    expect(screen.getByText('3 / 100 active')).toBeOnTheScreen();
  });

  test('a template can be saved and chosen', async () => {
    await openPacket('Weekend trip');

    await pressButtons('Packet options', 'Save as template', 'Save', 'Back', 'New packet');

    expect(screen.getByRole('radio', { name: 'Weekend trip' })).toBeOnTheScreen();
  });

  test('the species filter works', async () => {
    await pressButtons('Filters');
    await pressCheckbox('Reptile');
    await pressButtons('Done');

    expect(screen.getByText('1 packet')).toBeOnTheScreen();
    expect(screen.getByText('Summer road trip')).toBeOnTheScreen();
  });

  test('the Day-by-Day layout can be previewed', async () => {
    await openPacket('Spring in Lisbon');
    await pressButtons('Preview');

    await pressRadio('Day-by-Day');

    expect(getPreviewHtml()).toContain('Day 3 of 10');
  });
});

describe('check 11: five active packets after the subscription expired', () => {
  const titles = ['Oslo', 'Kyoto', 'Lima', 'Accra', 'Perth'];
  let services;

  beforeEach(async () => {
    const packets = titles.map((title) => buildPacket({ id: title, title }));
    services = await launchApp({ packets, purchase: 'monthly' });
    services.billing.setMode('expired');
    await relaunchApp(services);
  });

  test('each one opens and exports in the Basic layout', async () => {
    for (const title of titles) {
      await openPacket(title);
      await pressButtons('Export', 'PDF', 'Close', 'Back');

      expect(getSharedPdf(services).html).toContain(title);
      expect(getSharedPdf(services).html).toContain('Petbrief · Basic');
    }
  });

  test('a new packet opens the Upgrade sheet', async () => {
    await pressButtons('New packet');

    expect(screen.getByText(/would make 6 active packets/)).toBeOnTheScreen();
  });
});

test('check 12: duplicating two packets adds two copies without dates', async () => {
  const services = await launchApp({ samples: ['weekend', 'two-pets'], purchase: 'lifetime' });

  await longPressButton(/^Weekend trip,/);
  await pressCheckbox(/^Spring in Lisbon,/);
  await pressButtons('Duplicate');

  expect(
    screen.getByLabelText('Weekend trip (copy), Juniper, Ready, No dates yet'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Spring in Lisbon (copy), Biscuit, Miso, Ready, No dates yet'),
  ).toBeOnTheScreen();
  expect(await readStoredPackets(services)).toHaveLength(4);
});
