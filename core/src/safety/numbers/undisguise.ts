import { foldText } from '../foldText';
import { lazy } from '../risk/lazy';

/** Cyrillic, Greek, small-capital and dingbat forms that Unicode does not fold. */
const LOOKALIKES = 'авсеікморѕтгαικοᴀʙᴄᴅᴇɢɪᴊᴋʟᴍɴᴏᴘʀꜱᴛᴜᴡ⓿❶❷❸❹❺❻❼❽❾➀➁➂➃➄➅➆➇➈➊➋➌➍➎➏➐➑➒';
const PLAIN_FORMS = 'abceikmopstgaikoabcdegijklmnoprstuw0123456789123456789123456789';

const STAND_INS: Record<string, string> = {
  a: '4@',
  e: '3',
  i: '1!',
  l: '1|!',
  o: '0',
  s: '$z',
};

/** Longest first, so that "cals" is not read as "cal". */
const OFTEN_DISGUISED =
  'calories calorie pounds weight kcals kilos stone weigh cals kcal bmi cal kgs lbs ugw cw gw kg kj';

/** Matches a word with stand-ins ("c4ls"), stretched ("lbsss") or spelt out ("b.m.i"). */
function disguisesOf(word: string): RegExp {
  const letters = [...word].map((letter) => `[${letter}${STAND_INS[letter] ?? ''}]`);
  // Doubling an "l" would make a unit of "call".
  const stretched = letters.join('') + (word.endsWith('l') ? '' : `${word.slice(-1)}{0,9}`);
  const speltOut = `${[...word].join('[ ./-]{1,2}')}\\.?`;
  return new RegExp(`(?<![a-z])(?:${stretched}|${speltOut})(?![a-z])`, 'g');
}

const disguises = lazy(() =>
  OFTEN_DISGUISED.split(' ').map((word) => ({ word, pattern: disguisesOf(word) })),
);

/** Folded text in which disguised digits and units are plain, and units stand apart from names. */
export function undisguise(text: string): string {
  const plain = foldText(text)
    .replace(/[^\n -~]/g, (sign) => PLAIN_FORMS[LOOKALIKES.indexOf(sign)] ?? sign)
    .replace(/🔟/g, '10')
    .replace(/(?<![a-z])[li](?=\d[\do]|oo+ ?k?cal)|(?<=\d)[li](?=[\do])/g, '1')
    .replace(/(?<=\d|\d,(?=ooo))o{1,4}(?![abd-jm-z'])/g, (zeros) => '0'.repeat(zeros.length))
    .replace(/(?<=\d)(?:kgs?|lbs|kcals?|cals|calories|pounds|kilos|stone(?!d))/g, '$& ')
    .replace(/(?:u?gw|bmi|weight|goal|size|(?<=low|k)cals?)(?=\d)/g, ' $&');
  return disguises().reduce((result, { word, pattern }) => result.replace(pattern, word), plain);
}
