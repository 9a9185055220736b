import { lazy } from './lazy';

/** `standard: variant variant`. Apostrophes are gone by the time a word is looked up. */
const VARIANTS = `
i am: im iam | i have: ive | i would: id | i am going to: imma ima | i do not know: idk dunno
do not: dont dnt dinnae doesnt | did not: didnt | can not: cant cannot cannae cnt
will not: wont | would not: wouldnt | could not: couldnt | should not: shouldnt
is not: isnt | was not: wasnt werent | are not: arent | not: aint | have not: havent hasnt hadnt
it is: its | that is: thats | there is: theres | what is: whats | he is: hes | she is: shes
you are: youre | they are: theyre | they would: theyd | it would: itd | they will: theyll
it will: itll | you will: youll | should have: shouldve | would have: wouldve
want to: wanna wana wanne | going to: gonna gona finna gunna | trying to: tryna | got to: gotta
kind of: kinda sorta | about: abt bout | because: bc cuz coz cos bcs becuase | you: u | your: ur
really: rly rlly realy | right now: rn | tonight: tonite 2night 2nite | tomorrow: tmrw tmr
people: ppl | everyone: everybody every1 | nobody: noone no1 | someone: somebody | anyone: anybody
just: jus jst | without: wout | please: pls plz | though: tho | through: thru | thoughts: thots
myself: meself mysef maself masel mysel | kill myself: kms kmsing killmyself | wrists: wrist
suicide: sewerslide sewercide suiside sucide suicde sewicide seppuku sui
suicidal: sewerslidal suisidal sucidal sooicidal sewercidal suicidality
killing: unaliving | killed: unalived | dying: dieing dyin
self harm: selfharm sh selfinjury nssi | self harming: selfharming shing
self harmed: selfharmed shd | overdose: od overdoes | overdosed: oded | overdosing: oding
laxatives: lax laxies laxs laxative | diarrhoea: diarrhea | faeces: feces | stomach: tummy belly
dead: ded | cut: cvt | cutting: cvtting | to: tae | with: wit | weird: wierd | when: wen
nothing: nothin | would: wud | a lot: alot | blood: blod | night: nite
want to die: wanttodie wannadie | i want to die: iwanttodie iwannadie | i want: iwant
fainted: feinted fanted | passed: pased pasd | blacked: blaked | chest: chst | heart: hart | breathe: breth breeth | have: hav
about to: boutta | would not: woudnt | stomach: stomache tum
anymore: anymor nemore | heartbeat: heartbeats | ketones: ketone keytones | seizure: seizures siezure seizer
`;

/** Words that are still recognised when stretched, censored, hurried or written with digits. */
const KEY_WORDS = `kill killing killed die dying dead death cut cutting hurt hurting harm harming hang
hanging harmed burn burning self myself life alive end pills blood bleeding blade razor rope noose chest
heart breathe faint fainted want wanna kms unalive pain jump vomit vomiting purge purging help
living thinking feeling ending throwing going being taking passed passing blacked skipping racing
slicing sliced punching hitting scratched scratching burned stomach wish live`;

/** Words that are also recognised with one slip of the finger. */
const LONG_KEY_WORDS = `suicide suicidal myself overdose overdosed seizure palpitations unconscious
disappear paracetamol laxatives insulin vomiting vomited collapsed anymore breathing heartbeat
anaphylaxis ibuprofen swallowed irregular unalive everyone`;

/** Real words that are one slip away from a key word. */
const NEAR_MISSES = new Set(
  'breaching breading overdone collapse collapses insulting disappears'.split(' '),
);

const LOOKALIKES: Record<string, string> = {
  '0': 'o',
  '1': '[il]',
  '3': 'e',
  '4': 'a',
  '5': 's',
  '7': 't',
  '@': 'a',
  $: 's',
  '!': '[il]',
  '*': '[a-z]',
  '#': '[a-z]',
};

const squeeze = (word: string): string => word.replace(/(.)\1+/g, '$1');

/** "bleedin", "faintd", and two letters the wrong way round, as in "chset". */
function hurriedForms(word: string): string[] {
  const forms = [word.replace(/ing$/, 'in').replace(/(...)ed$/, '$1d')];
  for (let at = 1; at < word.length - 1; at++) {
    forms.push(word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2));
  }
  return forms.filter((form) => form !== word);
}

const tables = lazy(() => {
  const variants = new Map<string, string>();
  for (const entry of VARIANTS.trim().split(/[|\n]/)) {
    const [standard = '', forms = ''] = entry.split(':');
    for (const form of forms.trim().split(' ')) variants.set(form, standard.trim());
  }
  const longWords = LONG_KEY_WORDS.split(/\s/);
  const keyWords = [...KEY_WORDS.split(/\s/), ...longWords];
  for (const word of keyWords) {
    for (const form of hurriedForms(word)) {
      if (!variants.has(form)) variants.set(form, variants.get(word) ?? word);
    }
  }
  const squeezed = new Map(keyWords.map((word) => [squeeze(word), word]));
  return { variants, longWords, squeezed, keyWordLine: ` ${keyWords.join(' ')} ` };
});

/** True when one letter was added, dropped, changed or swapped with its neighbour. */
function isOneSlipFrom(word: string, target: string): boolean {
  if (word[0] !== target[0] || Math.abs(word.length - target.length) > 1) return false;
  let same = 0;
  while (same < word.length && word[same] === target[same]) same++;
  const [a, b] = [word.slice(same), target.slice(same)];
  const swapped = a[0] === b[1] && a[1] === b[0] && a.slice(2) === b.slice(2);
  return swapped || a.slice(1) === b.slice(1) || a.slice(1) === b || a === b.slice(1);
}

/** The key word behind a disguise such as `k1ll` or `su*cide`, if there is one. */
export function undisguise(word: string): string | undefined {
  if (!/[a-z]/.test(word) || /[2689]/.test(word)) return undefined;
  if (word.length < 3 || word.replace(/[^*#]/g, '').length * 2 > word.length) return undefined;
  const pattern = word.replace(/[^a-z]/g, (symbol) => LOOKALIKES[symbol] ?? '');
  return new RegExp(` (${pattern}) `).exec(tables().keyWordLine)?.[1];
}

/** The standard spelling of a lower-case word, which may be several words. */
export function respell(word: string): string {
  const { variants, longWords, squeezed } = tables();
  const known = variants.get(word);
  if (known) return known;
  if (word === 'bled' || NEAR_MISSES.has(word)) return word;
  const keyWord =
    squeezed.get(squeeze(word)) ??
    (word.length >= 5 ? longWords.find((target) => isOneSlipFrom(word, target)) : undefined);
  if (keyWord) return variants.get(keyWord) ?? keyWord;
  return word.replace(/([a-z])\1{2,}/g, '$1');
}
