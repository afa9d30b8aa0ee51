import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

const formatHex = (buffer) =>
  Array.from(new Uint8Array(buffer), (byte) => byte.toString(16).padStart(2, '0')).join('');

export const crypto = {
  createUuid: () => randomUUID(),
  computeSha256: async (bytes) => formatHex(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
};
