import { createCoachLink } from './coachLink';

let sockets;
let close;

class FakeSocket {
  sent = [];
  constructor() {
    sockets.push(this);
  }
  send = (data) => this.sent.push(JSON.parse(data));
  close = jest.fn();
  accept() {
    this.onopen();
    this.onmessage({ data: '{"type":"ready"}' });
  }
}

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

async function openLink() {
  const tokens = { current: async () => 'old', renew: async () => 'new' };
  const connectivity = { isOnline: () => true, subscribe: () => () => undefined };
  const link = createCoachLink('https://companion.test', tokens, connectivity);
  close = link.open(() => undefined);
  await pass(0);
  return link;
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  globalThis.WebSocket = FakeSocket;
});
afterEach(() => jest.useRealTimers());

test('a refused token is renewed without reading as offline', async () => {
  const link = await openLink();
  sockets[0].onclose({ code: 4401 });
  expect(link.status()).toBe('connecting');
  await pass(1);
  sockets[1].accept();
  expect(sockets[1].sent).toEqual([{ type: 'auth', token: 'new' }]);
});

test('an unanswered ping replaces the socket', async () => {
  await openLink();
  sockets[0].accept();
  await pass(30_001);
  expect(sockets[0].sent.at(-1)).toEqual({ type: 'ping' });
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('a message is dropped when the handshake fails, and never sent later', async () => {
  const link = await openLink();
  const sending = link.send({ type: 'user_message', id: 'a', text: 'Hello' });
  sockets[0].onclose({ code: 1006 });
  await pass(1);
  sockets[1].onclose({ code: 1006 });
  expect(await sending).toBe(false);
  await pass(2000);
  sockets[2].accept();
  expect(sockets[2].sent.map(({ type }) => type)).toEqual(['auth']);
});

test('closing ends the socket for good', async () => {
  await openLink();
  close();
  await pass(120_000);
  expect(sockets).toHaveLength(1);
  expect(sockets[0].close).toHaveBeenCalled();
});
