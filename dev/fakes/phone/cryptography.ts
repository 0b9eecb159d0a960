import type { Cryptography } from '@daily-routine/client/dependencies';

/** Gives the same results as the phone's native implementation, using the Web Crypto API. */
export const webCryptography: Cryptography = {
  createUuid: () => crypto.randomUUID(),
  async deriveKey(password, salt, iterationCount) {
    const encoder = new TextEncoder();
    const key = await crypto.subtle.importKey('raw', encoder.encode(password), 'PBKDF2', false, [
      'deriveBits',
    ]);
    const algorithm = {
      name: 'PBKDF2',
      hash: 'SHA-256',
      salt: encoder.encode(salt),
      iterations: iterationCount,
    };
    const bytes = new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, 256));
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
