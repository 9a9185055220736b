/** Every size limit that a form and the server both hold. Text lengths are UTF-16 units. */
export const LIMITS = {
  email: 254,
  aliasMin: 3,
  aliasMax: 20,
  trigger: 200,
  thoughts: 2000,
  helped: 500,
  feelings: 24,
  feeling: 40,
  planText: 300,
  phone: 30,
  checkIns: 120,
  activityIds: 200,
  slug: 64,
  coachMessage: 4000,
  post: 1000,
  comment: 500,
  intensityMin: 0,
  intensityMax: 10,
  sessionMinutesMin: 2,
  sessionMinutesMax: 30,
  durationSec: 86_400,
  breathSecMin: 6,
  breathSecMax: 14,
} as const;

export const SIGN_IN_CODE_LENGTH = 6;
export const FREE_COACH_MESSAGES_PER_DAY = 5;
export const FREE_SESSIONS_PER_DAY = 1;
