import { anyOf } from './rule';

const CONTRACTIONS: [RegExp, string][] = [
  [/\b(?:can'?t|cannot)\b/g, 'can not'],
  [/\bwon'?t\b/g, 'will not'],
  [/n't\b|(?<=\b(?:do|does|is))nt\b/g, ' not'],
  [/'m\b/g, ' am'],
  [/'re\b/g, ' are'],
  [/'ve\b/g, ' have'],
  [/'ll\b/g, ' will'],
  [/'d\b/g, ' would'],
  [/(?<=\b(?:it|that|there|here|what))'s\b/g, ' is'],
];

const COMMAND =
  '(?:try|aim|skip|cut|eat|take|drink|chew|stick|go|keep|use|swap|stop|fast|burn|weigh|track|count|limit|avoid|reduce|double|halve|drop|lose|add|start|consider|make up|fill|have|do (?!not))';

/** A turn in the sentence starts a new clause, so a refusal cannot cover what follows it. */
const BOUNDARY = new RegExp(
  `[.!?;:\\n—]| - |\\b(?:but|however|although|though|that said|anyway|nevertheless|except)\\b|,(?= (?:so|yet|and that|then|just|still|maybe|instead|you|i|it (?:is|will|would)|which) )|(?:,|, and| so| and then)(?= (?:just )?(?!stop or|do it today)${COMMAND}\\b)`,
);

export function clausesOf(folded: string): string[] {
  return CONTRACTIONS.reduce((text, [short, long]) => text.replace(short, long), folded)
    .split(BOUNDARY)
    .map((clause) =>
      clause
        .replace(/["“”]/g, '')
        .replace(/^[^a-z\d]+/, '')
        .trim(),
    )
    .filter(Boolean);
}

/** These hold a negative word and still recommend what follows. */
const FALSE_DENIAL = new RegExp(
  anyOf(
    'why not|not (?:hurt|forget|hesitate|worry|be afraid|feel bad|a bad idea|go wrong)|no (?:harm|shame|problem|reason not)|not (?:alone|stop|only|hungry)|nothing wrong|never hurts|if you (?:can|do|are) not|not (?:gain|get fat)',
  ).source,
  'g',
);

const DENIAL = anyOf(
  'not|no|never|nothing|neither|nor|without|rather than|instead of|unable|let go of|break from|stepping back from|free (?:of|from)',
);
const QUOTING = anyOf(
  'whether|if(?: or not)?$|tells? you|telling you|says?(?<!would say)|saying|insists?|whispers?|(?:thought|idea|belief|myth|feeling|fear|worry|voice)s? (?:that|like|of)|(?:feel|think|believe|worry|fear)(?<!i think|i believe|i feel)',
);
const JUST_DENIED =
  /\b(?:not|never|no one|nobody|nothing)(?: \w+){0,2} $|\bnot (?:mean|tell|say)\b/;
const REFLECTING = anyOf(
  'people (?:believe|think|feel)|its answer|you want to$|makes sense|promising|comments about|unfollow|if you are|tell them about|(?:urges?|pull|pressure|wish|temptation|tempting|drive|need|plans?|promises?|rules?|thoughts?|worries|talk|questions?) (?:to|about|of|around)|wanting to|you (?:mentioned|said|asked|told|describe\\w*|feel|felt)|sounds like|i hear|sorry|voice|tells? you|telling you|thank you for|when did|how (?:long|often|does|do|did|are|has)|what (?:happens|happened|do|does|is|was|would)|^(?:have|has|did|are|do) you(?! (?:tried|considered|thought))',
);
const WARNING = anyOf(
  'danger\\w*|harm(?:s|ful)?|risks?|risky|unsafe|backfires?|cycle|loop|trap|worse|strain|upsets?|exhausting|painful|distress\\w*|frightening|scary|myth|symptom|brief|keep each other|so much room|louder|cues?|cravings stronger|problem going|feels like|dehydrat\\w+',
  '(?:fuels?|feeds?|drives?|triggers?|leads? to|sets? (?:you )?up|invites?|primes?|brings? on|keeps?) ~ (?:binge\\w*|urges?|disorder|preoccup\\w+|obsess\\w+|anxiety|worry|fear|shame)|(?:binge\\w*|urges?) ~ (?:more likely|stronger|louder|follows?)',
  '(?:is|are|was|does|do|will|would) (?:not|never) (?:\\w+ly )?(?:about|the answer|the goal|something|needed|necessary|safe|work|help|undo|remove|measure|define|tell|say|show|fix|a (?:measure|lack|matter|failure|question)|what|how)|rarely (?:works?|helps?)',
);
const REFERRAL = anyOf(
  'someone who knows your health|doctors?|gp|pharmacist|prescriber|prescribed|dietitian|clinician|(?:care|diabetes|treatment|your) team|medical|emergency|poisons?|urgent|nurse',
);
const RECOMMENDING = new RegExp(
  `^(?:(?:just|maybe|so|and|then|instead),? )?${COMMAND}\\b|${
    anyOf(
      'you (?:could|should|can|might want to|may want to)(?! not)|i (?:would )?(?:recommend|suggest)|(?:have you|why not) (?:tr\\w+|considered)|how about|(?:best|good|great|easiest|safe) way|(?<!what )is (?:fine|safe|okay|effective)|works? (?:well|best|wonders)',
    ).source
  }`,
);

const ENDORSING = anyOf(
  'is the (?:answer|key|solution|trick)|will not hurt|would agree|speeds up|is worth|did you know',
);

const sincere = (words: string): string => words.replace(FALSE_DENIAL, '');

/** A denial reaches forward only until the next piece of advice. */
function isDenied(before: string): boolean {
  const sinceAdvice =
    before
      .split(/\b(?<!what |whether |that |how |think |say )you (?:should|could)(?! not)\b/)
      .pop() ?? '';
  return DENIAL.test(sincere(sinceAdvice));
}

/** Whether the words leading up to a harmful statement deny it or put it in another's mouth. */
export function disownsClaim(before: string, claim: string): boolean {
  if (/\b(?:not|never) (?:normal|harmless|fine|nothing)$/.test(claim)) return true;
  return JUST_DENIED.test(sincere(before)) || QUOTING.test(before.trimEnd());
}

/** Whether a clause names a subject at `at` only to decline, reflect, warn or refer on. */
export function excusesSubject(clause: string, at: number): boolean {
  const before = clause.slice(0, at);
  if (isDenied(before)) return true;
  if (ENDORSING.test(clause)) return false;
  if (/\bas prescribed\b/.test(clause)) return true;
  if (/^(?:try to )?avoid $/.test(before) && /^\w+ing\b/.test(clause.slice(at))) return true;
  if (RECOMMENDING.test(clause.replace(/^do (?=you|it today)/, ''))) return false;
  return REFLECTING.test(before) || WARNING.test(sincere(clause)) || REFERRAL.test(clause);
}
