import type { CoachPage, ServerFrame } from '@companion/core/model/coach';
import { LIMITS } from '@companion/core/model/limits';
import { screenForRisk } from '@companion/core/safety/screenForRisk';

import type { Member } from '../contracts/auth';
import type { CoachLink, Conversation, Thread, Turn, Unanswered } from '../contracts/coach';
import type { Slot } from '../contracts/deviceValues';
import { createSignal } from '../support/signal';
import { coalesce, ignore } from '../support/turns';
import {
  copyOf,
  latestFlagged,
  stampAfter,
  turnsOf,
  withServerCopy,
  withTurns,
  worthKeeping,
  type ThreadCopy,
} from './coachTurns';

const REPLY_WITHIN_MS = 30_000;
const FIRST_PAGE_WAIT_MS = 700;
const EXCERPT_LENGTH = 200;
const MESSAGES = '/coach/messages';
const KEPT_TURNS: Slot<Turn[]> = { key: 'coach-turns-1', empty: [] };
const COPY: Slot<ThreadCopy | null> = { key: 'coach-thread-1', empty: null };

export function createConversation(
  { api, values, cache, account }: Pick<Member, 'api' | 'values' | 'cache' | 'account'>,
  link: CoachLink,
  newId: () => string,
): Conversation {
  const changed = createSignal();
  const deadlines = new Map<string, ReturnType<typeof setTimeout>>();
  /** Messages that a socket took and has not answered. */
  const underWay = new Set<string>();
  /** Grows with each clearing, so that a stale page is dropped. */
  let edition = 0;
  let wholeUntil: string | null = null;
  let opened = Promise.resolve();
  let thread: Thread = {
    turns: values.get(KEPT_TURNS),
    flagged: latestFlagged(values.get(KEPT_TURNS)),
    history: 'opening',
    olderCursor: null,
    remaining: null,
    coach: null,
  };

  function update(change: Partial<Thread>): void {
    thread = { ...thread, ...change, flagged: latestFlagged(change.turns ?? thread.turns) };
    const kept = change.turns && worthKeeping(change.turns);
    if (kept && JSON.stringify(kept) !== JSON.stringify(values.get(KEPT_TURNS))) {
      values.set(KEPT_TURNS, kept).catch(ignore);
    }
    changed.emit();
  }

  const keepCopy = coalesce(async () => {
    await opened;
    const { turns, olderCursor } = thread;
    await cache.write(COPY, copyOf({ turns, olderCursor, wholeUntil }));
  });

  async function openCopy(): Promise<void> {
    const copy = await cache.read(COPY);
    if (!copy) {
      // A moment for the server to answer, so that a greeting does not flash before a long thread.
      const giveUp = () => thread.history === 'opening' && update({ history: 'loading' });
      return void setTimeout(giveUp, FIRST_PAGE_WAIT_MS);
    }
    wholeUntil = copy.wholeUntil;
    const turns = withTurns(thread.turns, copy.turns);
    update({ turns, olderCursor: copy.olderCursor, history: 'loading' });
  }

  function revise(id: string, change: (turn: Turn) => Turn): void {
    update({ turns: thread.turns.map((turn) => (turn.id === id ? change(turn) : turn)) });
  }

  function stopWaiting(id: string): void {
    clearTimeout(deadlines.get(id));
    deadlines.delete(id);
    underWay.delete(id);
  }

  function mark(id: string, unanswered: Unanswered): void {
    stopWaiting(id);
    revise(id, (turn) => (turn.reply ? turn : { ...turn, unanswered }));
  }

  async function send({ id, text, flaggedRisk, riskKind }: Turn): Promise<void> {
    const risk = riskKind ? { flaggedRisk, riskKind } : {};
    if (await link.send({ type: 'user_message', id, text, ...risk })) underWay.add(id);
    else mark(id, 'offline');
  }

  /** Puts the turn last, in place of any earlier try of it. */
  function append(turn: Omit<Turn, 'createdAt'>): void {
    const others = thread.turns.filter(
      (one) => one.id !== turn.id && one.unanswered !== 'too-long',
    );
    const added = { ...turn, createdAt: stampAfter(others, Date.now()) };
    update({ turns: [...others, added] });
    if (turn.unanswered !== 'waiting') return;
    stopWaiting(turn.id);
    deadlines.set(
      turn.id,
      setTimeout(() => mark(turn.id, 'failed'), REPLY_WITHIN_MS),
    );
    link.tryNow();
    void send(added);
  }

  const refresh = coalesce(async () => {
    const mine = edition;
    try {
      // The request leaves while the phone's own copy is still being read.
      const [page, { turns: before, remaining: remainingBefore }] = await Promise.all([
        api.call<CoachPage>('GET', MESSAGES),
        opened.then(() => thread),
      ]);
      if (mine !== edition) return;
      const listed = new Set(page.exchanges.map(({ id }) => id));
      // Unless the page joins on to what is held, another phone may have cleared that or added to it.
      const joins = page.next !== null && wholeUntil !== null && listed.has(wholeUntil);
      const stale = new Set(
        joins ? [] : before.filter(({ id, reply }) => reply && !listed.has(id)).map(({ id }) => id),
      );
      wholeUntil = page.exchanges[0]?.id ?? null;
      update({
        turns: withTurns(
          thread.turns.filter(({ id }) => !stale.has(id)),
          turnsOf(page),
        ),
        history: 'loaded',
        olderCursor: joins ? thread.olderCursor : page.next,
        remaining: thread.remaining === remainingBefore ? page.remaining : thread.remaining,
        coach: page.coach,
      });
      void keepCopy();
    } catch {
      await opened;
      if (mine === edition && thread.history !== 'loaded') update({ history: 'failed' });
    }
  });

  function hear(frame: ServerFrame, onLimit: (text: string) => void): void {
    if (frame.type === 'ready') {
      update({ coach: frame.coach, remaining: frame.remaining });
      // The last socket died with these. The server answers and charges each id once.
      const lost = thread.turns.filter(
        (turn) => underWay.has(turn.id) && turn.unanswered === 'waiting',
      );
      lost.forEach((turn) => void send(turn));
      void refresh();
    } else if (frame.type === 'coach_message') {
      const { id, text, suggestions, action, answeredBy, flaggedRisk, riskKind } = frame;
      const reply = { text, suggestions, action, answeredBy };
      if (flaggedRisk) account.raiseCrisisFlag();
      stopWaiting(id);
      revise(id, (turn) => withServerCopy(turn, { ...turn, flaggedRisk, riskKind, reply }));
      update({ remaining: frame.remaining });
      void keepCopy();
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
    const last = thread.turns.at(-1);
    // A double tap must not spend two of the day's messages.
    if (last?.unanswered === 'waiting' && last.text === text) return true;
    const verdict = screenForRisk(text);
    if (verdict.flagged) account.raiseCrisisFlag();
    const tooLong = text.length > LIMITS.coachMessage;
    if (!verdict.flagged && (tooLong || link.status() === 'offline')) {
      link.tryNow();
      return false;
    }
    append({
      id: newId(),
      text: tooLong ? `${text.slice(0, EXCERPT_LENGTH)}…` : text,
      flaggedRisk: verdict.flagged,
      riskKind: verdict.flagged ? verdict.kind : null,
      reply: null,
      unanswered: tooLong ? 'too-long' : 'waiting',
    });
    return !tooLong;
  }

  return {
    subscribe: changed.subscribe,
    thread: () => thread,
    link,
    say,
    refresh,
    retry({ id }) {
      const turn = thread.turns.find((one) => one.id === id);
      if (turn && !turn.reply) append({ ...turn, unanswered: 'waiting' });
    },
    start(onLimit) {
      opened = openCopy();
      const close = link.open((frame) => hear(frame, onLimit));
      return () => {
        edition += 1;
        close();
        deadlines.forEach((deadline) => clearTimeout(deadline));
      };
    },
    async loadOlder() {
      const { olderCursor } = thread;
      if (!olderCursor) return;
      const mine = edition;
      const path = `${MESSAGES}?before=${encodeURIComponent(olderCursor)}`;
      const page = await api.call<CoachPage>('GET', path);
      if (mine !== edition || olderCursor !== thread.olderCursor) return;
      update({ turns: withTurns(thread.turns, turnsOf(page)), olderCursor: page.next });
      void keepCopy();
    },
    async clear() {
      await Promise.all([api.call('DELETE', MESSAGES), opened]);
      edition += 1;
      wholeUntil = null;
      update({ turns: [], olderCursor: null, history: 'loaded' });
      await keepCopy();
    },
    report: (id) => api.call('POST', `${MESSAGES}/${id}/report`),
  };
}
