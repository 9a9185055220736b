import type { ReactionKind, ReportReason, Topic } from '../model/community';

export const TOPIC_LABELS: Record<Topic, string> = {
  win: 'Win',
  struggle: 'Struggle',
  question: 'Question',
  support: 'Support',
};

export const REACTION_WORDS: Record<ReactionKind, { label: string; meaning: string }> = {
  heart: { label: 'Heart', meaning: 'This touched me' },
  hug: { label: 'Hug', meaning: 'You are not alone' },
  strength: { label: 'Strength', meaning: 'I believe in you' },
};

export const REASON_LABELS: Record<ReportReason, string> = {
  triggering_numbers: 'Triggering numbers',
  harmful_advice: 'Harmful advice',
  harassment: 'Harassment',
  spam: 'Spam',
  other: 'Something else',
};

export const HOUSE_RULES =
  'Be kind. Leave out weights, calories, methods and anything that says who you are.';
