import { crypto } from './crypto';

jest.mock('expo-crypto', () => {
  const { randomUUID, subtle } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: jest.requireActual('expo-crypto').CryptoDigestAlgorithm,
    digest: (algorithm, bytes) => subtle.digest(algorithm, bytes),
    randomUUID,
  };
});

test('formats a SHA-256 digest as zero-padded hex', async () => {
  expect(await crypto.computeSha256(Uint8Array.of(97, 98, 99))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('creates a UUID synchronously', () => {
  expect(crypto.createUuid()).toMatch(/^[0-9a-f-]{36}$/);
});
