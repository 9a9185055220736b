import fc from 'fast-check';

import {
  App,
  holdTheClock,
  pass,
  reflection,
  seedReflections,
  session,
  thoughtsOf,
} from '../../testing/app';
import { MAX_ENTRY_LENGTH } from '../vault';

holdTheClock();

async function appWith(reflections: number): Promise<App> {
  const app = await new App().signIn();
  seedReflections(app.server, reflections);
  await app.member.syncNow();
  return app.restart();
}

test('starts with the newest records and every active date, and loads the rest on request', async () => {
  const app = await appWith(100);
  expect(app.records.isFullyLoaded()).toBe(false);
  expect(thoughtsOf(app)).toEqual(Array.from({ length: 10 }, (_, i) => `Old words ${i}`));
  expect(app.records.activeDates().size).toBe(100);

  await app.records.loadAll();
  expect(app.records.isFullyLoaded()).toBe(true);
  expect(thoughtsOf(app)).toEqual(Array.from({ length: 100 }, (_, i) => `Old words ${i}`));
});

test('10,000 records fit Android’s entry limit, and start and save touch few bytes', async () => {
  const app = await new App().signIn();
  for (let i = 0; i < 10_000; i += 1) {
    const [type, fields] =
      i % 2
        ? ['urge-session', session(i)]
        : ['reflection', reflection('é'.repeat(i % 10 ? 80 : 2000), i)];
    app.server.put('ana', { ...fields, type, id: `r-${i}`, updatedAt: session(i).startedAt });
  }
  const listener = jest.fn();
  app.records.subscribe(listener);
  app.disk.written = [];
  await app.member.syncNow();
  expect(listener.mock.calls.length).toBeLessThan(15);
  expect(app.disk.written.length).toBeLessThan(140);
  const sizeOf = (name: string) => app.disk.entries.get(name)?.length ?? 0;
  expect(Math.max(...[...app.disk.entries.keys()].map(sizeOf))).toBeLessThan(MAX_ENTRY_LENGTH / 10);

  app.disk.read = [];
  await app.restart();
  expect([...new Set(app.disk.read)].map(sizeOf).reduce((a, b) => a + b)).toBeLessThan(64_000);
  app.disk.written = [];
  await app.records.save('urge-session', 'now', session());
  expect(app.disk.written).toHaveLength(1);

  await app.records.loadAll();
  expect(app.records.listAll('urge-session')).toHaveLength(5001);
  expect(app.records.listAll('reflection')).toHaveLength(5000);
  expect(app.records.list('urge-session')).toEqual(
    app.records.listAll('urge-session').slice(0, 41),
  );
});

test('a save is stored while the older records are still being read', async () => {
  const app = await appWith(300);
  const loading = app.records.loadAll();
  await app.records.save('reflection', 'new', reflection('New'));
  expect(app.records.isFullyLoaded()).toBe(false);
  await loading;
  expect(thoughtsOf(app)).toHaveLength(301);
});

test('the active dates follow a save and a deletion before either is stored', async () => {
  const { records } = await appWith(2);
  void records.save('reflection', 'new', reflection('New'));
  void records.remove('reflection', 'old-0');
  expect([...records.activeDates()].sort()).toEqual(['2027-01-04', '2027-01-06']);
  expect(records.unsyncedCount()).toBe(2);
});

test('reads keep their identity until they change', async () => {
  const { records } = await appWith(3);
  const [list, dates] = [records.list('reflection'), records.activeDates()];
  await records.save('plan-item', 'p', {
    kind: 'step',
    text: 'Ring Sam',
    createdAt: session().startedAt,
  });
  expect(records.list('reflection')).toBe(list);
  expect(records.activeDates()).toBe(dates);
});

test('the newest reflection is there at start after another phone deletes the latest ones', async () => {
  const app = await appWith(60);
  for (let i = 0; i < 12; i += 1) {
    app.server.put('ana', {
      type: 'reflection',
      id: `old-${i}`,
      deleted: true,
      updatedAt: session().startedAt,
    });
  }
  await app.member.syncNow();
  await app.restart();
  expect(thoughtsOf(app)[0]).toBe('Old words 12');
  expect(app.records.activeDates().size).toBe(48);
});

