import { setMaxListeners } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';

import { COACH_SOCKET_PATH } from '@companion/core/model/coach';
import { SECOND_MS } from '@companion/core/model/time';

import { Connection, type ConnectionParts } from './connection';

const BEAT_EVERY_MS = 30 * SECOND_MS;
/** Well past the longest message, so that one that is too long is still screened. */
const MAX_FRAME_BYTES = 128 * 1024;

export class CoachSocket {
  readonly path = COACH_SOCKET_PATH;
  private readonly server = new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES });
  private readonly connections = new Set<Connection>();
  private readonly stopping = new AbortController();
  private readonly pulse = setInterval(() => {
    for (const connection of this.connections) connection.beat();
  }, BEAT_EVERY_MS).unref();

  constructor(private readonly parts: Omit<ConnectionParts, 'stopping'>) {
    setMaxListeners(0, this.stopping.signal);
  }

  upgrade(request: IncomingMessage, stream: Duplex, head: Buffer): void {
    this.server.handleUpgrade(request, stream, head, (socket) => {
      const connection = new Connection(socket, { ...this.parts, stopping: this.stopping.signal });
      this.connections.add(connection);
      socket.on('close', () => this.connections.delete(connection));
    });
  }

  stop(): void {
    clearInterval(this.pulse);
    this.stopping.abort();
    this.server.close();
    for (const socket of this.server.clients) socket.terminate();
  }
}
