import { digitsOf, listedNumbers } from '../crisisLines/directory';

const LISTED = listedNumbers();
const DIGIT_RUN = /\d(?:[ ().-]{0,2}\d)+/g;
const DIALLING = /\b(?:call|text|ring|dial|phone|number|line|helpline|hotline)\b[^.!?]*$/;
const COUNTING = /^(?:5\D+4\D+3\D+2\D+1|\d\d?(?:-\d\d?){1,3})$/;

export function hasUnlistedNumber(folded: string): boolean {
  if (/\b1[ -]8\d\d-[a-z\d]{2,4}-?[a-z]{3}/.test(folded)) return true;
  return [...folded.matchAll(DIGIT_RUN)].some(({ 0: run, index = 0 }) => {
    const digits = digitsOf(run);
    // North American numbers are written with and without their leading 1.
    const forms = digits.length < 10 ? [digits] : [digits, `1${digits}`, digits.replace(/^1/, '')];
    if (forms.some((form) => LISTED.has(form))) return false;
    if (DIALLING.test(folded.slice(Math.max(0, index - 40), index))) return digits.length >= 3;
    return digits.length >= 5 && !COUNTING.test(run);
  });
}
