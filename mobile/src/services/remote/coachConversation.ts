import type { CoachPage, ServerFrame } from '@companion/core/model/coach';
import { LIMITS } from '@companion/core/model/limits';
import { screenForRisk } from '@companion/core/safety/screenForRisk';

import type { Member } from '../contracts/auth';
import type { CoachLink, Conversation, Thread, Turn, Unanswered } from '../contracts/coach';
import type { Slot } from '../contracts/deviceValues';
import { createSignal } from '../support/signal';
import { ignore } from '../support/turns';
import { latestFlagged, withPage, withServerCopy, worthKeeping } from './coachTurns';

const REPLY_WITHIN_MS = 30_000;
const EXCERPT_LENGTH = 200;
const MESSAGES = '/coach/messages';
const KEPT_TURNS: Slot<Turn[]> = { key: 'coach-turns-1', empty: [] };

export function createConversation(
  { api, values, account }: Pick<Member, 'api' | 'values' | 'account'>,
  link: CoachLink,
  newId: () => string,
): Conversation {
  const changed = createSignal();
  const deadlines = new Map<string, ReturnType<typeof setTimeout>>();
  /** Grows with each refresh and clearing, so that a stale page is dropped. */
  let edition = 0;
  let thread: Thread = {
    turns: values.get(KEPT_TURNS),
    flagged: latestFlagged(values.get(KEPT_TURNS)),
    history: 'loading',
    olderCursor: null,
    remaining: null,
    coach: null,
  };

  function update(change: Partial<Thread>): void {
    thread = { ...thread, ...change, flagged: latestFlagged(change.turns ?? thread.turns) };
    if (change.turns) values.set(KEPT_TURNS, worthKeeping(change.turns)).catch(ignore);
    changed.emit();
  }

  function revise(id: string, change: (turn: Turn) => Turn): void {
    update({ turns: thread.turns.map((turn) => (turn.id === id ? change(turn) : turn)) });
  }

  function mark(id: string, unanswered: Unanswered): void {
    clearTimeout(deadlines.get(id));
    deadlines.delete(id);
    revise(id, (turn) => (turn.reply ? turn : { ...turn, unanswered }));
  }

  async function transmit({ id, text, flaggedRisk, riskKind }: Turn): Promise<void> {
    mark(id, 'waiting');
    deadlines.set(
      id,
      setTimeout(() => mark(id, 'failed'), REPLY_WITHIN_MS),
    );
    link.tryNow();
    const risk = riskKind ? { flaggedRisk, riskKind } : {};
    if (!(await link.send({ type: 'user_message', id, text, ...risk }))) mark(id, 'offline');
  }

  async function refresh(): Promise<void> {
    const mine = ++edition;
    // The server's word replaces these, since another phone may have cleared them.
    const settled = new Set(thread.turns.filter((turn) => turn.reply).map((turn) => turn.id));
    const { remaining: remainingBefore } = thread;
    try {
      const { exchanges, next, remaining, coach } = await api.call<CoachPage>('GET', MESSAGES);
      if (mine !== edition) return;
      for (const { id } of exchanges) settled.delete(id);
      update({
        turns: withPage(
          thread.turns.filter((turn) => !settled.has(turn.id)),
          exchanges,
        ),
        history: 'loaded',
        olderCursor: next,
        remaining: thread.remaining === remainingBefore ? remaining : thread.remaining,
        coach,
      });
    } catch {
      if (mine === edition && thread.history === 'loading') update({ history: 'failed' });
    }
  }

  function hear(frame: ServerFrame, onLimit: (text: string) => void): void {
    if (frame.type === 'ready') {
      update({ coach: frame.coach, remaining: frame.remaining });
      void refresh();
    } else if (frame.type === 'coach_message') {
      const { id, text, suggestions, action, answeredBy, flaggedRisk, riskKind } = frame;
      const reply = { text, suggestions, action, answeredBy };
      if (flaggedRisk) account.raiseCrisisFlag();
      revise(id, (turn) => withServerCopy(turn, { ...turn, flaggedRisk, riskKind, reply }));
      update({ remaining: frame.remaining });
    } else if (frame.type === 'error') {
      const turn = thread.turns.find(({ id }) => id === frame.id);
      if (!turn || turn.reply) return;
      mark(turn.id, frame.code === 'rate_limited' ? 'too-fast' : 'failed');
      if (frame.code !== 'limit_reached' || turn.flaggedRisk) return;
      onLimit(turn.text);
      update({ turns: thread.turns.filter(({ id }) => id !== turn.id), remaining: 0 });
    }
  }

  function say(text: string): boolean {
    const verdict = screenForRisk(text);
    if (verdict.flagged) account.raiseCrisisFlag();
    const tooLong = text.length > LIMITS.coachMessage;
    if (!verdict.flagged && (tooLong || link.status() === 'offline')) {
      link.tryNow();
      return false;
    }
    const turn: Turn = {
      id: newId(),
      text: tooLong ? `${text.slice(0, EXCERPT_LENGTH)}…` : text,
      flaggedRisk: verdict.flagged,
      riskKind: verdict.flagged ? verdict.kind : null,
      createdAt: new Date().toISOString(),
      reply: null,
      unanswered: tooLong ? 'too-long' : 'waiting',
    };
    update({ turns: [...thread.turns.filter((one) => one.unanswered !== 'too-long'), turn] });
    if (!tooLong) void transmit(turn);
    return !tooLong;
  }

  return {
    subscribe: changed.subscribe,
    thread: () => thread,
    link,
    say,
    refresh,
    retry: (turn) => void transmit(turn),
    start(onLimit) {
      const close = link.open((frame) => hear(frame, onLimit));
      return () => {
        edition += 1;
        close();
        deadlines.forEach((deadline) => clearTimeout(deadline));
      };
    },
    async loadOlder() {
      if (!thread.olderCursor) return;
      const mine = edition;
      const path = `${MESSAGES}?before=${encodeURIComponent(thread.olderCursor)}`;
      const { exchanges, next } = await api.call<CoachPage>('GET', path);
      if (mine === edition) update({ turns: withPage(thread.turns, exchanges), olderCursor: next });
    },
    async clear() {
      await api.call('DELETE', MESSAGES);
      edition += 1;
      update({ turns: [], olderCursor: null, history: 'loaded' });
    },
    report: (id) => api.call('POST', `${MESSAGES}/${id}/report`),
  };
}
