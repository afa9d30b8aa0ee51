import { screen } from '@testing-library/react-native';

import { advanceTime, launchApp, readStoredPackets, setAppState, settleApp } from './support/app';
import {
  getPreviewHtml,
  openSample,
  pressButtons,
  pressCheckbox,
  pressRadio,
  pressTab,
} from './support/user';
import { buildPacket } from '../support/builders';

const UNAVAILABLE_TEXT = 'Store unavailable, try later';

const buildPackets = (packetCount) =>
  Array.from({ length: packetCount }, (_, index) => buildPacket({ id: `packet-${index}` }));

const openUpgradeSheet = async (billingMode) => {
  const services = await launchApp({ packets: buildPackets(3) });
  services.billing.setMode(billingMode);
  await pressButtons('New packet');
  return services;
};

const expireSubscription = async (services) => {
  await setAppState('background');
  services.billing.setMode('expired');
  await setAppState('active');
};

test('the sheet lists three products at the store’s prices', async () => {
  await openUpgradeSheet('succeed');

  expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Monthly, $1.99, Renews every month',
    'Yearly, $9.99, Renews every year',
    'Lifetime, $24.99, Pay once',
  ]);
});

test('the blocked action continues after a purchase', async () => {
  await openUpgradeSheet('succeed');

  await pressButtons('Buy', 'Continue');

  expect(screen.getByRole('button', { name: 'Create packet' })).toBeOnTheScreen();
});

test('a cancelled purchase changes nothing', async () => {
  await openUpgradeSheet('cancel');

  await pressButtons('Buy', 'Close');

  expect(screen.getByText('3 / 3 active')).toBeOnTheScreen();
});

test('an unreachable store is reported', async () => {
  await openUpgradeSheet('offline');

  expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
});

test('a store that is slower than 10 s is reported', async () => {
  await openUpgradeSheet('delay');
  expect(screen.getByText('Loading prices')).toBeOnTheScreen();

  await advanceTime(10_000);

  expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
});

test('a pending payment unlocks when the store confirms it', async () => {
  const services = await openUpgradeSheet('pending');
  await pressButtons('Buy');
  expect(screen.getByText('Your payment is pending')).toBeOnTheScreen();

  services.billing.setMode('succeed');
  await settleApp();

  expect(screen.getByText('Welcome to Petbrief Pro')).toBeOnTheScreen();
});

test('restoring without a purchase says so', async () => {
  await openUpgradeSheet('succeed');

  await pressButtons('Restore purchases');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('a subscriber is offered only Lifetime', async () => {
  await launchApp({ purchase: 'monthly' });
  await pressTab('Settings');

  await pressButtons('Manage plan');

  expect(screen.getByRole('radio')).toHaveAccessibleName(/^Lifetime/);
});

test('a duplication beyond the paid limit is refused whole, and nothing is sold', async () => {
  const services = await launchApp({ packets: buildPackets(51), purchase: 'lifetime' });

  await pressButtons('Select', 'Select all', 'Duplicate');

  expect(screen.getByText('Archive a packet first')).toBeOnTheScreen();
  expect(await readStoredPackets(services)).toHaveLength(51);
});

test('a lapse clears the paid filters', async () => {
  const services = await launchApp({ samples: ['weekend', 'reptiles'], purchase: 'monthly' });
  await pressButtons('Filters');
  await pressCheckbox('Reptile');
  await pressButtons('Done');

  await expireSubscription(services);

  expect(screen.getByText('2 packets')).toBeOnTheScreen();
});

test('a lapse returns the layout to Basic', async () => {
  const services = await openSample('weekend', { purchase: 'monthly' });
  await pressButtons('Preview');
  await pressRadio('Compact Card');

  await expireSubscription(services);

  expect(getPreviewHtml()).toContain('Petbrief · Basic');
});
