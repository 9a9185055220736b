import { ANCHORS } from '../conversations/anchors';
import { SITUATION_BY_ID } from '../conversations/catalogue';
import { EXAMPLES } from '../conversations/examples/allExamples';
import type { Situation } from '../conversations/script';
import { fitClassifier } from './classifier';
import { featuresOf, meaningsIn } from './features';
import { normalise } from './normalise';

export interface Likeness {
  situation: Situation;
  chance: number;
  /** The message mentions what this situation is about. Without that it is only a guess. */
  anchored: boolean;
}

// Fitted as the server starts, so that there are no weights to keep in step with the examples.
const classify = fitClassifier(
  [...EXAMPLES].flatMap(([label, lines]) =>
    lines.map((line) => ({ label, features: featuresOf(normalise(line)) })),
  ),
);

const ANCHOR_PATTERNS = Object.entries(ANCHORS).map(
  ([id, anchors]) => [id, anchors.map((anchor) => new RegExp(`\\b(?:${anchor})\\b`))] as const,
);
/** The log odds that a situation starts from when its anchors are missing. */
const UNANCHORED = -2.5;

/**
 * The situations whose examples a normalised message is like, likeliest first. `hints` holds log
 * odds from other evidence, which stands in for a situation's anchors.
 */
export function resemblances(text: string, hints: ReadonlyMap<string, number>): Likeness[] {
  const annotated = [text, ...meaningsIn(text)].join(' ');
  const unanchored = new Map(
    ANCHOR_PATTERNS.filter(
      ([id, patterns]) => !hints.has(id) && !patterns.every((pattern) => pattern.test(annotated)),
    ).map(([id]) => [id, UNANCHORED]),
  );
  return classify(featuresOf(text), new Map([...hints, ...unanchored])).flatMap(
    ({ label, chance }) => {
      const situation = SITUATION_BY_ID.get(label);
      return situation ? [{ situation, chance, anchored: !unanchored.has(label) }] : [];
    },
  );
}
