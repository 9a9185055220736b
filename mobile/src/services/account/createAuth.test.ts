import { DAY_MS, HOUR_MS } from '@companion/core/model/time';
import { isInCrisis } from '@companion/core/rules/crisisFlag';

import { SOON_MS } from '../sync/scheduler';
import { App, holdTheClock, pass, reflection, seedReflections, thoughtsOf } from '../testing/app';
import { failure } from '../testing/fakeServer';

holdTheClock();

const DRAFT = { key: 'draft', empty: '' };
const COUNTRY = { key: 'country', empty: null };
const storedFor = (name: string) =>
  [...app.disk.entries, ...app.disk.keychain].filter((pair) => pair.join().includes(`${name}.`));

let app: App;
beforeEach(async () => {
  app = await new App().signIn();
  await pass(SOON_MS);
});

async function expire(): Promise<void> {
  app.server.accessTokens.clear();
  app.server.refreshTokens.clear();
  await app.member.syncNow();
}

describe('starting', () => {
  test('opens offline with an expired token, and syncs when it can', async () => {
    await app.records.save('reflection', 'a', reflection('Before'));
    app.server.accessTokens.clear();
    app.setOnline(false);
    await app.restart();
    await pass(DAY_MS);
    expect(app.auth.state()).toMatchObject({ status: 'signed-in', expired: false });
    expect(thoughtsOf(app)).toEqual(['Before']);

    app.setOnline(true);
    await pass(SOON_MS);
    expect(app.records.unsyncedCount()).toBe(0);
  });

  test('sends nothing until the member is in', async () => {
    app.requests = [];
    await app.restart();
    expect(app.requests).toEqual([]);
  });
});

describe('tokens', () => {
  test('callers in two tabs share one refresh', async () => {
    const other = await new App(app.server, app.disk).start();
    app.server.accessTokens.clear();
    await Promise.all(
      [app, app, other, other].map((tab) => tab.member.api.call('GET', '/account')),
    );
    expect([app, other].flatMap((tab) => tab.sent('POST', '/auth/refresh'))).toHaveLength(1);
  });

  test.each(['offline', 'unavailable', 'internal', 'rate_limited'])(
    'a refresh that fails as %s is no sign-out',
    async (code) => {
      app.server.accessTokens.clear();
      app.network = ({ path }, deliver) =>
        path === '/auth/refresh' ? Promise.reject(failure(code)) : deliver();
      await expect(app.member.api.call('GET', '/account')).rejects.toMatchObject({ code });
      expect(app.auth.state()).toMatchObject({ status: 'signed-in', expired: false });
    },
  );

  test('a full device keeps its new tokens in memory', async () => {
    app.disk.full = true;
    for (let renewal = 0; renewal < 2; renewal += 1) {
      app.server.accessTokens.clear();
      await expect(app.member.api.call('GET', '/account')).resolves.toBeDefined();
    }
  });
});

describe('after a real 401', () => {
  test('the member can finish what they are doing, and nothing more is sent', async () => {
    const { member } = app;
    await expire();
    app.requests = [];
    await member.records.save('reflection', 'a', reflection('Mid-urge'));
    await pass(HOUR_MS);
    expect(app.auth.state()).toEqual({ status: 'signed-in', member, expired: true });
    expect(app.requests).toEqual([]);
  });

  test('unsynced records and drafts wait for the same member, unseen by another', async () => {
    seedReflections(app.server, 1);
    await app.member.syncNow();
    await expire();
    await app.records.save('reflection', 'a', reflection('Waiting'));
    await app.member.values.set(DRAFT, 'Half a thought');
    await app.auth.closeExpired();
    expect(app.auth.state()).toEqual({ status: 'signed-out', wasExpired: true });

    await (await app.restart()).signIn('bea');
    await app.member.syncNow();
    expect([thoughtsOf(app), app.member.values.get(DRAFT)]).toEqual([[], '']);
    expect(app.server.recordsOf('bea')).toEqual([]);
    await app.auth.signOut();

    await app.signIn('ana');
    expect([thoughtsOf(app), app.member.values.get(DRAFT)]).toEqual([
      ['Waiting'],
      'Half a thought',
    ]);
    await app.member.syncNow();
    expect(thoughtsOf(app)).toEqual(['Waiting', 'Old words 0']);
    expect(app.server.recordsOf('ana')).toHaveLength(2);
  });

  test('a tab that closes late does not sign out one that signed in again', async () => {
    const other = await new App(app.server, app.disk).start();
    await expire();
    await other.signIn();
    await app.auth.closeExpired();
    for (const tab of [app, other]) {
      expect(tab.auth.state()).toMatchObject({ status: 'signed-in', expired: false });
    }
  });
});

