import { Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { photoPicker } from './photoPicker';
import { createMockFile } from '../../test/support/expoFileSystem';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const HEIC_RESULT = {
  canceled: false,
  assets: [{ uri: 'file:///photo.heic', width: 0, height: 0 }],
};
const JPEG_PHOTO = { uri: 'data:image/jpeg;base64,/9j/', bytes: Uint8Array.of(255, 216, 255) };

const jpegFile = createMockFile(Paths.cache, 'ImageManipulator/1f3a.jpg', JPEG_PHOTO.bytes);
const image = {
  width: 3024,
  height: 4032,
  saveAsync: jest.fn(async () => jpegFile),
  release: jest.fn(),
};
const context = {
  resize: jest.fn().mockReturnThis(),
  renderAsync: async () => image,
  release: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
  ImageManipulator.manipulate.mockReturnValue(context);
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue(HEIC_RESULT);
  launchImageLibraryAsync.mockResolvedValue(HEIC_RESULT);
});

describe('pickPhoto', () => {
  test.each(['library', 'camera'])('resolves to the converted photo of the %s', async (source) => {
    expect(await photoPicker.pickPhoto(source)).toEqual({ status: 'picked', photo: JPEG_PHOTO });
  });

  test('re-encodes a HEIC photo as JPEG', async () => {
    await photoPicker.pickPhoto('library');

    expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///photo.heic');
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  test('resizes by the size of the decoded image', async () => {
    await photoPicker.pickPhoto('library');

    expect(context.resize).toHaveBeenCalledWith({ width: 480, height: 640 });
  });

  test('requests no camera permission for the library', async () => {
    await photoPicker.pickPhoto('library');

    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('reports a dismissed picker as cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.pickPhoto('library')).toEqual({ status: 'cancelled' });
  });

  test('reports a refused camera permission as denied', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
  });

  test('reports the refused storage permission of Android 7 to 9 as denied', async () => {
    launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

    expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
  });

  test('rejects when the camera fails', async () => {
    launchCameraAsync.mockRejectedValue(new Error('No camera'));

    await expect(photoPicker.pickPhoto('camera')).rejects.toThrow('No camera');
  });
});

describe('recoverPendingPhoto', () => {
  test('converts a pending camera result', async () => {
    getPendingResultAsync.mockResolvedValue(HEIC_RESULT);

    expect(await photoPicker.recoverPendingPhoto()).toEqual(JPEG_PHOTO);
  });

  test.each([
    ['no result', null],
    ['a cancelled result', { canceled: true, assets: null }],
    ['an error result', { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed' }],
  ])('resolves to null for %s', async (description, pendingResult) => {
    getPendingResultAsync.mockResolvedValue(pendingResult);

    expect(await photoPicker.recoverPendingPhoto()).toBeNull();
  });
});
