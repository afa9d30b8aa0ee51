export const MAX_ACTIVE_PACKETS = { free: 3, pro: 100 };

export const MAX_TITLE_LENGTH = 80;
export const MAX_NAME_LENGTH = 60;
export const MAX_SINGLE_LINE_LENGTH = 500;
export const MAX_MULTILINE_LENGTH = 10_000;

export const MAX_TRIP_DAYS = 366;
export const MAX_TIMES_PER_ITEM = 24;
export const MAX_TAGS_PER_PACKET = 50;

export const MAX_BACKUP_BYTES = 100_000_000;
export const MAX_BACKUP_ENTRIES = 10_000;

export const MAX_PHOTO_SIDE_PIXELS = 640;
