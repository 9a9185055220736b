/** Words that understanding hangs on. A slip of one key in any of them is put right. */
const KEY_WORDS = `binge binged bingeing purge purged purging vomit vomited vomiting laxatives
  restrict restricting restricted starve starving skipped skipping eating eaten hungry breakfast
  dinner lunch calories weight weighed exercise anxious anxiety panicking scared terrified lonely
  ashamed guilty disgusting disgusted hopeless worthless depressed stressed relapse relapsed
  recovery therapist doctor restaurant stomach bloated myself mirror diabetes insulin medication
  pregnant anorexia bulimia disorder craving cravings tomorrow everything nothing anymore because
  really feeling thanks throw threw urges angry exhausted people friend about again`.split(/\s+/);

/** Real words that lie one slip away from a key word. */
const REAL_WORDS = new Set(
  `weigh bing bingo hinge pure purse pursed pursing purring surge urged eight wight weighs weighted
  scare scarred sacred scored seared scares scarf sacked stave stare staring starting starved
  slipped slipping skilled shipped shipping eaton eatin earing dating dinger diner sinner launch lurch
  lynch lunge hungary lovely lonly guilt carving carvings raving caving crating tanks thank thinks
  three thew throe thrown abut abort gain fiend fried fiends realty rally feeding fueling felling
  reeling peeling noting nothings relapses boated bloater floated gloated stresses exercised recover
  recovers calorie laxative diabetic anorexic bulimic restricts vomits urge binges purges binger
  purger bonged pinged hinged banged dined sacred scaled spared stared`.split(/\s+/),
);

const KEYBOARD = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];

function keysBeside(letter: string): string[] {
  const row = KEYBOARD.find((keys) => keys.includes(letter)) ?? '';
  const at = row.indexOf(letter);
  return [row.charAt(at - 1), row.charAt(at + 1)].filter(Boolean);
}

/** A letter dropped, doubled, swapped with the next or missed by one key; never the first. */
function slipsOf(word: string): string[] {
  return [...word].flatMap((letter, at) => {
    if (at === 0) return [];
    const [head, tail] = [word.slice(0, at), word.slice(at + 1)];
    return [
      head + tail,
      head + letter + letter + tail,
      head + tail.charAt(0) + letter + tail.slice(1),
      ...keysBeside(letter).map((key) => head + key + tail),
    ];
  });
}

const CORRECTIONS = new Map(
  KEY_WORDS.flatMap((word) => slipsOf(word).map((slip) => [slip, word] as const))
    .filter(([slip]) => !REAL_WORDS.has(slip) && !KEY_WORDS.includes(slip))
    // Of two key words that share a slip, the one listed first wins.
    .reverse(),
);

/** Contractions, shorthand and the misspellings that are more than one slip away. */
const REWRITES: Record<string, string> = {
  'i am': 'im',
  'i have': 'ive',
  'it is': 'its',
  'that is': 'thats',
  'what is': 'whats',
  'there is': 'theres',
  'you are': 'youre ur',
  'they are': 'theyre',
  'she is': 'shes',
  'he is': 'hes',
  'can not': 'cant cannot cnt',
  'do not': 'dont dnt',
  'does not': 'doesnt',
  'did not': 'didnt didn ddnt',
  'have not': 'havent hasnt hadnt havnt',
  'is not': 'isnt aint',
  'are not': 'arent',
  'was not': 'wasnt werent',
  'will not': 'wont',
  'would not': 'wouldnt',
  'could not': 'couldnt',
  'should not': 'shouldnt',
  'want to': 'wanna wana',
  'going to': 'gonna gunna gna',
  'have to': 'gotta hafta',
  'trying to': 'tryna',
  'i do not know': 'idk dunno',
  'i do not care': 'idc',
  'right now': 'rn atm',
  'no one': 'noone nobody',
  'binge and purge': 'bp',
  'binged and purged': 'bped',
  'eating disorder': 'ed',
  'what the fuck': 'wtf',
  you: 'u',
  your: 'yr',
  are: 'r',
  because: 'bc cos cuz coz bcos',
  please: 'pls plz',
  really: 'rly rlly',
  thanks: 'thx ty thanx thankyou tysm',
  tomorrow: 'tmrw tmr tomoz tommorow tommorrow',
  today: '2day',
  tonight: 'tonite',
  people: 'ppl',
  about: 'abt',
  something: 'smth',
  just: 'jus jst',
  want: 'wnat wnt',
  feel: 'fel feal',
  ok: 'okay okey k kk',
  mum: 'mom mam mother mama',
  dad: 'father',
  boyfriend: 'bf',
  girlfriend: 'gf',
  calories: 'cals kcal kcals',
  laxatives: 'lax laxative laxies',
  bingeing: 'binging bingin bingein',
  binge: 'bing bindge',
  breakfast: 'brekkie brekky',
  eating: 'eatin',
  lonely: 'lonly',
  dietitian: 'dietician dieticien',
  again: 'agen agian',
  sorry: 'sory sry',
  exercise: 'excercise exersize excersize excersise',
  vomit: 'vommit',
  anxious: 'anxous anxius',
  disgusting: 'discusting',
};

const REWRITE_OF = new Map(
  Object.entries(REWRITES).flatMap(([plain, forms]) =>
    forms.split(' ').map((form) => [form, plain] as const),
  ),
);

const STRETCHED = /(\p{L})\1{2,}/gu;
const DOUBLE_LETTER_WORDS = /^(too|good|feel|need|food|full|sleep|all|will|still|been|keep)$/;

/** The plain form of one lower-case word, which may be several words. */
export function plainWord(typed: string): string {
  const doubled = typed.replace(STRETCHED, '$1$1');
  const word = DOUBLE_LETTER_WORDS.test(doubled) ? doubled : typed.replace(STRETCHED, '$1');
  return REWRITE_OF.get(word) ?? CORRECTIONS.get(word) ?? word;
}
