import type { Behaviour, Stance } from '../conversations/script';

type Form = 'past' | 'ing' | 'base';

const A_LOT =
  '(?:everything(?! on my| i (?:was|am) (?:meant|supposed))|(?:way |far )?too much|so much|loads|a ton|tons|(?:a|an|the) (?:whole|entire)|half (?:the|a|my) (?:fridge|kitchen|cupboard)|all (?:of )?(?:the|my) \\w+|(?:un)?till? (?:i|it|my)|non ?stop|like a pig|and ate|and eat)';
const SICK = '(?:myself|my self) (?:be )?(?:sick|throw up|vomit|puke)';
const RID = 'rid of (?:it|this|the food|what i|everything|dinner|lunch|this food|all)';

const WORDS: Record<'binge' | 'purge', Record<Form, string>> = {
  binge: {
    past: `binged|overate|overeaten|over ate|pigged out|gorged|stuffed (?:myself|my face)|(?:ate|eaten) ${A_LOT}|raided the|lost control (?:with|around|of my) (?:food|eating)|(?:demolished|inhaled|devoured|polished off|scoffed)`,
    ing: `bingeing|binge eating|overeating|stuffing (?:myself|my face)|eating ${A_LOT}|eating and eating|raiding the|(?<=(?:can|could) not stop )eating`,
    base: `binges?|overeat|pig out|stuff (?:myself|my face)|eat ${A_LOT}|raid the`,
  },
  purge: {
    past: `purged|(?:threw|thrown|throwed) (?:it |it all |everything |\\w+ )?up|vomited|puked|made ${SICK}|(?:was|been) sick(?! of| and tired| with| for)|got ${RID}|(?:took|taken|used) (?:\\w+ ){0,2}(?:laxatives|diuretics|water pills)|brought it (?:all )?(?:back )?up|(?:used|stuck|put) my fingers(?= again| down| after|$)`,
    ing: `purging|throwing (?:it |\\w+ )?up|vomiting|puking|making ${SICK}|being sick(?! of)|getting ${RID}|getting (?:it|this \\w+|the food) out|(?:taking|using|abusing) (?:\\w+ )?(?:laxatives|diuretics)`,
    base: `purges?|throw (?:it |it all |\\w+ )?up|vomit|puke|make ${SICK}|be sick(?! of| enough)|get ${RID}|get (?:it|this|the food|this food) (?:all )?out|(?:take|use) (?:\\w+ ){0,2}(?:laxatives|diuretics)`,
  },
};

const MENTIONS = Object.entries(WORDS).map(([name, { past, ing, base }]) => ({
  name: name as keyof typeof WORDS,
  pattern: new RegExp(`\\b(?:(?<past>${past})|(?<ing>${ing})|(?<base>${base}))\\b(?! ?watch)`, 'g'),
}));

/** Words before a behaviour that show where the member stands with it. The nearest counts. */
const MARKERS: Record<Stance, string> = {
  resisted:
    '(?<!if i )(?:did|have) not(?! (?:mean|want|stop|been able))|never|without|almost|nearly|instead of|resisted(?: the| an)?(?: urges?)?|managed (?:not to|to not|to avoid)|avoided|stopped myself|(?:rode out|beat|got through|surfed) (?:the|an?|my)(?: urge)?|no(?= $)|(?:days|weeks?|months?|years?|ages) since (?:i|my)(?: last)?',
  urge: '(?:want|wants|wanting|need|needs|going|about|have|tempted|dying|desperate|planning|trying not|trying to not|me|ready) to|urges?|feel(?:ing)? like|might|will|should|craving|thinking (?:about|of)|think about(?: is)?|close to|verge|edge of|fighting|help me not|stop me|planning|feel an?',
  habit: 'keep|kept|always|every|can not stop|been|stop|quit|struggle with|struggling with|usually',
  now: 'middle of|mid|currently|i am(?: still| literally)?(?= $)',
  done: 'had (?:an?|another|to)|(?:did|done) (?:an?|another)(?= $)|after|ended up|just(?= $)|finished|gave in|caved|could not stop|last nights?|(?<!(?:days|weeks?|months?|years?|ages) )since (?:i|my)(?: last)?|been(?= $)(?<=just been)',
};
const MARKER = new RegExp(
  `\\b(?:${Object.entries(MARKERS)
    .map(([stance, words]) => `(?<${stance}>${words})`)
    .join('|')})\\b`,
  'g',
);

