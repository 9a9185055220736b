import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { WebSocket, type ClientOptions } from 'ws';

import type { ServerFrame } from '@companion/core/model/coach';

import type { ApiClient } from '../../../testing/apiClient';

export interface SocketClient {
  socket: WebSocket;
  /** The close code. */
  closed: Promise<number>;
  send(frame: unknown): void;
  /** The next frame other than `typing`. Rejects if the socket closes first. */
  next(): Promise<ServerFrame>;
  say(text: string, fields?: object): Promise<ServerFrame>;
}

export async function openSocket(
  { url }: { url: string },
  options?: ClientOptions,
): Promise<SocketClient> {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/coach`, options);
  const messages = on(socket, 'message', { close: ['close'] });
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  const send = (frame: unknown): void => socket.send(JSON.stringify(frame));
  const next = async (): Promise<ServerFrame> => {
    const { done, value } = await messages.next();
    if (done) throw new Error(`The socket closed with ${await closed}`);
    const frame: ServerFrame = JSON.parse(String(value[0]));
    return frame.type === 'typing' ? next() : frame;
  };
  const say: SocketClient['say'] = (text, fields) => {
    send({ type: 'user_message', id: randomUUID(), text, ...fields });
    return next();
  };
  return { socket, closed, send, next, say };
}

export async function connect(member: ApiClient): Promise<SocketClient & { ready: ServerFrame }> {
  const client = await openSocket(member);
  client.send({ type: 'auth', token: member.accessToken });
  return { ...client, ready: await client.next() };
}
