import { fitPhotoSize, JPEG_QUALITY } from '../../src/services/photoFormat';

/** Opens the browser's file chooser. Resolves to a File, or to null if it is dismissed. */
const chooseFile = (inputProperties) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), inputProperties);
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files.item(0)));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

const readBlobBytes = async (blob) => new Uint8Array(await blob.arrayBuffer());

const convertToJpeg = async (imageFile) => {
  const bitmap = await createImageBitmap(imageFile);
  const { width, height } = fitPhotoSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(blob), bytes: await readBlobBytes(blob) };
};

export const createBrowserPhotoPicker = ({ isDenied }) => ({
  pickPhoto: async () => {
    if (isDenied) {
      return { status: 'denied' };
    }
    const file = await chooseFile({ accept: 'image/*' });
    return file ? { status: 'picked', photo: await convertToJpeg(file) } : { status: 'cancelled' };
  },

  // A browser keeps the page alive behind its file chooser, so no result is ever pending.
  recoverPendingPhoto: async () => null,
});

export const browserDocumentPicker = {
  pickFile: async () => {
    const file = await chooseFile();
    return file && { name: file.name, size: file.size, readBytes: () => readBlobBytes(file) };
  },
};
