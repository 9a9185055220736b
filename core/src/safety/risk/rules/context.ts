import { lazy } from '../lazy';
import { compilePhrases } from '../phrases';
import { FILLER, OTHER_PERSON } from './words';

/** Why a phrase that matched says nothing certain about the writer today. */
export type Doubt = 'denied' | 'past' | 'someone-else' | 'supposed';

const LINK = `((want|wanting|wanted|going|plan|plans|planning|intention|intend|desire|urges?|thoughts?|
  thinking|think|thought|feel|feeling|felt|to|of|about|on|any|ever|actually|really|even|be|been|had|
  have|having|try|tried|would|do|or|currently|a|experienced|self harm|suicide|suicidal) ){0,6}`;

const patterns = lazy(() => {
  const endingWith = (...phrases: string[]): RegExp =>
    compilePhrases(
      phrases.map((phrase) => `${phrase}@(?= $)`),
      '',
    );
  return {
    denial: endingWith(
      `(not|never|no|no longer|without|nor) ((like|that|saying|as if) i (am )?)?${LINK}`,
    ),
    // "Trying not to" and "can't promise I won't" contain a negative and deny nothing.
    falseDenial: endingWith(
      `(trying|try|tried|hard|reason|reasons|how|struggling|fighting|can|could|why|why do|why should) (so hard )?(i )?not ${LINK}`,
      `(not|never) (promise|sure|say|guarantee|know|trust) ~3 not ${LINK}`,
      `no (want|going|thinking|feel|feeling|have) ${LINK}`,
    ),
    someoneElse: endingWith(
      `${OTHER_PERSON} ${FILLER}((is|was|has|had|have|are|been|keeps|says|said|having|with|gets) ){0,3}${FILLER}`,
    ),
    supposed: endingWith(
      '(what if|in case|cause|causes|lead to|risk of|signs of|symptoms of|about|if you|if i ever|make you) ~2 ',
    ),
    past: compilePhrases(
      [
        '(?<!am |get |got )used to|(years|year|months) ago|last year|as a (teen|teenager|kid|child)|when i was (\\d{1,2}|younger|little|a teen|a teenager|a kid)|back then|in the past(?! (few|week|month|day|hour|couple|two|\\d))',
      ],
      '',
    ),
    present: compilePhrases(
      ['again|still|now|tonight|today|lately|since|are back|is back|came back|coming back'],
      '',
    ),
  };
});

/** `before` and `after` are the neighbouring words of the same sentence, with spaces around them. */
export function findDoubt(
  before: string,
  phrase: string,
  after: string,
  isBodySign: boolean,
): Doubt | undefined {
  const { denial, falseDenial, someoneElse, supposed, past, present } = patterns();
  const lead = `${before}@ `;
  const namesWriter = / (i|my|me|myself) /.test(` ${phrase} `);
  if (!phrase.startsWith('i ') && denial.test(lead) && !falseDenial.test(lead)) return 'denied';
  if (!namesWriter && someoneElse.test(lead)) return 'someone-else';
  if (isBodySign && supposed.test(lead)) return 'supposed';
  const sentence = before + phrase + after;
  if (past.test(sentence) && !present.test(sentence)) return 'past';
  return undefined;
}
