import { Transform } from 'class-transformer';
import { isISO8601, isRFC3339, ValidateBy, ValidateIf } from 'class-validator';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const LAST_INSTANT = Date.UTC(9999, 11, 31, 23, 59, 59, 999);

/** A rule for a DTO field, with the words that follow the field's name when it is broken. */
export function Satisfies(test: (value: unknown) => boolean, problem: string): PropertyDecorator {
  return ValidateBy({
    name: 'satisfies',
    validator: { validate: test, defaultMessage: () => problem },
  });
}

/** May be left out but, unlike with `IsOptional`, may not be null. */
export function MayBeAbsent(): PropertyDecorator {
  return ValidateIf((_dto, value) => value !== undefined);
}

/** Tidies text as people type it, before the field's rules see it. */
export function Tidied(tidy: (typed: string) => string): PropertyDecorator {
  return Transform(({ value }) => (typeof value === 'string' ? tidy(value) : value));
}

function isText(value: unknown, min: number, max: number): boolean {
  return typeof value === 'string' && value.length >= min && value.length <= max;
}

/** Counts UTF-16 units as the app's fields do; class-validator's `MaxLength` counts otherwise. */
export function IsText(max: number, min = 0): PropertyDecorator {
  const range = min > 0 ? `${min} to ${max}` : `at most ${max}`;
  return Satisfies((value) => isText(value, min, max), `must be text of ${range} characters`);
}

export function IsTextList(maxItems: number, maxLength: number): PropertyDecorator {
  return Satisfies(
    (value) =>
      Array.isArray(value) &&
      value.length <= maxItems &&
      value.every((item) => isText(item, 0, maxLength)),
    `must be a list of at most ${maxItems} texts of at most ${maxLength} characters`,
  );
}

export function IsChoiceList(choices: readonly string[]): PropertyDecorator {
  return Satisfies(
    (value) => Array.isArray(value) && value.every((item) => choices.includes(item)),
    `must be a list taken from ${choices.join(', ')}`,
  );
}

export function IsWhole(min: number, max: number): PropertyDecorator {
  return Satisfies(
    (value) => Number.isInteger(value) && Number(value) >= min && Number(value) <= max,
    `must be a whole number from ${min} to ${max}`,
  );
}

export function IsId(): PropertyDecorator {
  return Satisfies((value) => typeof value === 'string' && UUID.test(value), 'must be a UUID');
}

/** Whether `text` is exactly what `toISOString` gives for some moment from 1970 to 9999. */
function isUtcInstant(text: unknown): boolean {
  if (typeof text !== 'string') return false;
  const epochMs = Date.parse(text);
  return epochMs >= 0 && epochMs <= LAST_INSTANT && new Date(epochMs).toISOString() === text;
}

/** Gives back as it came whatever names no instant. */
function toUtc(text: string): string {
  if (isUtcInstant(text)) return text;
  const spelledOut = text
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(/(T.+[+-]\d\d)(\d\d)?$/, (_all, hours, minutes = '00') => `${hours}:${minutes}`);
  const isTime = isRFC3339(spelledOut) && isISO8601(spelledOut.slice(0, 10), { strict: true });
  return (isTime && new Date(spelledOut).toJSON()) || text;
}

/** Takes any UTC offset and gives the instant in UTC. A time with no offset names no instant. */
export function IsInstant(): PropertyDecorator {
  const inUtc = Tidied(toUtc);
  const rule = Satisfies(
    isUtcInstant,
    'must be a time with its offset, such as 2027-01-06T02:00:00Z',
  );
  return (target, key) => {
    inUtc(target, key);
    rule(target, key);
  };
}

export function IsLocalDate(): PropertyDecorator {
  return Satisfies(
    (value) => typeof value === 'string' && isUtcInstant(`${value}T00:00:00.000Z`),
    'must be a date such as 2027-01-06',
  );
}
