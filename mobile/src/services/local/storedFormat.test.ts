import { App, holdTheClock, pass, reflection, thoughtsOf } from '../testing/app';
import formatOne from '../testing/format1.json';
import { MAX_ENTRY_LENGTH } from './vault';

holdTheClock();

const DRAFT = { key: 'draft', empty: '' };
const FEED = { key: 'feed', empty: [] };

// The fixture was written by format 1 and is never regenerated. A new format adds its own.
test('what format 1 stored still opens', async () => {
  const app = new App();
  app.disk.entries = new Map(Object.entries(formatOne.entries));
  app.disk.keychain = new Map(Object.entries(formatOne.keychain));
  app.setOnline(false);
  await app.start();

  expect(app.member.account.get().user.alias).toBe('Quiet Harbour');
  expect(await app.member.tokens.current()).toBe('access-token-1');
  expect(app.member.values.get(DRAFT)).toBe('Half a thought');
  expect(await app.member.cache.read(FEED)).toEqual(['A post']);
  expect(app.shared.get({ key: 'country', empty: null })).toBe('IE');
  expect(app.records.unsyncedCount()).toBe(2);
  expect(app.records.activeDates().size).toBe(31);
  await app.records.loadAll();
  expect(thoughtsOf(app)).toHaveLength(31);
  expect(thoughtsOf(app)[0]).toBe('Not sent yet, café 🌊');
  expect(app.records.find('reflection', 'old-30')).toMatchObject({ thoughts: 'Old words 30' });

  app.setOnline(true);
  app.server.accessTokens.set('access-token-1', 'ana');
  await app.member.syncNow();
  expect(app.sent('DELETE')).toMatchObject([{ path: '/records/reflection/old-3' }]);
  expect(app.sent('GET', '/records')).toMatchObject([{ path: '/records?cursor=32' }]);
});

test('raw storage shows no words, dates, tokens or keys', async () => {
  const app = await new App().signIn();
  await app.records.save('reflection', 'a', reflection('Secret words'));
  await app.member.values.set(DRAFT, 'Secret draft');
  await app.member.cache.write(FEED, ['Secret post']);
  await app.shared.set(DRAFT, 'Secret country');

  const raw = [...app.disk.entries]
    .map(([name, text]) => `${name} ${text} ${Buffer.from(text, 'base64').toString('latin1')}`)
    .join('\n');
  expect(raw).not.toMatch(/Secret|reflection|2027-01|-token-|Harbour|example\.com/);
  for (const key of app.disk.keychain.values()) expect(raw).not.toContain(key);
});

test('one file cannot pass for another', async () => {
  const app = await new App().signIn();
  await app.member.values.set(DRAFT, 'Draft');
  const { disk } = app;
  disk.entries.set(disk.nameOf(/\/values$/), disk.entries.get(disk.nameOf(/\/session$/)));
  expect((await app.restart()).auth.state().status).toBe('unreadable');
});

test('a burst of keystrokes shows each one and shares its writes', async () => {
  const app = await new App().signIn();
  app.disk.written = [];
  for (const text of ['I', 'I f', 'I feel']) {
    void app.member.values.set(DRAFT, text);
    expect(app.member.values.get(DRAFT)).toBe(text);
  }
  await pass(0);
  expect(app.disk.written).toHaveLength(1);
  expect((await app.restart()).member.values.get(DRAFT)).toBe('I feel');
  await app.member.values.clear(DRAFT);
  expect((await app.restart()).member.values.get(DRAFT)).toBe('');
});

test('a cache entry too large for Android is dropped, with its older copy', async () => {
  const { cache } = (await new App().signIn()).member;
  await cache.write(FEED, ['Old']);
  await cache.write(FEED, ['x'.repeat(MAX_ENTRY_LENGTH)]);
  expect(await cache.read(FEED)).toEqual([]);
});
