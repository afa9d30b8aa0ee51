import { MAX_PHOTO_SIDE_PIXELS } from '../config/limits';

export const JPEG_QUALITY = 0.8;

/** Scales a size down so that its longest side fits MAX_PHOTO_SIDE_PIXELS. Never scales up. */
export const fitPhotoSize = ({ width, height }) => {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / Math.max(width, height));
  const scaleSide = (pixelCount) => Math.max(1, Math.round(pixelCount * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
};
