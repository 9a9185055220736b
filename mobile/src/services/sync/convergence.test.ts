import { DAY_MS, MINUTE_MS } from '@companion/core/model/time';
import fc from 'fast-check';

import { App, holdTheClock, pass, reflection, seedReflections } from '../testing/app';
import { failure, FakeServer } from '../testing/fakeServer';

holdTheClock();

const SEEDED = 34;
const who = fc.nat(2);
// New records, recent ones, and ones old enough to have left the head.
const id = fc.constantFrom('new-a', 'new-b', 'old-0', 'old-1', 'old-30');
const fate = fc.constantFrom('fine', 'fine', 'request lost', 'reply lost', 'late', 'error');
const step = fc.oneof(
  { weight: 6, arbitrary: fc.record({ do: fc.constant('edit'), who, id }) },
  { weight: 1, arbitrary: fc.record({ do: fc.constant('delete'), who, id }) },
  { weight: 5, arbitrary: fc.record({ do: fc.constant('sync'), who, fates: fc.array(fate) }) },
  fc.record({ do: fc.constant('wait'), who, ms: fc.constantFrom(1, 300, 5000) }),
  fc.record({ do: fc.constant('restart'), who }),
  fc.record({
    do: fc.constant('set clock'),
    who,
    ms: fc.constantFrom(-400 * DAY_MS, -2, 2, DAY_MS),
  }),
);

function unreliable(fates: string[]): App['network'] {
  const rest = [...fates];
  return async (_request, deliver) => {
    const next = rest.shift();
    if (next === 'request lost') throw failure('offline');
    if (next === 'error') throw failure('internal');
    const answer = deliver();
    if (next === 'reply lost') throw failure('offline');
    if (next === 'late') await new Promise((resolve) => setTimeout(resolve, 1000));
    return answer;
  };
}

const byId = (a, b) => a.id.localeCompare(b.id);

test('a phone and two tabs end up the same as the server, with no deleted record back', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
      jest.clearAllTimers();
      const server = new FakeServer();
      seedReflections(server, SEEDED);
      server.pageSize = 20;
      const phone = await new App(server).signIn();
      const tab = await new App(server).signIn();
      const apps = [phone, tab, await new App(server, tab.disk).start()];
      await pass(1000);
      server.pageSize = 2;
      const deleted = new Set<string>();
      const edits = new Map<string, { app: App; text: string }[]>();

      for (const [index, next] of steps.entries()) {
        const app = apps[next.who];
        if (next.do === 'edit') {
          const text = `Edit ${index}`;
          await app.records.loadAll();
          const held = app.records.find('reflection', next.id) ?? reflection('');
          await app.records.save('reflection', next.id, { ...held, thoughts: text });
          edits.set(next.id, [...(edits.get(next.id) ?? []), { app, text }]);
        } else if (next.do === 'delete') {
          await app.records.remove('reflection', next.id);
          deleted.add(next.id);
        } else if (next.do === 'sync') {
          app.network = unreliable(next.fates);
          void app.member.syncNow();
          await pass(0);
        } else if (next.do === 'restart') {
          app.disk.kill();
          for (const each of apps) if (each.disk === app.disk) await each.start();
        } else if (next.do === 'set clock') app.clockError = next.ms;
        else await pass(next.ms);
      }

      for (const app of apps) app.network = unreliable([]);
      await pass(11 * MINUTE_MS);

      const live = server.recordsOf('ana').filter((record) => !record.deleted);
      expect(live.filter((record) => deleted.has(record.id))).toEqual([]);
      for (const [editedId, made] of edits) {
        if (deleted.has(editedId)) continue;
        const { thoughts } = live.find((record) => record.id === editedId);
        expect(made.map((each) => each.text)).toContain(thoughts);
        // With no rival, the last edit stands whatever the clock did.
        if (made.every((each) => each.app === made[0].app)) expect(thoughts).toBe(made.at(-1).text);
      }
      for (const app of apps) {
        await app.records.loadAll();
        expect([...app.records.listAll('reflection')].sort(byId)).toEqual(
          live.map((record) => ({ ...record, syncState: 'synced' })).sort(byId),
        );
        expect(app.records.unsyncedCount()).toBe(0);
        expect(app.records.activeDates()).toEqual(new Set(live.map((each) => each.localDate)));
      }
    }),
    { numRuns: Number(process.env.PROPERTY_RUNS ?? 40) },
  );
}, 600_000);
