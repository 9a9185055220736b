import type { Reflection, UrgeSession } from '@companion/core/model/records';
import { SESSION } from '@companion/core/model/testing/samples';
import { HOUR_MS, toInstant } from '@companion/core/model/time';

import { createAuth } from '../account/createAuth';
import type { Auth, Member } from '../contracts/auth';
import type { DeviceValues } from '../contracts/deviceValues';
import { createSharedValues } from '../local/sharedValues';
import type { ApiRequest } from '../remote/transport';
import { createSignal } from '../support/signal';
import { Disk } from './fakeDevice';
import { failure, FakeServer } from './fakeServer';

const START = Date.parse('2027-01-06T02:00:00Z');
const overTheWire = (value: unknown) => value && JSON.parse(JSON.stringify(value));

/** Call at the top of a test file: sync then runs only when a test lets time pass. */
export function holdTheClock(): void {
  beforeEach(() => jest.useFakeTimers({ now: START }));
  afterEach(() => jest.clearAllTimers());
}

export const pass = (ms: number): Promise<void> => jest.advanceTimersByTimeAsync(ms);

/** The data layer on one phone, or in one browser tab when two share a disk. */
export class App {
  auth: Auth;
  shared: DeviceValues;
  clockError = 0;
  timezone = 'UTC';
  requests: ApiRequest[] = [];
  /** Stands between the app and the server. `deliver` hands the request on and gives the answer. */
  network = (_request: ApiRequest, deliver: () => unknown): unknown => deliver();

  private online = true;
  private connection = createSignal();

  constructor(
    readonly server = new FakeServer(),
    readonly disk = new Disk(),
  ) {}

  get member(): Member {
    const state = this.auth.state();
    if (state.status !== 'signed-in') throw new Error(`No member while ${state.status}`);
    return state.member;
  }

  get records(): Member['records'] {
    return this.member.records;
  }

  sent(method: string, path = ''): ApiRequest[] {
    return this.requests.filter((each) => each.method === method && each.path.startsWith(path));
  }

  setOnline(online: boolean): void {
    this.online = online;
    this.connection.emit();
  }

  async start(): Promise<this> {
    const device = this.disk.openTab();
    const connection = (this.connection = createSignal());
    const isOnline = () => this.online && connection === this.connection;
    const transport = async (request: ApiRequest) => {
      if (!isOnline()) throw failure('offline');
      this.requests.push(request);
      const deliver = () => overTheWire(this.server.answer(overTheWire(request)));
      return this.network(request, deliver);
    };
    this.shared = createSharedValues(device);
    this.auth = createAuth(
      {
        device,
        transport,
        connectivity: { subscribe: connection.subscribe, isOnline },
        now: () => Date.now() + this.clockError,
        timezone: () => this.timezone,
      },
      this.shared,
    );
    await this.auth.start();
    return this;
  }

  restart(): Promise<this> {
    this.disk.kill();
    return this.start();
  }

  async signIn(name = 'ana'): Promise<this> {
    if (!this.auth) await this.start();
    await this.auth.verifyCode(`${name}@example.com`, '123456');
    await pass(0);
    return this;
  }
}

function stamp(hoursAgo: number) {
  const instant = toInstant(START - hoursAgo * HOUR_MS);
  return { instant, localDate: instant.slice(0, 10) };
}

export function reflection(thoughts: string, hoursAgo = 0): Reflection {
  const { instant: createdAt, localDate } = stamp(hoursAgo);
  return { sessionId: null, trigger: '', feelings: [], thoughts, helped: '', createdAt, localDate };
}

export function session(hoursAgo = 0): UrgeSession {
  const { instant: startedAt, localDate } = stamp(hoursAgo);
  return { ...SESSION, startedAt, endedAt: startedAt, localDate };
}

/** Puts reflections `old-0` (the newest) to `old-(count-1)` on the server, one a day. */
export function seedReflections(server: FakeServer, count: number): void {
  for (let i = 0; i < count; i += 1) {
    const fields = reflection(`Old words ${i}`, 24 * (i + 1));
    server.put('ana', {
      ...fields,
      type: 'reflection',
      id: `old-${i}`,
      updatedAt: fields.createdAt,
    });
  }
}

export function thoughtsOf(app: App): string[] {
  return app.records.listAll('reflection').map((record) => record.thoughts);
}
