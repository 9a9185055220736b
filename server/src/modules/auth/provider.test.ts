import { randomUUID } from 'node:crypto';
import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS } from '@companion/core/model/time';

import { newKey } from '../../services/stores/testing/mockHost';
import { storesForSuite } from '../../services/stores/testing/suite';
import { ApiClient, atOnce, tally } from '../../testing/apiClient';
import { POSTGRES_URL } from '../../testing/storage';
import { startTestServer } from '../../testing/testServer';

const suite = storesForSuite();
const { server, sweepAfter } = suite;
const strangersKey = newKey('rsa').privateKey;

async function proofFor(provider, claims = {}, key = undefined) {
  const { nonce } = (await server.guest.post('/auth/nonce')).data;
  const all = { sub: randomUUID(), nonce, ...claims };
  return { nonce, identityToken: await suite.stores.providers.identityToken(provider, all, key) };
}

async function withServer(options, work) {
  const other = await startTestServer({ clock: server.clock, ...options });
  await work(other).finally(() => other.stop());
}

describe.each(['apple', 'google'])('%s', (provider) => {
  const send = (proof, at = server) => at.guest.post(`/auth/${provider}`, proof);
  const refusal = async (proof) => (await send(proof)).error?.code;

  test('makes an account the first time, and finds it the next', async () => {
    const sub = randomUUID();
    const { data: first } = await send(await proofFor(provider, { sub }));
    const { data: next } = await send(await proofFor(provider, { sub }));
    const { data } = await new ApiClient(server.url, next.accessToken).get('/account/export');
    expect(data).toMatchObject({ authSubject: `${provider}:${sub}`, user: { id: first.user.id } });
  });

  test.each([
    ['for another app', { aud: 'org.example.other' }],
    ['from another issuer', { iss: 'https://id.example.org' }],
    ['that has expired', { exp: Date.parse('2027-01-06T11:59:00Z') / 1000 }],
    ['that never expires', { exp: undefined }],
    ['about nobody', { sub: undefined }],
    ['with no nonce', { nonce: undefined }],
    ['made for another nonce', { nonce: 'another' }],
  ])('refuses a token %s', async (_name, claims) => {
    expect(await refusal(await proofFor(provider, claims))).toBe('unauthorized');
  });

  test('refuses a token signed by a stranger, or by the other provider', async () => {
    expect(await refusal(await proofFor(provider, {}, strangersKey))).toBe('unauthorized');
    const other = provider === 'apple' ? 'google' : 'apple';
    expect(await refusal(await proofFor(other))).toBe('unauthorized');
  });

  test.each(['none', 'HS256'])('refuses the algorithm %s, and the nonce survives', async (alg) => {
    const proof = await proofFor(provider);
    const header = Buffer.from(JSON.stringify({ alg, kid: provider })).toString('base64url');
    const identityToken = `${header}.${proof.identityToken.split('.')[1]}.`;
    expect(await refusal({ ...proof, identityToken })).toBe('unauthorized');
    expect((await send(proof)).status).toBe(200);
  });

  test('refuses a token with any part of it changed', async () => {
    const proof = await proofFor(provider);
    const token = proof.identityToken;
    await fc.assert(
      fc.asyncProperty(
        fc.nat(token.length - 3),
        fc.constantFrom(...'Aa0_.= é'),
        async (at, letter) => {
          fc.pre(token[at] !== letter);
          const identityToken = token.slice(0, at) + letter + token.slice(at + 1);
          expect(await refusal({ ...proof, identityToken })).toBe('unauthorized');
        },
      ),
      { numRuns: 40 },
    );
  });

  test('takes a proof once, however many copies arrive', async () => {
    const proof = await proofFor(provider);
    expect(tally(await atOnce(8, () => send(proof)))).toEqual({ ok: 1, unauthorized: 7 });
    await sweepAfter(9 * MINUTE_MS);
    expect(await refusal(proof)).toBe('unauthorized');
  });

  test('refuses a nonce that is too old, or that this server never issued', async () => {
    const old = (await server.guest.post('/auth/nonce')).data.nonce;
    server.clock.advance(10 * MINUTE_MS);
    for (const nonce of [old, `9${old}`, 'home-made']) {
      expect(await refusal({ ...(await proofFor(provider, { nonce })), nonce })).toBe(
        'unauthorized',
      );
    }
  });

  test('is unavailable while its keys are out of reach, and the same proof then works', () =>
    withServer({ env: suite.stores.signInEnv }, async (fresh) => {
      const { nonce } = (await fresh.guest.post('/auth/nonce')).data;
      const proof = { ...(await proofFor(provider, { nonce })), nonce };
      suite.stores.outage = /./;
      expect((await send(proof, fresh)).error.code).toBe('provider_unavailable');
      suite.stores.outage = undefined;
      expect((await send(proof, fresh)).status).toBe(200);
    }));
});

