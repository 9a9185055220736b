import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server that keeps what it is sent. It can stop, and start again at the same address. */
export async function startMockSmtp() {
  const inbox: { to: string[]; raw: string }[] = [];
  let server: SMTPServer;
  let port = 0;
  const mock = {
    url: '',
    inbox,
    refusing: false,
    codeFor(email: string): string {
      const mail = inbox.filter(({ to }) => to.includes(email)).at(-1);
      return /code is (\d{6})/.exec(mail?.raw ?? '')?.[1] ?? '';
    },
    async start(): Promise<void> {
      server = new SMTPServer({
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        allowInsecureAuth: true,
        onAuth: ({ username, password }, _session, done) =>
          password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
        onRcptTo: ({ address }, _session, done) =>
          done(mock.refusing ? new Error(`No ${address}`) : null),
        async onData(stream, { envelope }, done) {
          inbox.push({
            to: envelope.rcptTo.map(({ address }) => address),
            raw: await text(stream),
          });
          done();
        },
      });
      await new Promise<void>((resolve) => server.listen(port, '127.0.0.1', resolve));
      ({ port } = server.server.address() as AddressInfo);
      mock.url = `smtp://app:p%40ss@127.0.0.1:${port}`;
    },
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
  await mock.start();
  return mock;
}
