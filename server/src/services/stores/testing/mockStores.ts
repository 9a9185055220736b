import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { mockAppStore, type MockAppStore } from './mockAppStore';
import { APP_ID, type MockAnswer, type MockRequest } from './mockHost';
import { mockPlay, type MockPlay } from './mockPlay';
import { mockProviders, type MockProviders } from './mockProviders';

// Written from Apple's and Google's documentation and client libraries, and never compared with
// the real services.

export interface MockStores {
  /** Settings that point a server here, for sign-in and both stores. */
  env: Record<string, string>;
  /** The same for sign-in alone, which leaves billing local. */
  signInEnv: Record<string, string>;
  providers: MockProviders;
  appStore: MockAppStore;
  play: MockPlay;
  /** Each request's `line`, in order. */
  requests: string[];
  /** While set, requests whose `line` matches get a 503. */
  outage?: RegExp;
  close(): Promise<void>;
}

/** Apple and Google on a free local port. */
export async function startMockStores(clock: () => number = Date.now): Promise<MockStores> {
  const providers = mockProviders(clock);
  const appStore = await mockAppStore(clock);
  const play = mockPlay(clock);

  async function answer(request: MockRequest): Promise<MockAnswer> {
    mock.requests.push(request.line);
    if (mock.outage?.test(request.line)) return [503];
    return (
      (await providers.answer(request)) ??
      (await appStore.answer(request)) ??
      (await play.answer(request)) ?? [404]
    );
  }

  const server = createServer(async (request, response) => {
    const [status, body] = await answer({
      line: `${request.method} ${request.url?.slice(1)}`,
      bearer: request.headers.authorization?.replace('Bearer ', '') ?? '',
      form: Object.fromEntries(new URLSearchParams(await text(request))),
    });
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const folder = await mkdtemp(path.join(tmpdir(), 'companion-stores-'));
  for (const part of [providers, appStore, play]) {
    for (const [name, content] of Object.entries(part.files)) {
      part.env[name] = path.join(folder, name);
      await writeFile(path.join(folder, name), content);
    }
  }
  const signInEnv = {
    STORES_TEST_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    APPLE_BUNDLE_ID: APP_ID,
    ...providers.env,
  };
  const mock: MockStores = {
    env: { ...signInEnv, ...appStore.env, ...play.env },
    signInEnv,
    providers,
    appStore,
    play,
    requests: [],
    async close() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
      await rm(folder, { recursive: true });
    },
  };
  return mock;
}