describe('signing out', () => {
  test('wipes without a signal, and tells the server later', async () => {
    await app.records.save('reflection', 'a', reflection('Gone'));
    await app.member.cache.write(DRAFT, 'Cached');
    await app.shared.set(COUNTRY, 'IE');
    app.setOnline(false);
    await app.auth.signOut();
    expect(storedFor('ana')).toEqual([]);

    await app.restart();
    expect(app.auth.state()).toEqual({ status: 'signed-out', wasExpired: false });
    expect(app.shared.get(COUNTRY)).toBe('IE');
    expect(app.server.refreshTokens.size).toBe(1);
    app.setOnline(true);
    await pass(0);
    expect(app.server.refreshTokens.size).toBe(0);
  });

  test('late answers and late saves write nothing back, in any tab', async () => {
    const other = await new App(app.server, app.disk).start();
    const { records, values, syncNow } = other.member;
    seedReflections(app.server, 40);
    other.network = (_request, deliver) => new Promise((done) => setTimeout(done, 500, deliver()));
    void syncNow();
    await pass(600);
    await app.auth.signOut();
    await expect(records.save('reflection', 'a', reflection('Late'))).rejects.toThrow();
    await expect(values.set(DRAFT, 'Late')).rejects.toThrow();
    await pass(HOUR_MS);
    expect(other.auth.state().status).toBe('signed-out');
    expect(storedFor('ana')).toEqual([]);
  });

  test('works on a full device', async () => {
    app.disk.full = true;
    await app.auth.signOut();
    expect(storedFor('ana')).toEqual([]);
  });

  test.each([1, 2, 3, 4, 5])(
    'a kill after %i of its writes is finished at the next start',
    async (n) => {
      await app.records.save('reflection', 'a', reflection('Gone'));
      app.disk.changesUntilKill = n;
      await app.auth.signOut().catch(() => {});
      await app.restart();
      expect(app.auth.state().status).toBe('signed-out');
      expect(storedFor('ana')).toEqual([]);
    },
  );
});

describe('unreadable storage', () => {
  const damage = (file: RegExp, text: string) => () =>
    app.disk.entries.set(app.disk.nameOf(file), text);

  test.each([
    ['a lost key', () => app.disk.keychain.clear()],
    ['damaged records', damage(/\/records$/, 'AAAA')],
    ['damaged drafts', damage(/\/values$/, '')],
    ['a damaged session', damage(/\/session$/, '{')],
    ['a later format', damage(/\/format$/, '2')],
  ])('%s is never overwritten', async (_name, spoil) => {
    await app.records.save('reflection', 'a', reflection('Precious'));
    await app.member.values.set(DRAFT, 'Precious');
    spoil();
    const before = [...app.disk.entries].filter(([name]) => name.includes('/ana.'));
    await app.restart();
    expect(app.auth.state()).toEqual({ status: 'unreadable' });
    await app.shared.set(COUNTRY, 'IE');

    await app.auth.setAsideUnreadable();
    await app.signIn();
    await app.records.save('reflection', 'b', reflection('Afresh'));
    await app.restart();
    expect([thoughtsOf(app), app.shared.get(COUNTRY)]).toEqual([['Afresh'], 'IE']);
    expect([...app.disk.entries]).toEqual(expect.arrayContaining(before));
  });

  test('a passing fault opens on the next try, and shared values work meanwhile', async () => {
    await app.records.save('reflection', 'a', reflection('Precious'));
    app.disk.readsFail = true;
    await app.restart();
    expect(app.auth.state()).toEqual({ status: 'unreadable' });
    await app.shared.set(COUNTRY, 'IE').catch(() => {});
    expect(app.shared.get(COUNTRY)).toBe('IE');

    app.disk.readsFail = false;
    await app.auth.start();
    expect(thoughtsOf(app)).toEqual(['Precious']);
  });
});

describe('the account', () => {
  test('takes the device’s timezone, again after travel', async () => {
    app.timezone = 'Asia/Tokyo';
    app.setOnline(true);
    await pass(SOON_MS);
    expect(app.server.accounts.get('ana').user.timezone).toBe('Asia/Tokyo');
    await app.member.syncNow();
    expect(app.sent('PATCH')).toHaveLength(1);
  });

  test('a crisis flag raised offline holds through a restart and is reported once', async () => {
    app.setOnline(false);
    app.member.account.raiseCrisisFlag();
    const { crisisUntil } = app.member.account.get();
    expect(isInCrisis(crisisUntil, Date.now())).toBe(true);
    await pass(HOUR_MS);
    await app.restart();

    app.setOnline(true);
    await app.member.account.refresh();
    expect(app.member.account.get().crisisUntil).toBe(crisisUntil);
    await pass(HOUR_MS);
    expect(app.server.accounts.get('ana').crisisUntil).toBe(crisisUntil);
    expect(app.sent('POST', '/account/crisis-flag')).toHaveLength(1);
  });

  test('a slow look-up does not undo a change made meanwhile', async () => {
    app.network = ({ method }, deliver) =>
      method === 'GET' ? new Promise((done) => setTimeout(done, 500, deliver())) : deliver();
    void app.member.account.refresh();
    await pass(0);
    await app.member.account.changeProfile({ alias: 'Kind River' });
    await pass(500);
    expect(app.member.account.get().user.alias).toBe('Kind River');
  });

  test('a failed look-up changes nothing', async () => {
    const before = app.member.account.get();
    app.network = () => Promise.reject(failure('internal'));
    await app.member.account.refresh();
    expect(app.member.account.get()).toBe(before);
  });
});
