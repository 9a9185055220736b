import { afterAll, beforeAll } from '@jest/globals';

import { readConfig } from '../config/config';
import { createLogger } from '../config/logger';
import type { Environment } from '../config/settings';
import type { AreaModule } from '../modules/area';
import type { Mailer } from '../services/mail/mailer';
import { startServer, type RunningServer } from '../startServer';
import { ApiClient, newEmail, signInAt, type TestMember } from './apiClient';
import { createStorage, ROOT, type Storage } from './storage';

/** Stands still until a test moves it. */
export class TestClock {
  now = Date.parse('2027-01-06T12:00:00Z');

  advance(ms: number): void {
    this.now += ms;
  }
}

export interface TestServerOptions {
  env?: Environment;
  /** For a second instance or a restart. Whoever made it removes it. */
  storage?: Storage;
  clock?: TestClock;
  modules?: readonly AreaModule[];
}

export interface TestServer extends RunningServer {
  clock: TestClock;
  storage: Storage;
  guest: ApiClient;
  logs: string[];
  /** The last code sent to an address, unless `SMTP_URL` is set. */
  codeFor(email: string): string;
  signIn(email?: string): Promise<TestMember>;
  signInSubscriber(): Promise<TestMember>;
}

/** The real server on a free port and a fresh database, in this process. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { env = {}, clock = new TestClock(), modules } = options;
  const storage = options.storage ?? (await createStorage());
  const logs: string[] = [];
  const codes = new Map<string, string>();
  const mailbox: Mailer = { sendSignInCode: async (email, code) => void codes.set(email, code) };
  // A day's token lets tests move the clock without refreshing.
  const defaults = { PORT: '0', ACCESS_TOKEN_SECONDS: '86400' };
  const server = await startServer(readConfig({ ...defaults, ...storage.env, ...env }, ROOT), {
    clock: () => clock.now,
    logger: createLogger('debug', { write: (line) => logs.push(line) }),
    mailer: env.SMTP_URL ? undefined : mailbox,
    modules,
  });
  const codeFor = (email: string) => codes.get(email) ?? '';
  const signIn = (email = newEmail()) => signInAt(server.url, email, codeFor);
  return {
    ...server,
    clock,
    storage,
    logs,
    codeFor,
    signIn,
    guest: new ApiClient(server.url),
    async signInSubscriber() {
      const member = await signIn();
      await member.post('/billing/local/purchase', { productId: 'local.yearly' });
      return member;
    },
    async stop() {
      await server.stop();
      if (!options.storage) await storage.remove();
    },
  };
}

/** One server for the enclosing suite. The object is filled in before its first test. */
export function serverForSuite(
  options: TestServerOptions | (() => TestServerOptions) = {},
): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(
      server,
      await startTestServer(typeof options === 'function' ? options() : options),
    );
  });
  afterAll(() => server.stop());
  return server;
}
