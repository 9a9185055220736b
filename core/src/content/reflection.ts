import type { UrgeSession, UrgeType } from '../model/records';

export const FEELINGS = [
  'Anxious',
  'Ashamed',
  'Sad',
  'Lonely',
  'Angry',
  'Bored',
  'Overwhelmed',
  'Numb',
  'Guilty',
  'Relieved',
  'Calm',
  'Proud',
] as const;

const TRIGGERS: Record<UrgeType | 'any', readonly string[]> = {
  binge: [
    'Hungry',
    'Missed a meal',
    'Alone',
    'Tired',
    'Stress',
    'An argument',
    'Broke a food rule',
  ],
  purge: [
    'Feeling full',
    'After a binge',
    'A feared food',
    'Alone',
    'Stress',
    'Body image',
    'A comment',
  ],
  restrict: [
    'A meal was due',
    'A feared food',
    'Body image',
    'Eating with others',
    'Stress',
    'A comment',
    'Plans changed',
  ],
  other: ['Body image', 'Social media', 'A rest day', 'A comment', 'Stress', 'Tired', 'Alone'],
  any: ['Stress', 'Tired', 'Alone', 'Missed a meal', 'Body image', 'An argument', 'A comment'],
};

/** Distraction is never suggested as an answer to restriction. */
const HELPS: Record<UrgeType | 'any', readonly string[]> = {
  binge: [
    'Eating a meal or snack',
    'Watching the urge',
    'Changing room',
    'Keeping my hands busy',
    'Talking to someone',
    'Slow breathing',
  ],
  purge: [
    'Being with someone',
    'Staying in one room',
    'Keeping my hands busy',
    'Slow breathing',
    'Something soothing',
    'My reasons',
  ],
  restrict: [
    'Starting with one bite',
    'Eating with someone',
    'Deciding quickly',
    'Following my plan',
    'Slow breathing',
    'My reasons',
  ],
  other: [
    'Slow breathing',
    'Watching the urge',
    'Changing room',
    'Talking to someone',
    'Resting',
    'My reasons',
  ],
  any: [
    'Eating a meal or snack',
    'Talking to someone',
    'Slow breathing',
    'Resting',
    'Kind words to myself',
    'My reasons',
  ],
};

export interface ReflectionGuide {
  opening: string;
  triggers: readonly string[];
  thoughtsPrompt: string;
  helpedPrompt: string;
  helps: readonly string[];
}

type Wording = Pick<ReflectionGuide, 'opening' | 'thoughtsPrompt' | 'helpedPrompt'>;

const WORDINGS: Record<'rode_out' | 'partly' | 'acted' | 'open', Wording> = {
  rode_out: {
    opening: 'You got through that. A few taps now can help you next time.',
    thoughtsPrompt: 'What did the urge tell you, and what really happened?',
    helpedPrompt: 'What made the difference, even a little?',
  },
  partly: {
    opening: 'Part of the way counts. A few taps can show what made that possible.',
    thoughtsPrompt: 'What was going through your mind when it got hardest?',
    helpedPrompt: 'What helped for the part you managed?',
  },
  acted: {
    opening: 'That was a hard one. This is for understanding it, with no blame.',
    thoughtsPrompt: 'What would you say to a friend who had just been through this?',
    helpedPrompt: 'Did anything help, even for a moment or afterwards?',
  },
  open: {
    opening: 'A few taps are enough. Other members never see your reflections.',
    thoughtsPrompt: 'What is on your mind? There is no need for amounts.',
    helpedPrompt: 'Has anything eased it, even a little?',
  },
};

export function reflectionGuide(
  session?: Pick<UrgeSession, 'urgeType' | 'outcome'>,
): ReflectionGuide {
  const type = session?.urgeType ?? 'any';
  const outcome = session?.outcome ?? 'abandoned';
  return {
    ...WORDINGS[outcome === 'abandoned' ? 'open' : outcome],
    triggers: TRIGGERS[type],
    helps: HELPS[type],
  };
}
