import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { jwtVerify, type JWTVerifyOptions } from 'jose/jwt/verify';

export const APP_ID = 'org.example.companion';
export const PRODUCT_IDS = ['plus.monthly', 'plus.yearly'];

export interface MockRequest {
  /** The method, the host that is stood in for, and the path: `GET appleid.apple.com/auth/keys`. */
  line: string;
  bearer: string;
  form: Record<string, string>;
}
export type MockAnswer = [status: number, body?: object];

export interface MockPart {
  env: Record<string, string>;
  /** Contents by the setting that names the file. */
  files: Record<string, string | Buffer>;
  answer(request: MockRequest): Promise<MockAnswer | undefined>;
}

export function newKey(type: 'ec' | 'rsa'): {
  privateKey: KeyObject;
  publicKey: KeyObject;
  pem: string;
} {
  const pair =
    type === 'ec'
      ? generateKeyPairSync('ec', { namedCurve: 'P-256' })
      : generateKeyPairSync('rsa', { modulusLength: 2048 });
  return { ...pair, pem: pair.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString() };
}

/** A token's header and claims together, or undefined if it does not verify. */
export function opened(
  token = '',
  key: KeyObject,
  options: JWTVerifyOptions,
): Promise<Record<string, unknown> | undefined> {
  return jwtVerify(token, key, { requiredClaims: ['iat', 'exp'], ...options }).then(
    ({ protectedHeader, payload }) => ({ ...protectedHeader, ...payload }),
    () => undefined,
  );
}
