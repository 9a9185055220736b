import fc from 'fast-check';

import { TOOL_IDS, URGE_TYPES, type UrgeSession } from '../../../model/records';
import { SESSION } from '../../../model/testing/samples';
import { startSession, type RunningSession, type SessionStart } from '../session';

export const T0 = Date.parse('2027-01-06T02:00:00Z');

export function begin(start: Partial<SessionStart> = {}): RunningSession {
  return startSession(
    {
      id: 'running',
      urgeType: 'binge',
      foodDue: false,
      intensityBefore: 8,
      toolId: 'urge-surfing',
      minutes: 10,
      fromCoach: false,
      variant: 0,
      stamp: { localDate: '2027-01-06', localHour: 2 },
      ...start,
    },
    T0,
  );
}

export function pastSession(
  fields: Partial<UrgeSession & { id: string }> = {},
): UrgeSession & { id: string } {
  return { id: 'past', ...SESSION, ...fields };
}

export const anySituation = fc.record({
  urgeType: fc.constantFrom(...URGE_TYPES),
  foodDue: fc.boolean(),
});

export const anyHistory = fc.array(
  fc
    .record({
      urgeType: fc.constantFrom(...URGE_TYPES),
      toolId: fc.constantFrom(...TOOL_IDS),
      outcome: fc.constantFrom('rode_out', 'rode_out', 'rode_out', 'acted', 'abandoned', null),
    })
    .map(pastSession),
  { maxLength: 80, size: 'max' },
);
