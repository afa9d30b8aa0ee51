export class StorageFullError extends Error {
  name = 'StorageFullError';
}

export class UnreadableRecordError extends Error {
  name = 'UnreadableRecordError';
}
