import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

import { MINUTE_MS } from '@companion/core/model/time';

import { newEmail } from '../../testing/apiClient';
import { serverForSuite } from '../../testing/testServer';

const inbox = [];
let refusing = false;
let smtp;
let port = 0;

async function startSmtp() {
  smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) => done(refusing ? new Error(`No ${address}`) : null),
    async onData(stream, { envelope }, done) {
      inbox.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
      done();
    },
  });
  await new Promise((resolve) => smtp.listen(port, '127.0.0.1', resolve));
  port = smtp.server.address().port;
}
const stopSmtp = () => new Promise((resolve) => smtp.close(resolve));

beforeAll(startSmtp);
afterAll(stopSmtp);
const server = serverForSuite(() => ({
  env: { SMTP_URL: `smtp://app:p%40ss@127.0.0.1:${port}`, MAIL_FROM: 'Companion <hi@example.org>' },
}));
const request = (email) => server.guest.post('/auth/email/request', { email });
const verifyLastMail = (email) =>
  server.guest.post('/auth/email/verify', {
    email,
    code: /code is (\d{6})/.exec(inbox.at(-1).raw)[1],
  });

test('the code arrives by SMTP in a mail that does not say what the app is for', async () => {
  await request("Sam.O'Neil+x@Example.org");
  const { to, raw } = inbox.at(-1);
  expect(to).toEqual(["sam.o'neil+x@example.org"]);
  expect(raw).toContain('From: Companion <hi@example.org>');
  expect(raw).not.toMatch(/eating|food|recover|urge|binge|disorder|health|coach/i);
  expect((await verifyLastMail(to[0])).status).toBe(200);
});

test('while SMTP is down the member is told, and may ask again as soon as it is back', async () => {
  const email = newEmail();
  await stopSmtp();
  expect(await request(email)).toMatchObject({ status: 503, error: { code: 'mail_unavailable' } });
  await startSmtp();
  expect((await request(email)).status).toBe(200);
});

test('a refused mail leaves the earlier code working and the address out of the log', async () => {
  const email = newEmail();
  await request(email);
  server.clock.advance(MINUTE_MS);
  refusing = true;
  expect((await request(email)).error.code).toBe('mail_unavailable');
  refusing = false;
  expect((await verifyLastMail(email)).status).toBe(200);
  expect(server.logs.join()).toContain('EENVELOPE');
  expect(server.logs.join()).not.toContain(email);
});
