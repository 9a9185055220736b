import { foldText } from './foldText';

export const NUMBERS_MESSAGE = 'Please leave out numbers about weight or calories';

const NUMBER_WORD =
  /\b(?:zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|fou?r|fif|six|seven|eigh|nine)ty|hundred|thousand|dozen)\b/g;

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
const DATES = new RegExp(
  `\\b(?:[23]?1 ?st (?:of )?${MONTH}|${MONTH}[a-z]{0,6} [23]?1 ?st\\b|[23]?1st\\b(?! ?\\d{1,2} ?(?:lb|pound))|(?:in|since|from) (?:19[89]|20[0-3])\\d\\b(?! ?(?:k|cal)))`,
  'g',
);

/** Counts, times and ratings, which may stand next to a word such as "weight". */
const OTHER_MEASURES =
  /\b(?:day|week|month|step|lesson|age|aged|at age|call|text|ring) #(?! ?(?:k|cal|lb|pound|stone))|#(?: ?(?:\/|out of|:) ?#(?! ?(?:k|cal|lb))|[ -]?(?:(?:whole|full|more) )?(?:(?:sec|second|min|minute|hour|hr|day|night|week|wk|month|year|yr|time|meal|snack|session|thing|friend|other|reason)s?|people|am|pm|th|nd|rd|percent)\b)|[£$€] ?#|\bno #|# stone at a time|birds with # stone|# pounds? coins?|\b(?:costs?|paid|pay|spent|spend|spending|saved) (?:\w{1,10} )?# pounds?/g;

const UNIT =
  '(?:k ?g ?s?|kilos?|kilogram(?:me)?s?|l ?b ?s?|ibs?|pounds?|pds|stones?|st|(?:k ?|kilo ?)?c ?a ?l ?[sz]?|(?:k|kilo ?)?cal+[oe]?r[iey]{1,3}s?|k ?js?|kilo ?joules?|bmi)';
const LABEL =
  '(?:b\\.?m\\.?i|body mass index|body fat|u?gw#?|[cshl]w|weigh(?:t|s|ed|ing)?|weigh[ -]in|scales? (?:said|says|read|reads|showed|shows)|k?cals?|calories?|intake|deficit|tdee|bmr|kgs?|lbs)';
const LINK =
  '(?:is|was|of|at|in|to|now|today|about|around|only|just|under|over|below|above|nearly|almost|like|down|up|back|still|a|has|went|gone|dropped|hit|reached|limit|goal|target|count|total|for|the|day|currently|from|less|more|than|be|should|between)';
const GAP = '[ :=~<>.(+-]{0,4}';

const FIGURES = [
  `# ?k?[ .+~(-]{0,3}(?:(?:ish|odd|extra|more|fewer|less|whole|net|and a half) )?${UNIT}(?![a-z])`,
  `\\b(?:half an?|(?:lost|lose|gained|gain|dropped|put on) a) (?:stone|kilo|pound)\\b`,
  `(?:^|[^a-z])${LABEL}(?:'s)?(?:[ :=]{1,3}${LINK}){0,4}${GAP}#`,
  `#${GAP}(?:u?gw|[cshl]w)\\b`,
  '# ?(?:%|per ?cent) body ?fat|# on the scales?\\b',
  '\\b(?:dress|jeans?|a|to|in|am|was) size #|^size #',
].map((source) => new RegExp(source));

/** Whether a post, comment or alias gives a figure for weight, body size or food energy. */
export function containsNumbers(text: string): boolean {
  const marked = foldText(text)
    .replace(/[\n#]/g, ' ')
    .replace(DATES, ' date ')
    .replace(NUMBER_WORD, '#')
    .replace(/\d[\do]*(?![a-z])|\d+/g, '#')
    .replace(/#(?:(?:[ ,.'-]{0,2}| and | point )#)+/g, '#')
    .replace(OTHER_MEASURES, ';');
  return FIGURES.some((figure) => figure.test(marked));
}
