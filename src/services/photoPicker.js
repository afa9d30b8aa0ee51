import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { fitPhotoSize, JPEG_QUALITY } from './photoFormat';

const PICKER_OPTIONS = { mediaTypes: ['images'] };

/** Always re-encodes: the picker may return HEIC, and a new JPEG carries no GPS position. */
const convertToJpeg = async (sourceUri) => {
  const context = ImageManipulator.manipulate(sourceUri);
  // The decoded image has its true, upright size. The picker's own figures can be 0.
  const sourceImage = await context.renderAsync();
  const resizedImage = await context.resize(fitPhotoSize(sourceImage)).renderAsync();
  const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [context, sourceImage, resizedImage].forEach((nativeObject) => nativeObject.release());

  // A data URI stays valid after the cache is cleared.
  const file = new File(uri);
  return { uri: `data:image/jpeg;base64,${await file.base64()}`, bytes: await file.bytes() };
};

const convertPickerResult = async ({ canceled, assets }) =>
  canceled
    ? { status: 'cancelled' }
    : { status: 'picked', photo: await convertToJpeg(assets[0].uri) };

const pickFromCamera = async () => {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) {
    return { status: 'denied' };
  }
  try {
    return await convertPickerResult(await launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    // Android 7 to 9 also ask for the storage permission as the camera opens.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') {
      return { status: 'denied' };
    }
    throw error;
  }
};

/** The system photo picker needs no permission. */
const pickFromLibrary = async () =>
  convertPickerResult(await launchImageLibraryAsync(PICKER_OPTIONS));

export const photoPicker = {
  pickPhoto: (source) => (source === 'camera' ? pickFromCamera() : pickFromLibrary()),

  /** Resolves to the photo taken while Android had killed the app, or to null. */
  recoverPendingPhoto: async () => {
    const result = await getPendingResultAsync();
    return result?.assets ? convertToJpeg(result.assets[0].uri) : null;
  },
};
