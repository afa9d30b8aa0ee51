import { screen } from '@testing-library/react-native';

import { readStoredPacket, setAppState } from './support/app';
import { fillFields, openSample, pressButtons } from './support/user';

const queryDoorCode = () => screen.queryByText(/4821/, { includeHiddenElements: true });

describe('a sensitive note', () => {
  test('is in no text or label while masked', async () => {
    await openSample('weekend');

    expect(queryDoorCode()).toBeNull();
    expect(screen.queryByLabelText(/4821/)).toBeNull();
  });

  test('shows when tapped', async () => {
    await openSample('weekend');

    await pressButtons('Show sensitive note');

    expect(queryDoorCode()).toBeOnTheScreen();
  });

  test('masks again when the app leaves the foreground', async () => {
    await openSample('weekend');
    await pressButtons('Show sensitive note');

    await setAppState('inactive');
    await setAppState('active');

    expect(queryDoorCode()).toBeNull();
  });

  test('masks again when the screen loses focus', async () => {
    await openSample('weekend');

    await pressButtons('Show sensitive note', 'Preview', 'Back');

    expect(queryDoorCode()).toBeNull();
  });
});

test('the call button opens the dialer', async () => {
  const services = await openSample('berlin');

  await pressButtons('Call J. Müller');

  expect(services.linking.openUrl).toHaveBeenCalledWith('tel:+493023125101');
});

test('a device without a dialer shows the number', async () => {
  const services = await openSample('weekend');
  services.linking.openUrl.mockRejectedValueOnce(new Error('No handler for scheme tel'));

  await pressButtons('Call Dana');

  expect(screen.getByRole('alert')).toHaveTextContent(/The number is \+1 202 555 0143/);
});

test('deleting a pet first counts its items', async () => {
  await openSample('two-pets');

  await pressButtons('Options for Biscuit', 'Delete');

  expect(screen.getByText(/1 routine, 1 feeding and 2 medications/)).toBeOnTheScreen();
});

test('deleting a pet leaves only the other pet’s medications', async () => {
  const services = await openSample('two-pets');

  await pressButtons('Options for Biscuit', 'Delete', 'Delete');

  expect((await readStoredPacket(services)).medications).toMatchObject([{ name: 'Insulin' }]);
});

test('an item deleted from its form is gone', async () => {
  const services = await openSample('weekend');

  await pressButtons(/^Carprofen/, 'Delete');

  expect((await readStoredPacket(services)).medications).toEqual([]);
});

test('Undo brings a deleted medication back unchanged', async () => {
  const services = await openSample('two-pets');
  const expectedMedications = (await readStoredPacket(services)).medications;

  await pressButtons(/^Insulin/, 'Delete', 'Undo');

  expect((await readStoredPacket(services)).medications).toEqual(expectedMedications);
});

test('a manual draft stays a draft through an edit', async () => {
  const services = await openSample('weekend');

  await pressButtons('Packet options', 'Mark as draft', /^Carprofen/, 'Save');

  expect((await readStoredPacket(services)).status).toBe('draft');
});

test('a manual draft can be marked ready', async () => {
  const services = await openSample('weekend');

  await pressButtons('Packet options', 'Mark as draft', /^Mark as ready/);

  expect((await readStoredPacket(services)).status).toBe('ready');
});

test('saving the visit that a warning suggests clears the warning', async () => {
  await openSample('two-pets');

  await pressButtons(/^1 thing to check/, 'Save');

  expect(screen.getByText('Visit Windows 20')).toBeOnTheScreen();
  expect(screen.queryByText(/to check/)).toBeNull();
});

test('an edit after an export is pointed out', async () => {
  const services = await openSample('weekend');
  await pressButtons('Export', 'PDF', 'Close');
  services.clock.setNow('2027-03-08T09:00:00');

  await pressButtons(/^Carprofen/);
  await fillFields({ Dose: '50 mg' });
  await pressButtons('Save');

  expect(screen.getByText('Edited since your last export')).toBeOnTheScreen();
});

test('deleting the open packet returns to the list', async () => {
  await openSample('weekend');

  await pressButtons('Packet options', 'Delete', 'Delete');

  expect(screen.getByText('Create your first handoff packet')).toBeOnTheScreen();
});
