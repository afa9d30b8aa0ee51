import { sanitizeFileName } from '../utils/fileName';

const FALLBACK_BASE_NAME = 'Pet care';

const LETTER_REGION_CODES = 'AS BZ CA CL CO CR DO GT GU MP MX NI PA PH PR SV US VE VI'.split(' ');

export const getPaperSize = (regionCode) =>
  LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';

export const buildExportFileName = (packet, extension) =>
  `${sanitizeFileName(packet.title) || FALLBACK_BASE_NAME}.${extension}`;
