import type { Energy, Place } from '@companion/core/content/urge/activities';
import type { SpentSessions } from '@companion/core/rules/urge/freeSession';
import type { RunningSession } from '@companion/core/rules/urge/session';

import type { Slot } from '@/services/contracts/deviceValues';

export const RUNNING_SESSION: Slot<RunningSession | null> = { key: 'urge.running.1', empty: null };
export const SPENT_SESSIONS: Slot<SpentSessions> = { key: 'urge.spent.1', empty: {} };
export const SESSIONS_BEGUN: Slot<number> = { key: 'urge.begun.1', empty: 0 };
export const EYES_OPEN: Slot<boolean> = { key: 'urge.eyes-open.1', empty: false };
export const SURROUNDINGS: Slot<{ place: Place; energy: Energy }> = {
  key: 'urge.surroundings.1',
  empty: { place: 'home', energy: 'low' },
};
export const IDEA_DRAFT: Slot<string> = { key: 'urge.idea-draft.1', empty: '' };
