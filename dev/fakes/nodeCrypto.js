import { createHash, randomUUID } from 'node:crypto';

export const nodeCrypto = {
  createUuid: () => randomUUID(),
  computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
};
