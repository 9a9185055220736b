import fc from 'fast-check';

import { TOOL_IDS } from '../../model/records';
import { MINUTE_MS } from '../../model/time';
import { spendsAllowance } from '../allowances';
import { MEAL_STAGES } from './meal';
import { elapsedAt, reduceSession } from './session';
import { recordChange, sessionRecord } from './sessionRecord';
import { anySituation, begin, T0 } from './testing/sessions';
import { safeTools } from './toolOrder';

/** Each step is [minutes since the start, event type, the event's other fields]. */
const play = (session, ...steps) =>
  steps.reduce(
    (state, [minutes, type, rest]) =>
      reduceSession(state, { type, ...rest }, T0 + minutes * MINUTE_MS),
    session,
  );
const rated = (session, intensity) => play(session, [10, 'seen'], [10, 'rate', { intensity }]);
const ended = (session, intensity, outcome) =>
  play(rated(session, intensity), [10, 'choose-outcome', { outcome }]);

test('ten minutes, a rating and an outcome make the record', () => {
  expect(sessionRecord(begin())).toMatchObject({ outcome: null, endedAt: null, durationSec: 0 });
  const done = ended(begin(), 3, 'rode_out');
  expect(done.stage).toBe('closed');
  expect(sessionRecord(done)).toMatchObject({
    intensityBefore: 8,
    intensityAfter: 3,
    outcome: 'rode_out',
    durationSec: 600,
    endedAt: '2027-01-06T02:10:00.000Z',
    localDate: '2027-01-06',
  });
});

test('time goes on while the phone is locked, and stands still while paused', () => {
  expect(play(begin(), [2, 'seen'], [7, 'seen']).elapsedMs).toBe(7 * MINUTE_MS);
  expect(play(begin(), [2, 'pause'], [7, 'resume'], [8, 'seen']).elapsedMs).toBe(3 * MINUTE_MS);
});

test('a clock set back by an hour neither rewinds nor freezes the session', () => {
  expect(play(begin(), [2, 'seen'], [-58, 'seen'], [-57, 'seen']).elapsedMs).toBe(3 * MINUTE_MS);
});

test('thirty minutes away is a finished timer, and more than that is abandoned', () => {
  expect(play(begin(), [2, 'seen'], [32, 'seen']).stage).toBe('rating');
  expect(sessionRecord(play(begin(), [2, 'seen'], [33, 'seen']))).toMatchObject({
    outcome: 'abandoned',
    durationSec: 120,
    endedAt: '2027-01-06T02:02:00.000Z',
  });
});

test('leaving within a minute spends nothing, even when it is noticed much later', () => {
  const spends = (...steps) => spendsAllowance(sessionRecord(play(begin(), ...steps)));
  expect(spends([0.5, 'leave'])).toBe(false);
  expect(spends([0.5, 'seen'], [90, 'seen'])).toBe(false);
  expect(spends([1, 'leave'])).toBe(true);
});

test('acting on an urge, or partly on one to purge, leads to aftercare', () => {
  expect(play(begin(), [1, 'choose-outcome', { outcome: 'acted' }]).stage).toBe('aftercare');
  expect(ended(begin({ urgeType: 'purge' }), 3, 'partly').stage).toBe('aftercare');
  expect(ended(begin(), 3, 'partly').stage).toBe('closed');
});

test('an urge that is still intense can have more time in the same session', () => {
  const offered = ended(begin(), 8, 'rode_out');
  expect(offered.stage).toBe('what-next');
  const again = play(
    offered,
    [11, 'extend'],
    [16, 'seen'],
    [16, 'rate', { intensity: 4 }],
    [16, 'choose-outcome', { outcome: 'rode_out' }],
  );
  expect(again.id).toBe(offered.id);
  expect(sessionRecord(again)).toMatchObject({ durationSec: 900, intensityAfter: 4 });
});

test('a skipped rating stays empty', () => {
  expect(ended(begin(), null, 'rode_out')).toMatchObject({ stage: 'closed', intensityAfter: null });
});