test('a long spell offline syncs in full after a restart', async () => {
  const app = await appWith(0);
  app.setOnline(false);
  for (let i = 0; i < 70; i += 1)
    await app.records.save('reflection', `r-${i}`, reflection('x', i));
  await app.restart();
  expect(app.records.unsyncedCount()).toBe(70);
  app.setOnline(true);
  await app.member.syncNow();
  expect(app.server.recordsOf('ana')).toHaveLength(70);
  expect(app.records.unsyncedCount()).toBe(0);
});

test('a kill between any two writes loses no acknowledged change and no pulled record', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.nat(14), fc.nat(50)), fc.boolean(), async (changes, pullFirst) => {
      jest.clearAllTimers();
      const app = await appWith(32);
      const { records, syncNow } = app.member;
      seedReflections(app.server, 60);
      const acknowledged = new Set<string>();
      const note = (name: string, work: Promise<void>) =>
        work.then(
          () => acknowledged.add(name),
          () => {},
        );

      app.disk.changesUntilKill = changes;
      if (pullFirst) await syncNow();
      await note('new', records.save('reflection', 'new', reflection('New')));
      await note('edit', records.save('reflection', 'old-20', reflection('Edited', 24 * 21)));
      await note('delete', records.remove('reflection', 'old-25'));
      await syncNow();

      await app.restart();
      await app.records.loadAll();
      if (acknowledged.has('new')) expect(thoughtsOf(app)).toContain('New');
      if (acknowledged.has('edit')) expect(thoughtsOf(app)).toContain('Edited');
      if (acknowledged.has('delete')) expect(thoughtsOf(app)).not.toContain('Old words 25');
      await app.member.syncNow();
      const live = app.server.recordsOf('ana').filter((record) => !record.deleted);
      expect(thoughtsOf(app).sort()).toEqual(live.map((record) => record.thoughts).sort());
      expect(app.records.activeDates().size).toBe(live.length);

      const buckets = [...app.disk.entries.keys()].filter((name) => name.includes('/older/'));
      expect(new Set(buckets.map((name) => name.replace(/\.\d+$/, ''))).size).toBe(buckets.length);
    }),
    { numRuns: 40 },
  );
});

test('on a full device a save rejects, still shows and syncs, and is stored once there is room', async () => {
  const app = await appWith(0);
  app.disk.full = true;
  await expect(app.records.save('reflection', 'a', reflection('Kept'))).rejects.toThrow();
  expect(thoughtsOf(app)).toEqual(['Kept']);
  await pass(1000);
  expect(app.server.recordsOf('ana')).toHaveLength(1);
  expect(app.records.unsyncedCount()).toBe(0);

  app.disk.full = false;
  app.setOnline(false);
  await pass(0);
  await app.restart();
  expect(app.records.list('reflection')).toMatchObject([{ thoughts: 'Kept', syncState: 'synced' }]);
});

test('a pull onto a full device does not store its cursor', async () => {
  const app = await appWith(0);
  seedReflections(app.server, 3);
  app.disk.full = true;
  await app.member.syncNow();
  expect(thoughtsOf(app)).toHaveLength(3);
  await app.restart();
  await app.member.syncNow();
  expect(thoughtsOf(app)).toHaveLength(3);
});

test('a damaged bucket is kept apart and its records are fetched again', async () => {
  const app = await appWith(60);
  app.disk.entries.set(app.disk.nameOf(/\/older\//), 'damaged');
  await app.records.loadAll();
  expect(thoughtsOf(app).length).toBeLessThan(60);
  expect(app.disk.entries.get(app.disk.nameOf(/\/damaged\//))).toBe('damaged');

  await app.member.syncNow();
  await app.restart();
  await app.records.loadAll();
  expect(thoughtsOf(app)).toHaveLength(60);
  expect(app.records.activeDates().size).toBe(60);
});

test('two tabs saving at the same moment keep each other’s records and drafts', async () => {
  const one = await appWith(0);
  const two = await new App(one.server, one.disk).start();
  const draft = (name: string) => ({ key: name, empty: '' });
  await Promise.all(
    Object.entries({ one, two }).flatMap(([name, tab]) => [
      tab.records.save('reflection', name, reflection(name)),
      tab.member.values.set(draft(name), name),
    ]),
  );
  await pass(0);
  for (const tab of [one, two, await new App(one.server, one.disk).start()]) {
    expect(thoughtsOf(tab).sort()).toEqual(['one', 'two']);
    expect(['one', 'two'].map((name) => tab.member.values.get(draft(name)))).toEqual([
      'one',
      'two',
    ]);
  }
});
