import { MINUTE_MS } from '@companion/core/model/time';

import { newEmail, signInAt, tally } from '../../testing/apiClient';
import { serverForSuite } from '../../testing/testServer';
import { startMockSmtp } from './testing/mockSmtpServer';

let smtp;
beforeAll(async () => {
  smtp = await startMockSmtp();
});
afterAll(() => smtp.stop());
const server = serverForSuite(() => ({
  env: { SMTP_URL: smtp.url, MAIL_FROM: 'Companion <hi@example.org>' },
}));
const request = (email) => server.guest.post('/auth/email/request', { email });
const verifyLastMail = (email) =>
  server.guest.post('/auth/email/verify', {
    email,
    code: smtp.codeFor(email),
  });

test('the code arrives by SMTP in a mail that does not say what the app is for', async () => {
  await request("Sam.O'Neil+x@Example.org");
  const { to, raw } = smtp.inbox.at(-1);
  expect(to).toEqual(["sam.o'neil+x@example.org"]);
  expect(raw).toContain('From: Companion <hi@example.org>');
  expect(raw).not.toMatch(/eating|food|recover|urge|binge|disorder|health|coach/i);
  expect((await verifyLastMail(to[0])).status).toBe(200);
});

test('while SMTP is down only new codes fail, and a member may ask again once it is back', async () => {
  const email = newEmail();
  const signedIn = await signInAt(server.url, newEmail(), smtp.codeFor);
  await smtp.stop();
  for (let attempt = 0; attempt < 7; attempt++) {
    expect(await request(email)).toMatchObject({
      status: 503,
      error: { code: 'mail_unavailable' },
    });
  }
  expect(tally([await signedIn.get('/account'), await server.guest.get('/health')])).toEqual({
    ok: 2,
  });
  await smtp.start();
  expect((await request(email)).status).toBe(200);
});

test('a refused mail leaves the earlier code working and the address out of the log', async () => {
  const email = newEmail();
  await request(email);
  server.clock.advance(MINUTE_MS);
  smtp.refusing = true;
  expect((await request(email)).error.code).toBe('mail_unavailable');
  smtp.refusing = false;
  expect((await verifyLastMail(email)).status).toBe(200);
  expect(server.logs.join()).toContain('EENVELOPE');
  expect(server.logs.join()).not.toContain(email);
});
