import { DAY_MS, HOUR_MS, SECOND_MS } from '@companion/core/model/time';
import fc from 'fast-check';

import { App, holdTheClock, pass, reflection, seedReflections, thoughtsOf } from '../testing/app';
import { failure } from '../testing/fakeServer';
import { IDLE_MS, LONGEST_RETRY_MS, SOON_MS } from './scheduler';

holdTheClock();

let app: App;
beforeEach(async () => {
  app = await new App().signIn();
  await pass(SOON_MS);
  app.requests = [];
});

const stateOf = (id: string) => app.records.find('reflection', id)?.syncState;
const save = (id: string, text = id) => app.records.save('reflection', id, reflection(text));

test('a reflection made offline shows at once and syncs when the connection returns', async () => {
  app.setOnline(false);
  const saving = save('a', 'Hard evening');
  expect(thoughtsOf(app)).toEqual(['Hard evening']);
  await saving;
  await pass(HOUR_MS);
  expect(stateOf('a')).toBe('local');

  app.setOnline(true);
  await pass(SOON_MS);
  expect(stateOf('a')).toBe('synced');
  expect(app.server.recordsOf('ana')).toMatchObject([{ thoughts: 'Hard evening' }]);
});

test('sends the fields and updatedAt only, even when a whole record is saved back', async () => {
  await save('a');
  await app.records.save('reflection', 'a', { ...app.records.find('reflection', 'a') });
  await pass(SOON_MS);
  expect(app.sent('PUT').map(({ body }) => body)).toEqual([
    { ...reflection('a'), updatedAt: expect.any(String) },
  ]);
});

test('a record edited during its request stays local and is sent again', async () => {
  await save('a', 'First');
  app.network = async (_request, deliver) => {
    app.network = (_next, deliverNext) => deliverNext();
    await save('a', 'Second');
    return deliver();
  };
  await pass(SOON_MS);
  expect(app.records.find('reflection', 'a')).toMatchObject({
    thoughts: 'Second',
    syncState: 'local',
  });
  await pass(SOON_MS);
  expect(stateOf('a')).toBe('synced');
  expect(app.server.recordsOf('ana')).toMatchObject([{ thoughts: 'Second' }]);
});

test('words deleted before they were sent never leave the device', async () => {
  await save('a', 'Private');
  await app.records.remove('reflection', 'a');
  await pass(SOON_MS);
  expect(JSON.stringify(app.requests)).not.toContain('Private');
  expect(app.records.unsyncedCount()).toBe(0);
});

test('a refused record blocks nothing, is kept, and is sent again once edited', async () => {
  await save('a', 'x'.repeat(2001));
  await save('b');
  await pass(HOUR_MS);
  expect([stateOf('a'), stateOf('b')]).toEqual(['local', 'synced']);
  expect(app.sent('PUT')).toHaveLength(2);

  await app.restart();
  expect(stateOf('a')).toBe('local');
  await save('a', 'Shorter');
  await pass(SOON_MS);
  expect(stateOf('a')).toBe('synced');
});

test('records that make the server fail block neither the others nor the pull', async () => {
  app.network = ({ path }, deliver) =>
    path.includes('bad') ? Promise.reject(failure('internal')) : deliver();
  for (const id of ['bad-1', 'bad-2', 'bad-3', 'bad-4', 'good']) await save(id);
  seedReflections(app.server, 1);
  await app.member.syncNow();
  await pass(LONGEST_RETRY_MS);
  expect([stateOf('good'), stateOf('old-0'), stateOf('bad-1')]).toEqual([
    'synced',
    'synced',
    'local',
  ]);
});

test('any text reaches the server, and text that it can store is unchanged', async () => {
  const piece = fc.constantFrom('\0', '\ud83d', '\ude00', '😀', 'é', '\n', '\\', '"', 'a');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: piece }), async (text) => {
      await app.records.save('reflection', 'a', { ...reflection(text), feelings: [text] });
      await pass(SOON_MS);
      const expected = text.toWellFormed().replaceAll('\0', '');
      expect(app.server.recordsOf('ana')).toMatchObject([
        { thoughts: expected, feelings: [expected] },
      ]);
    }),
  );
});

test('backs off while the server is down, but never for longer than the cap', async () => {
  app.network = () => Promise.reject(failure('unavailable'));
  await save('a');
  await pass(4 * LONGEST_RETRY_MS);
  expect(app.sent('PUT').length).toBeLessThan(15);
  await pass(HOUR_MS);

  app.network = (_request, deliver) => deliver();
  await pass(LONGEST_RETRY_MS);
  expect(stateOf('a')).toBe('synced');
});

test('waits as long as a rate limit asks, whatever happens meanwhile', async () => {
  app.network = () => Promise.reject(failure('rate_limited', { retryAfterSec: 90 }));
  await save('a');
  await pass(SOON_MS);
  app.network = (_request, deliver) => deliver();
  await save('b');
  app.setOnline(true);
  await app.member.syncNow();
  await pass(89 * SECOND_MS);
  expect(app.requests).toHaveLength(1);
  await pass(SECOND_MS);
  expect(app.records.unsyncedCount()).toBe(0);
});

test('pulls on the slow timer', async () => {
  seedReflections(app.server, 1);
  await pass(IDLE_MS);
  expect(thoughtsOf(app)).toEqual(['Old words 0']);
});

test('a pull that is cut off carries on from its last page after a restart', async () => {
  seedReflections(app.server, 50);
  app.server.pageSize = 20;
  app.network = ({ path }, deliver) =>
    path.startsWith('/records') && app.sent('GET', '/records').length > 2
      ? Promise.reject(failure('offline'))
      : deliver();
  await app.member.syncNow();
  app.network = (_request, deliver) => deliver();
  app.requests = [];
  await app.restart();
  await app.member.syncNow();
  await app.records.loadAll();
  expect(thoughtsOf(app)).toHaveLength(50);
  expect(app.sent('GET', '/records')).toHaveLength(1);
});

test('a phone with a slow clock can edit what a fast one wrote', async () => {
  const fast = await new App(app.server).signIn();
  fast.clockError = 400 * DAY_MS;
  app.clockError = -400 * DAY_MS;
  await fast.records.save('reflection', 'a', reflection('Fast'));
  await fast.member.syncNow();
  await app.member.syncNow();
  await save('a', 'Slow');
  await app.member.syncNow();
  await fast.member.syncNow();
  expect(thoughtsOf(fast)).toEqual(['Slow']);
});
