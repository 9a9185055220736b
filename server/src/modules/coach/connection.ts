import type { WebSocket } from 'ws';

import {
  CLOSE_UNAUTHORIZED,
  type ServerFrame,
  type UserMessageFrame,
} from '@companion/core/model/coach';
import { SECOND_MS } from '@companion/core/model/time';

import { toApiError } from '../../middlewares/errors';
import type { Member } from '../auth/signIn.service';
import type { AreaContext } from '../context';
import { readFrame, type ReadFrame } from './coach.dto';
import type { MemberLimits } from './memberLimits';
import type { ReplyService } from './reply.service';
import type { Gate } from './testMode';

export const BEAT_EVERY_MS = 30 * SECOND_MS;
const AUTH_TIMEOUT_MS = 10 * SECOND_MS;
const FRAMES_PER_BEAT = 600;
const MAX_UNREAD_BYTES = 1024 * 1024;
const CLOSE_POLICY = 1008;
const CLOSE_RESTARTING = 1012;
const CLOSE_TRY_LATER = 1013;

export interface ConnectionParts extends Pick<AreaContext, 'logger' | 'signIns'> {
  replies: ReplyService;
  gate: Gate;
  limits: MemberLimits;
  /** Aborted when the server begins to stop. */
  draining: AbortSignal;
  /** Aborted when it can wait no longer for replies. */
  stopping: AbortSignal;
}

/** One socket: its sign-in, its frames and its pulse. */
export class Connection {
  /** Settles once it is closed and done. A reply outlives its socket, so that a retry finds it. */
  readonly finished: Promise<unknown>;
  private readonly inHand = new Set<Promise<void>>();
  private member?: Promise<Member | null>;
  private heard = true;
  private frames = 0;

  constructor(
    private readonly socket: WebSocket,
    private readonly parts: ConnectionParts,
  ) {
    const deadline = setTimeout(() => {
      if (!this.member) socket.close(CLOSE_UNAUTHORIZED);
    }, AUTH_TIMEOUT_MS);
    // Its own, because pinging thousands in one go holds up every reply.
    const pulse = setInterval(() => this.beat(), BEAT_EVERY_MS);
    socket.on('close', () => {
      clearTimeout(deadline);
      clearInterval(pulse);
    });
    // ws has already begun closing with the fitting code; unheard, the event would end the process.
    socket.on('error', () => {});
    socket.on('pong', () => (this.heard = true));
    socket.on('message', (data) => {
      if (!this.admitFrame()) return;
      const work = this.receive(data.toString()).finally(() => {
        this.inHand.delete(work);
        if (parts.draining.aborted) this.closeIfIdle();
      });
      this.inHand.add(work);
    });
    this.finished = new Promise((resolve) => socket.on('close', resolve)).then(() =>
      Promise.all(this.inHand),
    );
  }

  closeIfIdle(): void {
    if (this.inHand.size === 0) this.socket.close(CLOSE_RESTARTING);
  }

  /** Drops a peer that did not answer the last beat, or does not read what it is sent. */
  private beat(): void {
    if (!this.heard || this.socket.bufferedAmount > MAX_UNREAD_BYTES)
      return this.socket.terminate();
    this.heard = false;
    this.frames = 0;
    this.socket.ping();
  }

  private get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  private admitFrame(): boolean {
    if (++this.frames > FRAMES_PER_BEAT) this.socket.close(CLOSE_POLICY);
    return this.isOpen;
  }

  private async receive(raw: string): Promise<void> {
    const frame = readFrame(raw);
    this.member ??= this.signIn(frame);
    const member = await this.member;
    if (!member) return;
    if (frame.type === 'ping') this.send({ type: 'pong' });
    if (frame.type === 'unreadable')
      this.send({ type: 'error', id: frame.id, code: 'invalid_input' });
    if (frame.type === 'user_message') await this.answer(member, frame);
  }

  private async signIn(first: ReadFrame): Promise<Member | null> {
    const { limits, logger, replies, signIns } = this.parts;
    const refuse = (): void => this.socket.close(CLOSE_UNAUTHORIZED);
    try {
      const member = first.type === 'auth' ? await signIns.authenticate(first.token) : null;
      if (!member) {
        refuse();
        return null;
      }
      if (this.isOpen) {
        this.socket.on('close', signIns.watch(member, refuse));
        this.socket.on(
          'close',
          limits.seat(member.id, () => this.socket.close(CLOSE_POLICY)),
        );
      }
      this.send({ type: 'ready', ...(await replies.standing(member.id)) });
      return member;
    } catch (error) {
      // An outage must not read as a sign-out.
      if (toApiError(error, logger).body.code === 'unauthorized') refuse();
      else this.socket.close(CLOSE_TRY_LATER);
      return null;
    }
  }

  private async answer(member: Member, message: UserMessageFrame): Promise<void> {
    const { draining, gate, limits, logger, replies, stopping } = this.parts;
    if (!limits.admitText(member.id, message.text)) return this.socket.close(CLOSE_POLICY);
    try {
      if (!(await gate(`${member.id} ${message.id}`, draining))) return;
      this.send({ type: 'typing' });
      this.send(await replies.replyTo(member.id, message, stopping));
    } catch (error) {
      if (stopping.aborted) return;
      const { code } = toApiError(error, logger).body;
      if (code === 'unauthorized') this.socket.close(CLOSE_UNAUTHORIZED);
      else this.send({ type: 'error', id: message.id, code });
    }
  }

  private send(frame: ServerFrame): void {
    if (this.isOpen) this.socket.send(JSON.stringify(frame));
  }
}
