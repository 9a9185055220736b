const FILLER = new Set(
  `a about actually again all always am an and any anyone anything are as at be because been
  being but by can cant could day did didnt do does doesnt doing dont during each else even ever
  every explain feel feels felt for from get gets getting go goes going got had has have having he
  her him his how i id idk if im in into is isnt it its ive just keep keeps kept know like literally
  lot make makes making me mean means more much my myself no not of ok on or our out please really
  seem shall she should shouldnt so some still such than that the their them then there these they
  thing this to too u understand up us very was we were what whats when whenever where which while
  who why will with wonder wont would you your`.split(/\s+/),
);

/** The first word of each group stands for the rest. */
const SAME_MEANING = [
  'binge binges binged bingeing binging overeat overeating overate',
  'purge vomit vomited vomiting puke puking bulimia',
  'urge urges crave craves craving cravings',
  'eat ate eaten',
  'hungry hunger appetite',
  'full fullness stuffed',
  'fear afraid scared scary scarier frightened terrified anxious anxiety panic panicky',
  'shame ashamed disgusted disgusting embarrassed',
  'guilt guilty',
  'sad upset depressed unhappy',
  'tired exhausted',
  'night evening evenings nighttime bedtime midnight',
  'alone lonely',
  'sugar sweets chocolate sugary',
  'addicted addiction addict addictive',
  'doctor gp',
  'family mum mom dad husband wife boyfriend girlfriend partner',
  'dangerous harmful unsafe risky danger risks',
  'exercise gym workout workouts',
  'recover recovery',
  'relapse slip slipped lapse',
  'restrict restriction',
  'distract distraction',
  'perfect perfectionist perfectionism',
  'swollen swelling swell puffy',
  'think thought thoughts',
  'emotion emotional feelings',
  'cue trigger',
  'regular regularly',
  'stop quit',
  'after afterwards',
];

/** Phrases whose meaning would be lost word by word. */
const PHRASES: readonly (readonly [RegExp, string])[] = [
  [/\b(throw(s|ing)?|threw) up\b|\bmak(e|ing) myself sick\b/g, 'purge'],
  [/\bkeeps? (doing (this|it|that)|happening)\b|\bdo this to myself\b/g, 'cycle'],
  [/\b(not eating|dont eat) all day\b/g, 'fasting'],
  [/\bmak(e|ing) up for\b/g, 'compensate'],
  [/\b(hard on|mean to|hate) myself\b/g, 'self criticism'],
  [/\bsick enough\b/g, 'ill enough'],
  [/\bbinge eat(ing)?\b/g, 'binge'],
  [/\bself control\b|\bwill power\b/g, 'willpower'],
  [/\bwork(ing)? out\b/g, 'exercise'],
];

/** Enough to join "skip", "skips" and "skipping". Both sides of a search go through it. */
function stem(word: string): string {
  if (word.length <= 3) return word;
  return word
    .replace(/(?<!s)s$/, '')
    .replace(/(?<=.{3})(ing|ed)$/, '')
    .replace(/(?<=.{3})e$/, '')
    .replace(/([^aeiouls])\1$/, '$1');
}

const STANDS_FOR = new Map(
  SAME_MEANING.flatMap((group) => {
    const stems = group.split(' ').map(stem);
    return stems.map((word) => [word, stems[0]] as const);
  }),
);

/** The words of a text that carry its meaning, each in one standard form. */
export function searchTerms(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'‘’`]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ');
  return PHRASES.reduce((words, [phrase, term]) => words.replace(phrase, term), plain)
    .split(' ')
    .filter((word) => word !== '' && !FILLER.has(word))
    .map(stem)
    .map((word) => STANDS_FOR.get(word) ?? word);
}
