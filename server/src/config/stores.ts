import { createPrivateKey, X509Certificate, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { StartupError } from '../utils/startupError';
import type { Settings } from './settings';

export interface AppleSignInConfig {
  bundleId: string;
  teamId: string;
  keyId: string;
  key: KeyObject;
}

export interface AppStoreConfig {
  bundleId: string;
  appId: number;
  productIds: string[];
  issuerId: string;
  keyId: string;
  key: KeyObject;
  root: Buffer;
}

export interface PlayConfig {
  packageName: string;
  productIds: string[];
  clientEmail: string;
  key: KeyObject;
}

/** Each part is undefined until the operator sets it up, and nothing is contacted for it until then. */
export interface StoresConfig {
  appleSignIn?: AppleSignInConfig;
  googleSignIn?: { webClientId: string; iosClientId: string | null };
  appStore?: AppStoreConfig;
  play?: PlayConfig;
  /** The address of one of Apple's or Google's hosts, or of its stand-in. */
  urlOf(host: string): string;
}

const APPLE_KEY = 'the .p8 key that Apple issued';

export function readStoresConfig(settings: Settings, root: string): StoresConfig {
  function fromFile<T>(name: string, holding: string, parse: (content: Buffer) => T): T {
    try {
      return parse(readFileSync(path.resolve(root, settings.text(name) ?? '')));
    } catch {
      throw new StartupError(`${name} must be a readable file that holds ${holding}.`);
    }
  }

  function bundleId(): string {
    const id = settings.text('APPLE_BUNDLE_ID');
    if (!id) throw new StartupError('Apple’s other settings also need APPLE_BUNDLE_ID.');
    return id;
  }

  const apple = settings.group('APPLE_TEAM_ID', 'APPLE_SIGN_IN_KEY_ID', 'APPLE_SIGN_IN_KEY_FILE');
  const iosClientId = settings.text('GOOGLE_IOS_CLIENT_ID') ?? null;
  const google = iosClientId
    ? settings.group('GOOGLE_IOS_CLIENT_ID', 'GOOGLE_WEB_CLIENT_ID')
    : settings.group('GOOGLE_WEB_CLIENT_ID');
  const appStore = settings.group(
    'APP_STORE_PRODUCT_IDS',
    'APP_STORE_APP_ID',
    'APP_STORE_ISSUER_ID',
    'APP_STORE_KEY_ID',
    'APP_STORE_KEY_FILE',
    'APP_STORE_ROOT_FILE',
  );
  const play = settings.group('PLAY_PRODUCT_IDS', 'PLAY_PACKAGE', 'PLAY_SERVICE_ACCOUNT_FILE');
  const testUrl = settings.url('STORES_TEST_URL', ['http', 'https'])?.replace(/\/+$/, '');

  return {
    appleSignIn: apple && {
      bundleId: bundleId(),
      teamId: apple.APPLE_TEAM_ID,
      keyId: apple.APPLE_SIGN_IN_KEY_ID,
      key: fromFile('APPLE_SIGN_IN_KEY_FILE', APPLE_KEY, (pem) => privateKey(pem, 'ec')),
    },
    googleSignIn: google && { webClientId: google.GOOGLE_WEB_CLIENT_ID, iosClientId },
    appStore: appStore && {
      bundleId: bundleId(),
      appId: settings.integer('APP_STORE_APP_ID', 0, 1, Number.MAX_SAFE_INTEGER),
      productIds: settings.list('APP_STORE_PRODUCT_IDS'),
      issuerId: appStore.APP_STORE_ISSUER_ID,
      keyId: appStore.APP_STORE_KEY_ID,
      key: fromFile('APP_STORE_KEY_FILE', APPLE_KEY, (pem) => privateKey(pem, 'ec')),
      root: fromFile(
        'APP_STORE_ROOT_FILE',
        'Apple’s root certificate',
        (content) => new X509Certificate(content).raw,
      ),
    },
    play: play && {
      packageName: play.PLAY_PACKAGE,
      productIds: settings.list('PLAY_PRODUCT_IDS'),
      ...fromFile('PLAY_SERVICE_ACCOUNT_FILE', 'a service account’s JSON key', serviceAccount),
    },
    urlOf: (host) => (testUrl ? `${testUrl}/${host}` : `https://${host}`),
  };
}

function privateKey(pem: Buffer | string, type: 'ec' | 'rsa'): KeyObject {
  const key = createPrivateKey(pem);
  if (key.asymmetricKeyType !== type) throw new TypeError('Another kind of key');
  return key;
}

function serviceAccount(content: Buffer): Pick<PlayConfig, 'clientEmail' | 'key'> {
  const account = JSON.parse(content.toString()) as { client_email?: string; private_key: string };
  if (!account.client_email) throw new TypeError('No address');
  return { clientEmail: account.client_email, key: privateKey(account.private_key, 'rsa') };
}
