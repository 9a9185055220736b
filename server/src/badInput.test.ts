import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { getMetadataArgsStorage } from 'routing-controllers';

import { RECORD_TYPES } from '@companion/core/model/records';

import { AWKWARD, badValue } from './testing/badValues';
import { newRecordPath, SAMPLES } from './testing/sampleRecords';
import { serverForSuite } from './testing/testServer';

const server = serverForSuite();
let member;
beforeEach(async () => {
  member = await server.signInSubscriber();
});

/** Every route of every area, so that a new one is covered without being listed. */
const { actions, controllers } = getMetadataArgsStorage();
const ROUTES = actions.map(({ type, target, route = '' }) => [
  type.toUpperCase(),
  (controllers.find((controller) => controller.target === target).route ?? '') + route,
]);

const FIELDS = [
  'email',
  'code',
  'refreshToken',
  'alias',
  'patterns',
  'goals',
  'reminderTime',
  'timezone',
  'onboarded',
  'raisedAt',
  'token',
  'platform',
  'productId',
  'constructor',
  '__proto__',
  'toString',
];
const body = fc.oneof(
  badValue,
  fc.dictionary(fc.constantFrom(...FIELDS), badValue, { maxKeys: 3 }),
);
const segment = fc.oneof(
  fc.uuid(),
  fc.constantFrom(...RECORD_TYPES, '%00', '%', '%ED%A0%80', '9'.repeat(30)),
  fc.string({ minLength: 3 }).map(encodeURIComponent),
);

test.each(ROUTES)('%s %s never fails on bad input', async (method, route) => {
  await fc.assert(
    fc.asyncProperty(body, fc.infiniteStream(segment), async (sent, segments) => {
      const path = `${route}?cursor=:cursor`.replace(/:\w+/g, () => segments.next().value);
      const { status, data, error } = await member.call(
        method,
        path,
        method === 'GET' ? undefined : sent,
      );
      expect(error?.code).not.toBe('internal');
      expect(status === 200 ? data : error.message).toBeDefined();
    }),
    { numRuns: 40 },
  );
});

test.each([
  ...RECORD_TYPES.map((type) => ['PUT', `/records/${type}/:id`, SAMPLES[type]]),
  [
    'PATCH',
    '/account',
    { alias: 'Fern', patterns: [], goals: [], reminderTime: null, timezone: 'UTC' },
  ],
  ['POST', '/account/crisis-flag', { raisedAt: '2027-01-06T02:00:00Z' }],
  ['PUT', '/account/push-token', { token: 'push', platform: 'ios' }],
  ['POST', '/auth/email/verify', { email: 'sam@example.org', code: '123456' }],
])(
  '%s %s takes or refuses each awkward value in an otherwise good body',
  async (method, route, good) => {
    for (const field of Object.keys(good)) {
      const answers = await Promise.all(
        AWKWARD.map((awkward) =>
          member.call(method, route.replace(':id', randomUUID()), { ...good, [field]: awkward }),
        ),
      );
      for (const { status, error } of answers) {
        expect([200, 400]).toContain(status);
        if (error?.code === 'invalid_input') expect(error.field.split('.')[0]).toBe(field);
      }
    }
  },
);

test.each(ROUTES.filter(([, route]) => /^\/(account|records|billing\/local)/.test(route)))(
  '%s %s needs a token',
  async (method, route) => {
    expect((await server.guest.call(method, route)).status).toBe(401);
  },
);

test.each([
  ['cut short', { body: '{"thoughts": "private' }],
  ['nested without end', { body: `{"a":${'['.repeat(20_000)}${']'.repeat(20_000)}}` }],
  ['a form', { body: 'a=1', headers: { 'content-type': 'application/x-www-form-urlencoded' } }],
  [
    'in another charset',
    { body: '{}', headers: { 'content-type': 'application/json; charset=koi8-r' } },
  ],
  ['falsely gzipped', { body: '{}', headers: { 'content-encoding': 'gzip' } }],
])('a body that is %s is refused without being quoted', async (_name, init) => {
  const { error } = await member.send('/account', { method: 'PATCH', ...init });
  expect(error.code).toBe('invalid_input');
  expect(error.message + server.logs.join()).not.toContain('private');
});

test('an oversized body is refused before it has been sent', async () => {
  const upload = request(server.url + newRecordPath(), {
    method: 'PUT',
    headers: { 'content-length': 1e9 },
  });
  upload.write('{');
  const [response] = await once(upload, 'response');
  upload.destroy();
  expect(response.statusCode).toBe(413);
});

test('a body that is oversized only once unpacked is refused too', async () => {
  const packed = gzipSync(JSON.stringify({ alias: 'a'.repeat(5e6) }));
  const { error } = await member.send('/account', {
    method: 'PATCH',
    body: packed,
    headers: { 'content-encoding': 'gzip' },
  });
  expect(error.code).toBe('too_large');
});
