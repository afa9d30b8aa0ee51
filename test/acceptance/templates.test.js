import { screen } from '@testing-library/react-native';

import { readStoredPackets, relaunchApp } from './support/app';
import { fillFields, openSample, pickTripDates, pressButtons, pressTab } from './support/user';

let services;

beforeEach(async () => {
  services = await openSample('two-pets', { purchase: 'monthly' });
  await pressButtons('Packet options', 'Save as template');
  await fillFields({ 'Template name': 'Home' });
  await pressButtons('Save', 'Back');
  await pressTab('Settings');
  await pressButtons('Templates');
});

test('a packet from a template has its pets and no visits', async () => {
  await pressButtons('New packet from template Home');
  await fillFields({ Title: 'Oslo' });
  await pressButtons('Create packet');

  expect((await readStoredPackets(services))[1]).toMatchObject({
    title: 'Oslo',
    pets: [{ name: 'Biscuit' }, { name: 'Miso' }],
    visitWindows: [],
  });
});

test('a dated packet from a template opens on the schedule review', async () => {
  await pressButtons('New packet from template Home');
  await fillFields({ Title: 'Oslo' });
  await pickTripDates('Fri, Mar 26, 2027', 'Sun, Mar 28, 2027');
  await pressButtons('Create packet');

  expect(screen.getByText('Check the schedules')).toBeOnTheScreen();
});

test('a template can be renamed', async () => {
  await pressButtons('Options for Home', 'Rename');
  await fillFields({ 'Template name': 'Cottage' });
  await pressButtons('Save');

  expect(screen.getByText('Cottage')).toBeOnTheScreen();
});

test('deleting the last template shows the empty state', async () => {
  await pressButtons('Options for Home', 'Delete', 'Delete');

  expect(screen.getByText('Save any packet as a template')).toBeOnTheScreen();
});

test('a template that a lapse hid returns with a new purchase', async () => {
  services.billing.setMode('expired');
  await relaunchApp(services);
  await pressButtons('New packet');
  expect(screen.queryByText('Home')).toBeNull();

  services.billing.setMode('succeed');
  await pressButtons('A template, Pro', 'Buy', 'Continue');

  expect(screen.getByRole('radio', { name: 'Home' })).toBeOnTheScreen();
});
