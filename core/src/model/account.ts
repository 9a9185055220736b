import type { Instant } from './time';

export const PATTERNS = ['binge', 'purge', 'restrict', 'food_thoughts'] as const;
export type Pattern = (typeof PATTERNS)[number];

export const GOALS = [
  'stop_bingeing_or_purging',
  'break_restriction',
  'heal_habits',
  'change_relationship',
  'feel_in_control',
] as const;
export type Goal = (typeof GOALS)[number];

export type Role = 'member' | 'moderator';

export interface User {
  id: string;
  role: Role;
  alias: string;
  patterns: Pattern[];
  goals: Goal[];
  /** HH:mm on the member's own clock. */
  reminderTime: string | null;
  timezone: string;
  onboarded: boolean;
  createdAt: Instant;
  suspendedUntil: Instant | null;
}

/** The body of `PATCH /account`. */
export type ProfileChange = Partial<
  Pick<User, 'alias' | 'patterns' | 'goals' | 'reminderTime' | 'timezone' | 'onboarded'>
>;

export interface Entitlement {
  active: boolean;
  productId: string;
  expiresAt: Instant | null;
  source: 'store';
}

/** What `GET` and `PATCH /account` answer. */
export interface Account {
  user: User;
  entitlement: Entitlement | null;
  crisisUntil: Instant | null;
}

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

export interface SignInResult extends TokenPair {
  user: User;
}

export interface Plan {
  productId: string;
  title: string;
  /** As the store words it, currency included. */
  price: string;
  period: 'month' | 'year';
}
