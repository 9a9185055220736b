import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { Authorized, Get, JsonController, Req } from 'routing-controllers';
import { WebSocket, WebSocketServer } from 'ws';

import { AREA_MODULES } from './modules';
import { atOnce, tally } from './testing/apiClient';
import { serverForSuite } from './testing/testServer';

const PAGE = '<!doctype html><title>Companion</title>';
const SCRIPT = `/js/entry-${'0a'.repeat(16)}.js`;
const REPLACED_SCRIPT = '/js/replaced.js';
const AS_BROWSER = { headers: { accept: 'text/html,application/xhtml+xml,*/*;q=0.8' } };

const folder = mkdtempSync(path.join(tmpdir(), 'companion-web-'));
const WEB_DIR = path.join(folder, '.build');
mkdirSync(path.join(WEB_DIR, 'js'), { recursive: true });
writeFileSync(path.join(WEB_DIR, 'index.html'), PAGE);
// Each twin says which it is, so that a test can tell it from a file compressed on the way out.
for (const script of [SCRIPT, REPLACED_SCRIPT]) {
  writeFileSync(path.join(WEB_DIR, script), 'identity');
  writeFileSync(path.join(WEB_DIR, `${script}.br`), brotliCompressSync('br'));
  writeFileSync(path.join(WEB_DIR, `${script}.gz`), gzipSync('gzip'));
}
writeFileSync(path.join(WEB_DIR, 'index.html.gz'), gzipSync(PAGE));
writeFileSync(path.join(folder, 'outside.txt'), 'outside');
afterAll(() => rmSync(folder, { recursive: true }));

@JsonController('/sample')
class SampleController {
  @Get()
  list() {
    return ['from the API'];
  }

  @Get('/words/:count')
  words(@Req() request) {
    return 'wørd '.repeat(Number(request.params.count));
  }

  @Authorized('moderator')
  @Get('/staff')
  staff() {}

  @Get('/broken')
  broken() {
    throw new Error('private words\n    at sam@example.org');
  }
}
const sockets = new WebSocketServer({ noServer: true });
const sampleModule = {
  create: () => ({
    controllers: [new SampleController()],
    socket: {
      path: '/sample',
      upgrade: (...upgrade) => sockets.handleUpgrade(...upgrade, (socket) => socket.close(4000)),
    },
  }),
};
const server = serverForSuite({
  env: { WEB_DIR, REQUESTS_PER_MINUTE: '60' },
  modules: [...AREA_MODULES, sampleModule],
});
const open = (address, init) => fetch(server.url + address, init);

describe('the web app', () => {
  test.each(['/', '/history/123', '/sample'])('a browser at %s gets the page', async (address) => {
    const response = await open(address, AS_BROWSER);
    expect(await response.text()).toBe(PAGE);
    expect(response.headers.get('cache-control')).toBe('no-cache');
    expect(response.headers.get('vary')).toBe('Accept, Accept-Encoding');
  });

  test('the page may reach only its own host, and runs over plain http', async () => {
    const { headers } = await open('/', AS_BROWSER);
    expect(headers.get('content-security-policy')).toContain("connect-src 'self';");
    expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  });

  test.each([
    ['gzip, deflate, br', 'br'],
    ['gzip', 'gzip'],
    ['identity', 'identity'],
  ])('a browser that takes %s gets a hashed file as %s, to keep for good', async (takes, twin) => {
    const response = await open(SCRIPT, { headers: { 'accept-encoding': takes } });
    expect(await response.text()).toBe(twin);
    expect(response.headers.get('content-type')).toContain('javascript');
    expect(response.headers.get('cache-control')).toContain('immutable');
    expect(response.headers.get('vary')).toContain('Accept-Encoding');
  });

  test('a file that a new build has removed gets a readable refusal', async () => {
    expect((await open(REPLACED_SCRIPT)).headers.get('cache-control')).toBe('no-cache');
    for (const ending of ['', '.br', '.gz']) rmSync(path.join(WEB_DIR, REPLACED_SCRIPT + ending));
    const { error, headers } = await server.guest.get(REPLACED_SCRIPT);
    expect([error.code, headers.get('cache-control')]).toEqual(['not_found', 'no-store']);
  });

  test.each([
    ['/js/gone.js', 404],
    ['/..%2foutside.txt', 404],
    ['/account', 401],
    ['/health', 200],
  ])('a browser at %s does not get the page', async (address, status) => {
    const response = await open(address, AS_BROWSER);
    expect([response.status, response.headers.get('content-type')]).toEqual([
      status,
      expect.stringContaining('json'),
    ]);
  });
});

describe('the API', () => {
  test('shares a path with a page, and is never cached', async () => {
    const { data, headers } = await server.guest.get('/sample');
    expect(data).toEqual(['from the API']);
    expect(headers.get('cache-control')).toBe('no-store');
  });

  test.each([
    [10, 'gzip', null],
    [1000, 'gzip, br', 'gzip'],
    [100_000, 'gzip', 'gzip'],
    [1000, 'identity', null],
    [1000, 'gzip;q=0', null],
  ])('sends %i words to a caller that takes %s with encoding %s', async (count, takes, sent) => {
    const init = { headers: { 'accept-encoding': takes } };
    const { data, headers } = await server.guest.send(`/sample/words/${count}`, init);
    expect([headers.get('content-encoding'), data]).toEqual([sent, 'wørd '.repeat(count)]);
  });

  test('tells apart callers who arrive together, one of them signed out', async () => {
    const members = await atOnce(6, () => server.signIn());
    await server.guest.post('/auth/sign-out', { refreshToken: members[2].refreshToken });
    const answers = await atOnce(24, (n) => members[n % 6].get('/account'));
    expect(answers.map(({ data, status }) => data?.user.id ?? status)).toEqual(
      answers.map((_, n) => (n % 6 === 2 ? 401 : members[n % 6].user.id)),
    );
  });

  test('answers a reachability ping, and an unknown route', async () => {
    expect((await open('/ping', { method: 'HEAD' })).status).toBe(204);
    expect((await server.guest.post('/nowhere')).error.code).toBe('not_found');
  });

  test('keeps a fault’s words out of the reply and the log', async () => {
    const { error } = await server.guest.get('/sample/broken');
    expect(error.code).toBe('internal');
    expect(server.logs.join()).toContain('SampleController.broken');
    expect(error.message + server.logs.join()).not.toMatch(/private|sam@/);
  });

  test('reads the role afresh for each request', async () => {
    const member = await server.signIn();
    expect((await member.get('/sample/staff')).error.code).toBe('forbidden');
    await server.context.accounts.setRole(`email:${member.email}`, 'moderator');
    expect((await member.get('/sample/staff')).status).toBe(200);
  });

  test('stops one member’s flood, and not their neighbour', async () => {
    const [runaway, neighbour] = [await server.signIn(), await server.signIn()];
    expect(tally(await atOnce(65, () => runaway.get('/records')))).toEqual({
      ok: 60,
      rate_limited: 5,
    });
    expect((await neighbour.get('/records')).status).toBe(200);
  });

  test('hands a socket to its area, and refuses any other', async () => {
    const connect = (address) => once(new WebSocket(server.url + address), 'close');
    expect((await connect('/sample?x=1'))[0]).toBe(4000);
    await expect(connect('/nowhere')).rejects.toThrow('404');
  });
});
