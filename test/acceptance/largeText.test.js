import { screen } from '@testing-library/react-native';

import { openSample, pressButtons } from './support/user';

beforeEach(() => openSample('weekend', { windowSize: { width: 320, height: 568, fontScale: 2 } }));

test('Packet Detail gives the room of its section tabs to the content', () => {
  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('Preview leaves the prompt for the departure time to the Export sheet', async () => {
  await pressButtons('Preview');
  expect(screen.queryByText(/no dose is given twice/)).toBeNull();

  await pressButtons('Export');

  expect(screen.getByText(/no dose is given twice/)).toBeOnTheScreen();
});
