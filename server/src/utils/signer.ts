import { createHmac, createSecretKey, timingSafeEqual, type KeyObject } from 'node:crypto';

/** Keyed hashes under the signing secret. `purpose` keeps one use's hashes useless for another. */
export class Signer {
  readonly key: KeyObject;

  constructor(secret: string) {
    this.key = createSecretKey(secret, 'utf8');
  }

  hash(purpose: string, value: string): string {
    return createHmac('sha256', this.key).update(`${purpose}\n${value}`).digest('base64url');
  }

  matches(purpose: string, value: string, hash: string): boolean {
    const expected = Buffer.from(this.hash(purpose, value));
    const given = Buffer.from(hash);
    return given.length === expected.length && timingSafeEqual(given, expected);
  }
}
