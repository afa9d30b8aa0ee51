import { screen } from '@testing-library/react-native';

import { launchApp, relaunchApp } from './support/app';
import { openPacket, openSample, pickFile, pressButtons } from './support/user';
import { readSampleBytes } from '../support/samples';
import { corruptIndex, truncateFiles } from '../support/storageFixture';

describe('with a corrupt index', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp({ samples: ['weekend'] });
    await corruptIndex(services.fileSystem);
    await relaunchApp(services);
  });

  test('the readable packets can be recovered', async () => {
    await pressButtons('Recover readable packets', 'Done');

    expect(screen.getByText('Weekend trip')).toBeOnTheScreen();
  });

  test('a backup can be restored', async () => {
    await pickFile(services, 'Restore a backup', readSampleBytes('two-pets'));
    await pressButtons('Replace all', 'Done');

    expect(screen.getByText('Spring in Lisbon')).toBeOnTheScreen();
  });
});

test('an unreadable packet shows as such', async () => {
  const services = await launchApp({ samples: ['weekend'] });
  await truncateFiles(services.fileSystem, /packets/);

  await openPacket('Weekend trip');

  expect(screen.getByText('Can’t read this packet')).toBeOnTheScreen();
});

test('a render error leads back to the unchanged list', async () => {
  const services = await openSample('weekend');
  services.HtmlView = () => {
    throw new Error('HtmlView failed to render');
  };
  // React logs the error that the boundary catches.
  console.error.mockImplementationOnce(() => {});

  await pressButtons('Preview', 'Back to my packets');
  console.error.mockClear();

  expect(screen.getByRole('button', { name: /^Weekend trip, Juniper/ })).toBeOnTheScreen();
});
