import {
  CLOSE_UNAUTHORIZED,
  COACH_SOCKET_PATH,
  type ServerFrame,
} from '@companion/core/model/coach';

import type { AccessTokens } from '../contracts/api';
import type { CoachLink, LinkStatus } from '../contracts/coach';
import type { Connectivity } from '../contracts/connectivity';
import { createSignal } from '../support/signal';

const PING_EVERY_MS = 20_000;
const ANSWER_WITHIN_MS = 10_000;
const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 20_000;

export function createCoachLink(
  serverUrl: string,
  tokens: AccessTokens,
  connectivity: Connectivity,
): CoachLink {
  const changed = createSignal();
  let status: LinkStatus = 'connecting';
  let deliver: ((frame: ServerFrame) => void) | null = null;
  let socket: WebSocket | null = null;
  let refusedToken: string | null = null;
  let failures = 0;
  /** Grows with each hang-up, so that a token arriving late opens nothing. */
  let attempt = 0;
  let dialling = false;
  /** The one next step: a redial, a ping, or giving up on an answer. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function next(step: () => void, ms: number): void {
    clearTimeout(timer);
    timer = setTimeout(step, ms);
  }

  function become(now: LinkStatus): void {
    status = now;
    changed.emit();
  }

  function hangUp(): void {
    attempt += 1;
    dialling = false;
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function lost(): void {
    hangUp();
    // One quiet redial, so that a routine token renewal never reads as being offline.
    const quiet = failures === 0 && connectivity.isOnline();
    const wait = quiet ? 0 : Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS);
    failures += 1;
    next(dial, wait * (0.5 + Math.random() / 2));
    become(quiet ? 'connecting' : 'offline');
  }

  function ping(): void {
    socket?.send(JSON.stringify({ type: 'ping' }));
    next(lost, ANSWER_WITHIN_MS);
  }

  function hear(data: string): void {
    let frame: ServerFrame;
    try {
      frame = JSON.parse(data) as ServerFrame;
    } catch {
      return lost();
    }
    if (frame.type === 'ready') {
      failures = 0;
      dialling = false;
      become('open');
    }
    if (status === 'open') next(ping, PING_EVERY_MS);
    deliver?.(frame);
  }

  function connect(token: string): void {
    refusedToken = null;
    const opened = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}${COACH_SOCKET_PATH}`);
    socket = opened;
    opened.onopen = () => opened.send(JSON.stringify({ type: 'auth', token }));
    opened.onmessage = ({ data }) => hear(String(data));
    opened.onclose = ({ code }) => {
      if (code === CLOSE_UNAUTHORIZED) refusedToken = token;
      lost();
    };
  }

  function dial(): void {
    hangUp();
    const mine = attempt;
    dialling = true;
    next(lost, ANSWER_WITHIN_MS);
    (refusedToken ? tokens.renew(refusedToken) : tokens.current())
      .then((token) => mine === attempt && connect(token))
      .catch(() => mine === attempt && lost());
  }

  function tryNow(): void {
    if (deliver && status !== 'open' && !dialling) dial();
  }

  function onConnectivity(): void {
    if (!connectivity.isOnline()) lost();
    else if (status === 'open') ping();
    else tryNow();
  }

  const handshake = (): Promise<void> =>
    new Promise((resolve) => {
      const stop = changed.subscribe(() => {
        if (status === 'connecting') return;
        stop();
        resolve();
      });
    });

  return {
    subscribe: changed.subscribe,
    status: () => status,
    tryNow,
    open(onFrame) {
      deliver = onFrame;
      const stopWatching = connectivity.subscribe(onConnectivity);
      become(connectivity.isOnline() ? 'connecting' : 'offline');
      dial();
      return () => {
        deliver = null;
        stopWatching();
        hangUp();
        become('offline');
      };
    },
    async send(frame) {
      if (dialling || status === 'connecting') await handshake();
      if (status !== 'open' || !socket) return false;
      socket.send(JSON.stringify(frame));
      // On a poor signal a socket can be dead and look open. This finds out in time to send again.
      ping();
      return true;
    },
  };
}