test('Google’s iOS client and its issuer without a scheme are accepted', async () => {
  const proof = await proofFor('google', { aud: 'ios-client', iss: 'accounts.google.com' });
  expect((await server.guest.post('/auth/google', proof)).status).toBe(200);
});

test('one address, or one id, at two providers and by email makes three accounts', async () => {
  const { user, email } = await server.signIn();
  const ids = [user.id];
  for (const provider of ['apple', 'google']) {
    const proof = await proofFor(provider, { sub: email, email, email_verified: true });
    ids.push((await server.guest.post(`/auth/${provider}`, proof)).data.user.id);
  }
  expect(new Set(ids).size).toBe(3);
});

test('a server with nothing set up says so, and refuses providers and stores', () =>
  withServer({}, async (plain) => {
    expect((await plain.guest.get('/service')).data).toEqual({
      providers: { apple: null, google: null },
      billing: { kind: 'local' },
      links: { contact: null, terms: null, privacy: null },
    });
    const member = await plain.signIn();
    const answers = [
      await plain.guest.post('/auth/apple', await proofFor('apple')),
      await plain.guest.post('/auth/google', await proofFor('google')),
      await member.post('/billing/store/verify', { store: 'google', proof: 'token' }),
      await plain.guest.post('/billing/apple/notifications', { signedPayload: 'signed' }),
    ];
    expect(tally(answers)).toEqual({ provider_unavailable: 4 });
  }));

test('a server that is set up gives the app its public ids and nothing else', async () => {
  const productIds = ['plus.monthly', 'plus.yearly'];
  const { providers, billing } = (await server.guest.get('/service')).data;
  expect(providers).toEqual({
    apple: { clientId: 'org.example.companion' },
    google: { webClientId: 'web-client', iosClientId: 'ios-client' },
  });
  expect(billing).toEqual({ kind: 'store', productIds: { apple: productIds, google: productIds } });
});

(POSTGRES_URL ? test : test.skip)('a nonce works once among all instances', () =>
  withServer({ storage: server.storage, env: suite.stores.env }, async (second) => {
    const proof = await proofFor('google');
    const send = (index) => (index % 2 ? server : second).guest.post('/auth/google', proof);
    expect(tally(await atOnce(8, send))).toEqual({ ok: 1, unauthorized: 7 });
    const elsewhere = await second.guest.post('/auth/google', await proofFor('google'));
    expect(elsewhere.status).toBe(200);
  }),
);

describe('Apple’s refresh token', () => {
  const stored = () => server.context.database.query('SELECT * FROM apple_grants');
  const tokensOf = (sub) =>
    [...suite.stores.providers.grants].filter(([, whose]) => whose === sub).map(([token]) => token);

  async function signIn(codeSubject?) {
    const sub = randomUUID();
    const authorizationCode = suite.stores.providers.authorizationCode(codeSubject ?? sub);
    const proof = { ...(await proofFor('apple', { sub })), authorizationCode };
    const { data } = await server.guest.post('/auth/apple', proof);
    return Object.assign(new ApiClient(server.url, data.accessToken), { sub });
  }

  test('is stored unreadable, kept while the account lives, and revoked with it', async () => {
    const member = await signIn();
    await sweepAfter(HOUR_MS);
    const [token] = tokensOf(member.sub);
    const { data: exported } = await member.get('/account/export');
    expect(await stored()).toHaveLength(1);
    expect(JSON.stringify([await stored(), exported, server.logs])).not.toContain(token);
    expect((await member.delete('/account')).status).toBe(200);
    expect([tokensOf(member.sub), await stored()]).toEqual([[], []]);
  });

  test('is revoked later if Apple is down, and the deletion goes through', async () => {
    const member = await signIn();
    suite.stores.outage = /revoke/;
    expect((await member.delete('/account')).status).toBe(200);
    expect((await member.get('/account')).status).toBe(401);
    await sweepAfter(MINUTE_MS);
    expect(tokensOf(member.sub)).toHaveLength(1);
    suite.stores.outage = undefined;
    await sweepAfter(HOUR_MS);
    expect([tokensOf(member.sub), await stored()]).toEqual([[], []]);
  });

  test('is dropped once a month of retries has failed', async () => {
    const member = await signIn();
    suite.stores.outage = /revoke/;
    await member.delete('/account');
    await server.context.database.query('UPDATE apple_grants SET retries = 718');
    await sweepAfter(HOUR_MS);
    expect(await stored()).toHaveLength(1);
    await sweepAfter(HOUR_MS);
    expect(await stored()).toEqual([]);
  });

  test('is not kept from a failed exchange or someone else’s code, and sign-in still works', async () => {
    const borrower = await signIn('someone else');
    suite.stores.outage = /auth\/token/;
    const unlucky = await signIn();
    expect(await stored()).toEqual([]);
    expect(tally([await borrower.get('/account'), await unlucky.delete('/account')])).toEqual({
      ok: 2,
    });
  });
});
