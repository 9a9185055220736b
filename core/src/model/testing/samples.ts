import type { Reflection, UrgeSession } from '../records';

const at = '2027-01-06T02:00:00.000Z';

export const SESSION = {
  urgeType: 'binge',
  intensityBefore: 8,
  intensityAfter: 3,
  toolId: 'urge-surfing',
  durationSec: 600,
  outcome: 'rode_out',
  startedAt: at,
  endedAt: '2027-01-06T02:10:00.000Z',
  localDate: '2027-01-06',
} satisfies UrgeSession;

/** With the optional fields too. */
export const FULL_SESSION: Required<UrgeSession> = {
  ...SESSION,
  localHour: 2,
  checkIns: [{ atSec: 120, intensity: 6 }],
};

export const FULL_REFLECTION: Required<Reflection> = {
  sessionId: '6f1c1c52-5d0b-4a53-9d55-0d3f6f0f8a11',
  trigger: 'A hard phone call',
  feelings: ['lonely'],
  thoughts: 'I can’t do this; "ever" <b>again</b> 🌊',
  helped: 'Breathing',
  createdAt: at,
  localDate: '2027-01-06',
  localHour: 2,
};
