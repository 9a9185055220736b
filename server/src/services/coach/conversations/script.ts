import type { Goal, Pattern } from '@companion/core/model/account';
import type { CoachAction } from '@companion/core/model/coachReply';
import type { UrgeType } from '@companion/core/model/records';
import type { RiskKind } from '@companion/core/model/risk';

/**
 * Regular expressions over normalised text: lower case, no apostrophes, contractions written out
 * ("can not", "i am"), a lone comma between clauses. They match whole words, and not after "not".
 */
export type Cues = readonly string[];

export type Polarity = 'yes' | 'no' | 'unsure';
export type Stance = 'urge' | 'now' | 'done' | 'habit' | 'resisted';
export type Behaviour = `${'binge' | 'purge'}:${Stance}`;

/** One reply. It validates, then gives one step or asks one question. */
export interface Step {
  /** Several wordings serve a step that one conversation may reach more than once. */
  say: string | readonly string[];
  /** Said only at night, or only to a member with this pattern or goal. */
  when?: 'night' | Pattern | Goal;
  action?: CoachAction;
  answers?: readonly Answer[];
  /** Follows a typed answer that nothing else recognises. It has to suit bad news too. */
  anyAnswer?: Step;
  /** Chips that raise another situation. */
  chips?: readonly string[];
}

export type Next = Step | { situation: string } | { risk: RiskKind };

/** Earlier answers are tried first, so the more worrying one goes first. */
export interface Answer {
  chip?: string;
  means?: readonly Polarity[];
  cues?: Cues;
  next: Next;
}

/** When a message raises several situations, the highest rank is answered. */
export const RANK = {
  danger: 100,
  disclosure: 90,
  /** From here up, the reply is never left to a model or a lesson. */
  boundary: 80,
  /** From here up, it needs help now, even in the middle of a disclosure. */
  pressing: 63,
  /** From here up, a message changes the subject even while a question is waiting. */
  behaviour: 60,
  circumstance: 50,
  feeling: 40,
  vague: 20,
  smallTalk: 10,
} as const;

export interface Situation {
  id: string;
  rank: number;
  cues?: Cues;
  unless?: Cues;
  behaviours?: readonly Behaviour[];
  /** Whole messages, written by the app, that mean this and nothing else. */
  lines?: readonly string[];
  /** First replies, in order of preference. */
  open: readonly [Step, ...Step[]];
  /** Further help, for as long as the member stays on the subject. */
  more?: readonly Step[];
  /** Things that mean something particular while this is the topic. */
  followUps?: readonly Answer[];
  why?: string;
  /** The lesson offered with `why`. */
  lessonId?: string;
  /** Answered ahead of a likelier situation, since it is about to be acted on. */
  urgent?: true;
  /** The situation to raise instead when this one rests on likeness alone. */
  unlessCued?: string;
  /** Light in tone, so raised only by a short message: a long one may hold bad news too. */
  light?: true;
  /** Good news, which general comfort would not suit. */
  glad?: true;
  /** A remark within a conversation. It leaves the topic as it was. */
  aside?: true;
  /** Recognises only what a message is about, so it can also answer an open question. */
  broad?: true;
  /** With a topic in hand, one of these is said, followed by more help on that topic. */
  leads?: readonly string[];
}

export const CRISIS_HELP: CoachAction = { type: 'crisis-help' };

export function urgeTool(urgeType: UrgeType): CoachAction {
  return { type: 'urge-tool', urgeType };
}
