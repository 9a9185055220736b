import path from 'node:path';

import type { ServiceInfo } from '@companion/core/model/service';

import { StartupError } from '../utils/startupError';
import { Settings, type Environment } from './settings';
import { readStoresConfig, type StoresConfig } from './stores';

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;
const COACH_TEST_MODES = ['silent-first', 'delayed'] as const;
const SECRET_MIN_LENGTH = 32;
const SECRET_MIN_VARIETY = 10;

export interface Config {
  production: boolean;
  port: number;
  host: string;
  dataDir: string;
  webDir: string;
  databaseUrl?: string;
  databasePoolSize: number;
  smtpUrl?: string;
  mailFrom: string;
  signingSecret?: string;
  model?: { url: string; name?: string; key?: string };
  coachTestMode?: (typeof COACH_TEST_MODES)[number];
  trustedProxies: number;
  accessTokenSec: number;
  requestsPerMinute: number;
  signInCallsPerNetwork: number;
  logLevel: string;
  stores: StoresConfig;
  links: ServiceInfo['links'];
  /** For an area to read settings of its own. */
  settings: Settings;
}

/** Relative folders are taken from `root`, so that it never matters where the server is started. */
export function readConfig(environment: Environment, root: string): Config {
  const settings = new Settings(environment);
  const modelUrl = settings.url('MODEL_URL', ['http', 'https'])?.replace(/\/+$/, '');
  const config: Config = {
    production: settings.text('NODE_ENV')?.toLowerCase() === 'production',
    port: settings.integer('PORT', 3000, 0, 65_535),
    host: settings.text('HOST') ?? '127.0.0.1',
    dataDir: path.resolve(root, settings.text('DATA_DIR') ?? '.data'),
    webDir: path.resolve(root, settings.text('WEB_DIR') ?? 'mobile/dist'),
    databaseUrl: settings.url('DATABASE_URL', ['postgres', 'postgresql']),
    databasePoolSize: settings.integer('DATABASE_POOL_SIZE', 10, 1, 500),
    smtpUrl: settings.url('SMTP_URL', ['smtp', 'smtps']),
    mailFrom: settings.text('MAIL_FROM') ?? 'Companion <no-reply@companion.invalid>',
    signingSecret: settings.text('SIGNING_SECRET'),
    model: modelUrl
      ? { url: modelUrl, name: settings.text('MODEL_NAME'), key: settings.text('MODEL_KEY') }
      : undefined,
    coachTestMode: settings.choice('COACH_TEST_MODE', COACH_TEST_MODES),
    trustedProxies: settings.integer('TRUST_PROXY', 0, 0, 10),
    accessTokenSec: settings.integer('ACCESS_TOKEN_SECONDS', 900, 1, 86_400),
    requestsPerMinute: settings.integer('REQUESTS_PER_MINUTE', 30_000, 1, 1e9),
    signInCallsPerNetwork: settings.integer('SIGN_IN_CALLS_PER_NETWORK', 3000, 1, 1e9),
    logLevel: settings.choice('LOG_LEVEL', LOG_LEVELS) ?? 'info',
    stores: readStoresConfig(settings, root),
    links: {
      contact: settings.url('CONTACT_URL', ['https', 'http', 'mailto']) ?? null,
      terms: settings.url('TERMS_URL', ['https', 'http']) ?? null,
      privacy: settings.url('PRIVACY_URL', ['https', 'http']) ?? null,
    },
    settings,
  };
  if (config.production) refuseUnsafeProduction(config);
  return config;
}

function refuseUnsafeProduction({
  databaseUrl,
  smtpUrl,
  model,
  coachTestMode,
  signingSecret = '',
  settings,
}: Config): void {
  if (coachTestMode) throw new StartupError('COACH_TEST_MODE must be unset in production.');
  if (settings.text('STORES_TEST_URL')) {
    throw new StartupError('STORES_TEST_URL must be unset in production.');
  }
  const strongSecret =
    signingSecret.length >= SECRET_MIN_LENGTH && new Set(signingSecret).size >= SECRET_MIN_VARIETY;
  const missing = [
    !databaseUrl && 'DATABASE_URL',
    !smtpUrl && 'SMTP_URL',
    !settings.text('MAIL_FROM') && 'MAIL_FROM',
    !model && 'MODEL_URL',
    !strongSecret && `a SIGNING_SECRET of ${SECRET_MIN_LENGTH} or more random characters`,
  ].filter((name) => name !== false);
  if (missing.length > 0) {
    throw new StartupError(`Production needs ${new Intl.ListFormat('en-GB').format(missing)}.`);
  }
}
