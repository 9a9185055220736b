import { App, holdTheClock, pass, reflection, seedReflections } from '../testing/app';
import { failure } from '../testing/fakeServer';
import { createFileOutlet } from './fileOutlet';
import { gatherExport } from './gatherExport';

holdTheClock();

const mockFiles = new Map<string, string>();
const mockShared: string[] = [];
jest.mock('expo-sharing', () => ({
  shareAsync: async (uri: string) => void mockShared.push(mockFiles.get(uri)),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: class {
    exists = true;
    create() {}
    delete = () => mockFiles.clear();
  },
  File: function (_folder: unknown, uri: string) {
    return { uri, create() {}, write: (text: string) => mockFiles.set(uri, text) };
  },
}));

async function exported(app: App) {
  const file = await gatherExport(app.member, Date.now());
  return { ...file, contents: JSON.parse(file.json) };
}

test('lays unsynced additions, edits and deletions over the server’s copy', async () => {
  const app = new App();
  seedReflections(app.server, 3);
  await app.signIn();
  await pass(1000);
  app.network = ({ path }) => {
    if (path !== '/account/export') throw failure('unavailable');
    return { coachMessages: [{ text: 'Hello' }], records: app.server.recordsOf('ana') };
  };
  await app.records.save('reflection', 'new', reflection('Added'));
  await app.records.save('reflection', 'old-0', reflection('Edited', 24));
  await app.records.remove('reflection', 'old-1');

  const { contents, json, name } = await exported(app);
  expect(name).toBe('companion-2027-01-06.json');
  expect(contents).toMatchObject({ complete: true, coachMessages: [{ text: 'Hello' }] });
  expect(contents.records.map(({ thoughts, syncState }) => [thoughts, syncState])).toEqual([
    ['Edited', 'local'],
    ['Old words 2', 'synced'],
    ['Added', 'local'],
  ]);
  expect(json).not.toMatch(/token/i);
});

test('offline it holds all that the phone has, old records included, marked as partial', async () => {
  const app = new App();
  seedReflections(app.server, 400);
  await app.signIn();
  await pass(1000);
  app.setOnline(false);
  await app.restart();
  await app.records.save('reflection', 'new', reflection('Added'));

  const { contents, json, name, complete } = await exported(app);
  expect([name, complete]).toEqual(['companion-2027-01-06-partial.json', false]);
  expect(contents).toMatchObject({ complete: false, user: { id: 'ana' } });
  expect(contents.records).toHaveLength(401);
  expect(json).not.toMatch(/token/i);
});

test('the readable copy that was shared is removed after a relaunch', async () => {
  const app = await new App().start();
  await createFileOutlet(app.shared).handOver({ name: 'a.json', json: '{}', complete: true });
  expect([mockShared, mockFiles.size]).toEqual([['{}'], 1]);
  await app.restart();
  await createFileOutlet(app.shared).tidy();
  expect(mockFiles.size).toBe(0);
});
