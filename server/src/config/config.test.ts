import { startTestServer } from '../testing/testServer';
import { POSTGRES_URL } from '../testing/storage';
import { readConfig } from './config';

const PRODUCTION = {
  NODE_ENV: 'production',
  SMTP_URL: 'smtps://mail.example.org',
  MAIL_FROM: 'hi@example.org',
  MODEL_URL: 'https://model.example.org/v1/',
  SIGNING_SECRET: 'abcdefghijklmnopqrstuvwxyz012345',
};
const COMPLETE = { ...PRODUCTION, DATABASE_URL: 'postgres://db.example.org/companion' };

test('with no settings the server is private to this machine', () => {
  expect(readConfig({ PORT: ' ', DATABASE_URL: '' }, '/app')).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    dataDir: '/app/.data',
    databaseUrl: undefined,
    trustedProxies: 0,
  });
});

test.each([
  ['PORT', '70000'],
  ['PORT', '80a'],
  ['DATABASE_URL', 'mysql://db'],
  ['SMTP_URL', 'mail.example.org'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'loud'],
  ['CONTACT_URL', 'help@example.org'],
  ['TERMS_URL', 'javascript:void(0)'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readConfig({ [name]: value }, '/app')).toThrow(`${name} must be`);
});

test('the operator’s links are passed on as given', () => {
  const env = { CONTACT_URL: 'mailto:help@example.org', TERMS_URL: 'https://example.org/terms' };
  expect(readConfig(env, '/app').links).toEqual({
    contact: env.CONTACT_URL,
    terms: env.TERMS_URL,
    privacy: null,
  });
});

const APPLE = { APPLE_TEAM_ID: 'T', APPLE_SIGN_IN_KEY_ID: 'K', APPLE_SIGN_IN_KEY_FILE: 'none.p8' };
test.each([
  [{ PLAY_PACKAGE: 'org.example' }, 'needs PLAY_PRODUCT_IDS and PLAY_SERVICE_ACCOUNT_FILE'],
  [{ GOOGLE_IOS_CLIENT_ID: 'ios' }, 'needs GOOGLE_WEB_CLIENT_ID'],
  [APPLE, 'need APPLE_BUNDLE_ID'],
  [{ ...APPLE, APPLE_BUNDLE_ID: 'org.example' }, 'APPLE_SIGN_IN_KEY_FILE must be a readable file'],
])('half a set-up, %j, is refused by name', (env, message) => {
  expect(() => readConfig(env, '/app')).toThrow(message);
});

describe('production', () => {
  test('starts when everything is set', () => {
    expect(readConfig(COMPLETE, '/app').model.url).toBe('https://model.example.org/v1');
  });

  test.each([
    ['DATABASE_URL', ''],
    ['SMTP_URL', ''],
    ['MAIL_FROM', ''],
    ['MODEL_URL', ''],
    ['STORES_TEST_URL', 'http://127.0.0.1:9'],
    ['SIGNING_SECRET', ''],
    ['SIGNING_SECRET', 'abcdefghijklmnop'],
    ['SIGNING_SECRET', 'secret'.repeat(8)],
  ])('refuses %s=%j', (name, value) => {
    expect(() => readConfig({ ...COMPLETE, [name]: value }, '/app')).toThrow(name);
  });

  (POSTGRES_URL ? test : test.skip)('has no local purchases', async () => {
    const server = await startTestServer({ env: PRODUCTION });
    try {
      const { accessToken, user } = await server.context.signIns.begin('apple:001');
      const { status } = await server.guest.send('/billing/local/purchase', {
        method: 'POST',
        headers: { authorization: `Bearer ${accessToken}` },
        body: JSON.stringify({ productId: 'local.monthly' }),
      });
      expect(status).toBe(404);
      expect(await server.context.entitlements.find(user.id)).toBeNull();
      expect((await server.guest.get('/service')).data.billing.kind).toBe('store');
      expect(server.logs.join()).toContain('PRIVACY_URL');
    } finally {
      await server.stop();
    }
  });
});
