import { setMaxListeners } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';

import { COACH_SOCKET_PATH } from '@companion/core/model/coach';
import { SECOND_MS } from '@companion/core/model/time';

import { BEAT_EVERY_MS, Connection, type ConnectionParts } from './connection';
import { MemberLimits } from './memberLimits';

/** Well past the longest message, so that one that is too long is still screened. */
const MAX_FRAME_BYTES = 128 * 1024;
/** For a peer to answer a close, where ws would wait 30 seconds. */
const CLOSE_WITHIN_MS = 2 * SECOND_MS;
/** Past the model's 20 seconds, and short of the 30 after which a container is usually killed. */
const DRAIN_WITHIN_MS = 25 * SECOND_MS;
const SERVER_OPTIONS = {
  noServer: true,
  maxPayload: MAX_FRAME_BYTES,
  closeTimeout: CLOSE_WITHIN_MS,
};

export class CoachSocket {
  readonly path = COACH_SOCKET_PATH;
  private readonly server = new WebSocketServer(SERVER_OPTIONS);
  private readonly connections = new Set<Connection>();
  private readonly limits = new MemberLimits();
  private readonly draining = new AbortController();
  private readonly stopping = new AbortController();
  private readonly parts: ConnectionParts;
  private readonly pulse = setInterval(() => this.limits.beat(), BEAT_EVERY_MS).unref();

  constructor(parts: Omit<ConnectionParts, 'limits' | 'draining' | 'stopping'>) {
    const { limits, draining, stopping } = this;
    this.parts = { ...parts, limits, draining: draining.signal, stopping: stopping.signal };
    setMaxListeners(0, draining.signal, stopping.signal);
  }

  upgrade(request: IncomingMessage, stream: Duplex, head: Buffer): void {
    this.server.handleUpgrade(request, stream, head, (socket) => {
      const connection = new Connection(socket, this.parts);
      this.connections.add(connection);
      void connection.finished.then(() => this.connections.delete(connection));
    });
  }

  /** Refuses new sockets, and closes each of the others once its replies are stored and sent. */
  async stop(): Promise<void> {
    clearInterval(this.pulse);
    this.server.close();
    this.draining.abort();
    for (const connection of this.connections) connection.closeIfIdle();
    let deadline: NodeJS.Timeout | undefined;
    await Promise.race([
      Promise.all([...this.connections].map(({ finished }) => finished)),
      new Promise((resolve) => (deadline = setTimeout(resolve, DRAIN_WITHIN_MS))),
    ]);
    clearTimeout(deadline);
    this.stopping.abort();
    for (const socket of this.server.clients) socket.terminate();
  }
}
