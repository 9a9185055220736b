import { App, holdTheClock, pass, reflection, seedReflections, thoughtsOf } from '../testing/app';
import { failure } from '../testing/fakeServer';

holdTheClock();

/** A phone that synced an addition, an edit and a deletion, which a restore then took back. */
async function afterRestore(): Promise<App> {
  const app = await new App().signIn();
  seedReflections(app.server, 60);
  await app.member.syncNow();
  const restore = app.server.backUp();
  await app.records.save('reflection', 'new', reflection('New'));
  await app.records.save('reflection', 'old-40', reflection('Edited', 24 * 41));
  await app.records.remove('reflection', 'old-50');
  await app.member.syncNow();
  await app.restart();
  restore();
  app.requests = [];
  return app;
}

function expectNothingLost({ server }: App): void {
  const live = server.recordsOf('ana').filter(({ deleted }) => !deleted);
  const thoughts = live.map((record) => record.thoughts);
  expect(thoughts).toHaveLength(60);
  expect(thoughts).toEqual(expect.arrayContaining(['New', 'Edited']));
  expect(thoughts).not.toContain('Old words 50');
}

test('a restored server is sent what it lost, and nothing else', async () => {
  const app = await afterRestore();
  await app.member.syncNow();
  expectNothingLost(app);
  expect([app.sent('PUT').length, app.sent('DELETE').length]).toEqual([2, 1]);
  expect(app.records.unsyncedCount()).toBe(0);
});

test('a kill after the restore is noticed loses nothing', async () => {
  const app = await afterRestore();
  app.network = ({ path }, deliver) => {
    if (path.startsWith('/records')) throw failure('offline');
    return deliver();
  };
  await app.member.syncNow();
  app.network = (_request, deliver) => deliver();
  await app.restart();
  await app.member.syncNow();
  expectNothingLost(app);
});

test.each([true, false])(
  'a restore that ends the sign-in drops nothing (the server says it was restored: %s)',
  async (answers) => {
    const app = await afterRestore();
    app.server.accessTokens.clear();
    app.server.refreshTokens.clear();
    app.network = ({ path }, deliver) => {
      if (path === '/lineage' && !answers) throw failure('offline');
      return deliver();
    };
    await app.member.syncNow();
    await app.auth.closeExpired();
    await pass(0);

    app.network = (_request, deliver) => deliver();
    await app.signIn();
    await app.member.syncNow();
    expectNothingLost(app);
    await app.records.loadAll();
    expect(thoughtsOf(app)).toHaveLength(60);
  },
);
