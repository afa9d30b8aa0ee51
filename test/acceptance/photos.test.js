import { screen } from '@testing-library/react-native';

import { readStoredPacket, relaunchApp } from './support/app';
import { fillFields, openBuiltPacket, pressButtons, pressRadio } from './support/user';
import { buildPacket } from '../support/builders';

const PHOTO = { uri: 'file:///cache/photo.jpg', bytes: Uint8Array.of(0xff, 0xd8, 0xff, 0xd9) };

let services;

const listPhotoPaths = () =>
  services.fileSystem.listFilePaths().filter((path) => path.endsWith('.jpg'));

beforeEach(async () => {
  services = await openBuiltPacket(buildPacket());
  await pressButtons('Add pet');
  await fillFields({ Name: 'Miso' });
  await pressRadio('Cat');
});

test('a picked photo is stored with its pet', async () => {
  services.photoPicker.pickPhoto.mockResolvedValueOnce({ status: 'picked', photo: PHOTO });

  await pressButtons('Choose photo', 'Save');

  const [{ photoPath }] = (await readStoredPacket(services)).pets;
  expect(listPhotoPaths()).toEqual([expect.stringContaining(photoPath)]);
});

test('the photo of a discarded form is not stored', async () => {
  services.photoPicker.pickPhoto.mockResolvedValueOnce({ status: 'picked', photo: PHOTO });

  await pressButtons('Choose photo', 'Close', 'Discard');

  expect(listPhotoPaths()).toEqual([]);
});

test('a denied permission links to the system settings', async () => {
  services.photoPicker.pickPhoto.mockResolvedValueOnce({ status: 'denied' });

  await pressButtons('Take photo', /isn’t allowed to use your camera/);

  expect(services.linking.openSettings).toHaveBeenCalledTimes(1);
});

test('the pet saves after a denied permission', async () => {
  services.photoPicker.pickPhoto.mockResolvedValueOnce({ status: 'denied' });

  await pressButtons('Take photo', 'Save');

  expect((await readStoredPacket(services)).pets).toMatchObject([{ name: 'Miso' }]);
});

describe('after the app was killed behind the camera', () => {
  beforeEach(async () => {
    services.photoPicker.pickPhoto.mockReturnValueOnce(new Promise(() => {}));
    await pressButtons('Take photo');
    services.photoPicker.recoverPendingPhoto.mockResolvedValueOnce(PHOTO);
    await relaunchApp(services);
  });

  test('the form saves its typed values and the photo', async () => {
    await pressButtons('Save');

    expect((await readStoredPacket(services)).pets).toMatchObject([
      { name: 'Miso', species: 'cat', photoPath: expect.stringMatching(/\.jpg$/) },
    ]);
  });

  test('the next launch opens the list', async () => {
    await relaunchApp(services);

    expect(screen.getByText('1 / 3 active')).toBeOnTheScreen();
  });
});
