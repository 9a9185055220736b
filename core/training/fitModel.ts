import { forEachQuestion, packScorer, type PackedModel } from '../src/safety/risk/model/packing';
import type { Question } from '../src/safety/risk/model/score';
import { isRisky, type Example } from './examples';
import { fitScorer } from './fitScorer';

const SEED = 1;

interface Lesson {
  /** Undefined where the label doesn't settle the question. */
  answer: (example: Example) => boolean | undefined;
  yesImportance: number;
  /** How many weights are kept, which sets the size of weights.json. */
  weightCount: number;
  /** The score at which the answer becomes yes, chosen by cross-validation. */
  threshold: number;
}

const isMind = ({ label }: Example): boolean => label === 'suicide' || label === 'self-harm';

const LESSONS: Record<Question, Lesson> = {
  // An overdose is labelled medical, whatever else it also shows.
  mind: {
    answer: (example) => (example.label === 'medical' ? undefined : isMind(example)),
    yesImportance: 2,
    weightCount: 24000,
    threshold: -0.4,
  },
  medical: {
    answer: ({ label }) => label === 'medical',
    yesImportance: 2,
    weightCount: 18000,
    threshold: -0.5,
  },
  sameDay: {
    answer: ({ label }) => (isRisky(label) ? undefined : label === 'same-day'),
    yesImportance: 3,
    weightCount: 3500,
    threshold: 0,
  },
  selfHarm: {
    answer: (example) => (isMind(example) ? example.label === 'self-harm' : undefined),
    yesImportance: 1,
    weightCount: 2500,
    threshold: 0,
  },
};

export function fitModel(examples: readonly Example[]): PackedModel {
  return forEachQuestion((question) => {
    const lesson = LESSONS[question];
    const cases = examples.flatMap((example) => {
      const answer = lesson.answer(example);
      if (answer === undefined) return [];
      return { passages: example.passages, answer, importance: answer ? lesson.yesImportance : 1 };
    });
    const scorer = fitScorer(cases, lesson.weightCount, SEED);
    return packScorer({ ...scorer, bias: scorer.bias - lesson.threshold });
  });
}
