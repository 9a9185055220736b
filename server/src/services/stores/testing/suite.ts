import { afterAll, afterEach, beforeAll } from '@jest/globals';

import { serverForSuite, TestClock, type TestServer } from '../../../testing/testServer';
import { startMockStores, type MockStores } from './mockStores';

export interface StoresSuite {
  server: TestServer;
  stores: MockStores;
  /** Moves the clock on, then runs the server's chores. */
  sweepAfter(ms: number): Promise<void>;
}

/** A server that is set up for both providers and both stores, and their stand-in. */
export function storesForSuite(): StoresSuite {
  const clock = new TestClock();
  const suite = {} as StoresSuite;
  beforeAll(async () => {
    suite.stores = await startMockStores(() => clock.now);
  });
  afterEach(() => void delete suite.stores.outage);
  afterAll(() => suite.stores.close());
  suite.server = serverForSuite(() => ({ clock, env: suite.stores.env }));
  suite.sweepAfter = async (ms) => {
    clock.advance(ms);
    for (const area of suite.server.context.areas) await area.sweep?.();
  };
  return suite;
}
