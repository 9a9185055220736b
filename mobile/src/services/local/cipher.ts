import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToUtf8, concatBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';

export const KEY_BYTES = 32;
export const NONCE_BYTES = 24;

/** Stored data is there but will not open. Unlike a failed read, trying again cannot help. */
export class DamagedData extends Error {}

/** The entry's name is authenticated too, so that one entry cannot pass for another. */
export function seal(key: Uint8Array, nonce: Uint8Array, name: string, value: unknown): string {
  const cipher = xchacha20poly1305(key, nonce, utf8ToBytes(name));
  return fromByteArray(concatBytes(nonce, cipher.encrypt(utf8ToBytes(JSON.stringify(value)))));
}

export function unseal<T>(key: Uint8Array, name: string, sealed: string): T {
  try {
    const bytes = toByteArray(sealed);
    const cipher = xchacha20poly1305(key, bytes.subarray(0, NONCE_BYTES), utf8ToBytes(name));
    return JSON.parse(bytesToUtf8(cipher.decrypt(bytes.subarray(NONCE_BYTES))));
  } catch {
    throw new DamagedData('A stored entry would not open');
  }
}
