import axios from 'axios';

import { createTransport } from './transport';

function answering(respond: (config: object) => Promise<object>) {
  axios.defaults.adapter = respond;
  return createTransport('https://companion.test');
}
const request = { method: 'GET', path: '/account', accessToken: 'secret-token' };

test('gives a reply’s data, and sends the token with a timeout', async () => {
  const respond = jest.fn(async () => ({ status: 200, data: '{"success":true,"data":7}' }));
  expect(await answering(respond)(request)).toBe(7);
  expect(respond.mock.calls[0][0]).toMatchObject({
    headers: { Authorization: 'Bearer secret-token' },
    timeout: 20_000,
  });
});

test('keeps an error’s code and details', async () => {
  const error = { code: 'rate_limited', message: 'Wait', retryAfterSec: 9 };
  const transport = answering(async () => ({ status: 429, data: { success: false, error } }));
  await expect(transport(request)).rejects.toMatchObject({
    code: 'rate_limited',
    details: { retryAfterSec: 9 },
  });
});

test.each([
  [200, '<h1>Sign in to this Wi-Fi</h1>', 'offline'],
  [401, 'Unauthorized', 'offline'],
  [200, 'null', 'offline'],
  [502, '<h1>Bad gateway</h1>', 'unavailable'],
])('a %i of %s from something in between fails as %s', async (status, data, code) => {
  await expect(answering(async () => ({ status, data }))(request)).rejects.toMatchObject({ code });
});

test('no answer fails as offline, and the failure holds no token', async () => {
  const transport = answering((config) => Promise.reject(Object.assign(new Error(), { config })));
  const error = await transport(request).catch((caught) => caught);
  expect(error.code).toBe('offline');
  expect(JSON.stringify(error)).not.toContain('secret-token');
});