test('a change of tool keeps the time left, but a meal gets its full time', () => {
  const changed = play(begin(), [4, 'change-tool', { toolId: 'paced-breathing' }]);
  expect(changed).toMatchObject({ lengthMs: 10 * MINUTE_MS, scriptFromMs: 4 * MINUTE_MS });
  const leadIn = begin({ urgeType: 'restrict', toolId: 'paced-breathing', minutes: 2 });
  expect(play(leadIn, [2, 'seen'], [2, 'change-tool', { toolId: 'eat-regularly' }])).toMatchObject({
    stage: 'tool',
    mealStage: 'choose',
    lengthMs: 12 * MINUTE_MS,
  });
});

test('a hungry member with a binge urge is offered distraction only after eating', () => {
  const hungry = begin({ foodDue: true, toolId: 'eat-regularly' });
  const distract = [2, 'change-tool', { toolId: 'delay-distract' }];
  expect(play(hungry, distract).toolId).toBe('eat-regularly');
  expect(play(hungry, [1, 'reach-meal-stage', { mealStage: 'after' }], distract).toolId).toBe(
    'delay-distract',
  );
});

test('time passing is written once, when it spends the free session', () => {
  const session = begin();
  const at = (minutes) => play(session, [minutes, 'seen']);
  expect(recordChange(at(0.25), at(0.5))).toBeNull();
  expect(recordChange(at(0.9), at(1.1))).toEqual({ durationSec: 66 });
  expect(recordChange(at(2), at(3))).toBeNull();
});

const intensity = fc.integer({ min: 0, max: 10 });
const anyEvent = fc.oneof(
  fc.record({
    type: fc.constantFrom('seen', 'pause', 'resume', 'extend', 'finish', 'back', 'continue'),
  }),
  fc.record({ type: fc.constant('change-tool'), toolId: fc.constantFrom(...TOOL_IDS) }),
  fc.record({ type: fc.constant('reach-meal-stage'), mealStage: fc.constantFrom(...MEAL_STAGES) }),
  fc.record({ type: fc.constantFrom('check-in', 'rate'), intensity }),
  fc.record({
    type: fc.constant('choose-outcome'),
    outcome: fc.constantFrom('rode_out', 'partly', 'acted'),
  }),
);
const anyGap = fc.oneof(
  { weight: 12, arbitrary: fc.nat(3 * MINUTE_MS) },
  { weight: 1, arbitrary: fc.integer({ min: -60 * MINUTE_MS, max: 60 * MINUTE_MS }) },
);

test('whatever happens, and whatever the clock does, the session stays sound', () => {
  const steps = fc.array(fc.tuple(anyGap, anyEvent), { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(anySituation, steps, (situation, events) => {
      let session = begin({ ...situation, toolId: safeTools(situation)[0] });
      let now = T0;
      for (const [gap, event] of events) {
        now += gap;
        // Going through JSON is what a killed process does to it.
        const next = reduceSession(JSON.parse(JSON.stringify(session)), event, now);
        expect(next.elapsedMs).toBeGreaterThanOrEqual(session.elapsedMs);
        expect(next.elapsedMs).toBeLessThanOrEqual(next.lengthMs);
        expect(next.lengthMs - next.elapsedMs).toBeLessThanOrEqual(30 * MINUTE_MS);
        if (next.stage === 'tool')
          expect(next.lengthMs - next.scriptFromMs).toBeGreaterThanOrEqual(2 * MINUTE_MS);
        expect(next.endedAt ?? T0).toBeGreaterThanOrEqual(T0);
        if (next.urgeType === 'restrict') expect(next.toolId).not.toBe('delay-distract');
        if (session.outcome !== null && session.outcome !== 'abandoned') {
          expect(['rode_out', 'partly', 'acted']).toContain(next.outcome);
        }
        if (next.stage === 'closed') expect(next.outcome).not.toBeNull();
        if (session.stage === 'closed') expect(next).toEqual(session);
        session = next;
      }
    }),
  );
});

test('the time shown does not depend on how often the session was looked at', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(MINUTE_MS), { maxLength: 25 }), (gaps) => {
      let now = T0;
      let session = begin();
      for (const gap of gaps) session = reduceSession(session, { type: 'seen' }, (now += gap));
      expect(session.elapsedMs).toBe(elapsedAt(begin(), now));
    }),
  );
});
