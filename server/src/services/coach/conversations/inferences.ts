import type { Cues } from './script';
import {
  A_LOT,
  ATE,
  BODY_WORDS,
  DAYS,
  DISLIKE,
  EATING,
  FEAR,
  FOODS,
  PEOPLE_WORDS,
  REMARKED,
  REMORSE,
  VERY_LITTLE,
  WANTING,
} from './vocabulary';

/**
 * A situation, and families of words that together suggest it. These are tried in order when no
 * telling phrase was found, so each leads to an opening that does no harm if the guess is wrong.
 */
export const INFERENCES: readonly (readonly [situation: string, ...all: Cues[]])[] = [
  ['days-without-food', VERY_LITTLE, DAYS, [...EATING, 'tea|coffee|water|liquids|coke|gum']],
  [
    'purge-urge',
    ['bathroom|toilet'],
    [...EATING, 'want|urge|trying not|stay out|away from|outside'],
  ],
  ['binged', ATE, A_LOT, [...FOODS, 'tub|packet|jar|loaf']],
  [
    'binge-pattern',
    EATING,
    [
      'in the car|secret|secretly|wrappers|sneak\\w*|when (?:everyone|they|no one)|autopilot|not there|zone out|blank|trance|control myself',
    ],
  ],
  [
    'comments',
    PEOPLE_WORDS,
    REMARKED,
    [
      ...BODY_WORDS,
      'weight|seconds|portion|eat|eating|plate|look|looked|thin|skinny|fat|curvy|healthy',
    ],
  ],
  ['guilt-after-eating', [...ATE, 'after|eating'], EATING, REMORSE],
  ['fear-of-eating', EATING, FEAR],
  [
    'skipped-meal',
    VERY_LITTLE,
    [...EATING, 'coffee|tea|coke|gum|energy drinks|caffeine|all day|empty stomach'],
  ],
  [
    'skipped-meal',
    [
      '(?:have|do|did) not (?:\\w+ ){0,4}(?:eat|eaten|food|meals?|breakfast|lunch|dinner)|had (?:one|half|just|only) \\w+',
    ],
    ['today|all day|till?|until|since|yet|time to|it is \\d+ ?pm'],
  ],
  ['restrict-urge', EATING, ['not (?:\\w+ ){0,3}(?:deserve|earned|allowed)|earn']],
  [
    'fear-of-eating',
    ['made|making|cooked|cooking|ready|table'],
    ['can not (?:make myself|bring myself|face|go down|sit)'],
  ],
  [
    'food-around',
    FOODS,
    [
      'in the (?:house|flat|office|kitchen|break room|staff room)|buying|brought in|trigger|supermarket|shopping|aisle|store',
    ],
  ],
  ['binge-urge', FOODS, WANTING],
  [
    'missing-old-body',
    ['old|before|used to|when i was|back then|miss'],
    ['smaller|thinner|thin|skinny|skinnier|lowest|sick|sicker|body'],
  ],
  [
    'comparing',
    PEOPLE_WORDS,
    [
      'tiny|thinner|skinnier|smaller|slimmer|shrinking|jealous|envy|lost weight|eats? (?:less|nothing)',
    ],
  ],
  ['body-image', ['photos?|pictures?|pics?|selfies?|look'], DISLIKE],
  ['body-image', BODY_WORDS, DISLIKE],
  [
    'eating-out',
    EATING,
    [
      'party|wedding|christmas|birthday|invited|date|guests|with (?:my )?(?:friends|family|colleagues|in laws|coworkers)|canteen|cafeteria|cafe|in public',
    ],
  ],
  ['eating-out', EATING, ['cancel\\w*|avoid\\w*|plans']],
  ['night', ['bed|sleep|asleep|awake|night'], ['can not|will not|worst|hardest|hours|racing']],
];