const HELD_BACK =
  /^ free\b|\b(?:but|and) (?:i )?(?:did not(?: do it| give in| act on it)?(?: ,|$| and| so| though| in the end)|resisted|rode it|stopped myself|got through|it passed|held (?:off|on)|managed not)/;
const GAVE_IN = /\b(?:but|and|so) (?:then )?(?:i )?(?:did(?: it)?(?: anyway| ,|$)|gave in|caved)/;
const STILL_WANTS =
  /^ yet\b|\bbut (?:tonight |today |now |right now )?(?:i )?(?:really |still |so )*(?:want to(?! eat)|might|am going to)/;
const REGULARLY = /^(?: \w+){0,3} (?:every|most|daily|all the time|for (?:years|months|weeks))/;
const ONLY_A_NAME = /^ (?:eating )?disorder/;
/** "It wasn't even a binge" and "I'm not going to purge" raise something else. */
const SET_ASIDE =
  /\b(?:(?:was|is) not (?:even |really )?a|not going to|(?:triggering|causing) a) $/;
const REACH = 80;

function matchedName<Name extends string>({ groups = {} }: RegExpMatchArray): Name {
  return Object.keys(groups).find((name) => groups[name] !== undefined) as Name;
}

function markedStance(before: string, form: Form): Stance {
  const nearest = [...before.matchAll(MARKER)].at(-1);
  const wordsBetween = nearest ? before.slice(nearest.index + nearest[0].length).split(' ') : [];
  const marked = nearest && matchedName<Stance>(nearest);
  // "I didn't eat and then binged": a denial reaches only the words right after it.
  if (
    marked === 'resisted' &&
    wordsBetween.length <= 4 &&
    !/\b(?:eat|eaten|and|so|then|sleep)\b/.test(wordsBetween.join(' '))
  )
    return marked;
  if (form === 'past') return 'done';
  if (marked === 'done' && /\b(?:want to|going to|might|will) just $/.test(before)) return 'urge';
  if (marked && marked !== 'resisted') return marked;
  if (form === 'ing' || /\bi (?:still |also |sometimes |often |only |do )?$/.test(before))
    return 'habit';
  return /\b(?:another|big|huge|massive|bad|that|the) $/.test(before) ? 'done' : 'urge';
}

function stanceOf(before: string, after: string, form: Form): Stance {
  // "I can't eat without throwing up" tells of a habit.
  if (/\b(?:can not|never) (?:\w+ ){1,5}without $/.test(before)) return 'habit';
  const stance = markedStance(before, form);
  if (stance === 'resisted') return STILL_WANTS.test(after) ? 'urge' : stance;
  if (form === 'past') return stance;
  if (HELD_BACK.test(after)) return 'resisted';
  if (GAVE_IN.test(after)) return 'done';
  if (/^ (?:right )?now\b/.test(after) && stance === 'habit') return 'now';
  return REGULARLY.test(after) && stance !== 'urge' ? 'habit' : stance;
}

/** Tells wanting to binge or purge from having done so, from not having done so. */
export function behavioursIn(text: string): Set<Behaviour> {
  const found = new Set<Behaviour>();
  for (const { name, pattern } of MENTIONS) {
    for (const match of text.matchAll(pattern)) {
      const end = match.index + match[0].length;
      const after = text.slice(end, end + REACH);
      if (ONLY_A_NAME.test(after)) continue;
      const clause = text.slice(Math.max(0, match.index - REACH), match.index).split(/, |\bbut /);
      // In "haven't binged or purged", what is said of the first holds for the second.
      const before = (clause.at(-1) ?? '').replace(/\b(?:binge|purge?)\w* (?:or|and) $/, '');
      if (SET_ASIDE.test(before) && !STILL_WANTS.test(after)) continue;
      found.add(`${name}:${stanceOf(before, after, matchedName<Form>(match))}`);
    }
  }
  return found;
}
