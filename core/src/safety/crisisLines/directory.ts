import { EUROPE } from './europe';
import { LAUNCH_COUNTRIES } from './launchCountries';
import { OTHER_COUNTRIES } from './otherCountries';
import type { Country, CrisisLine, LineRole } from './types';

/** By ISO 3166 code. A number means different things in different countries, so none is shared. */
export const COUNTRIES: ReadonlyMap<string, Country> = new Map(
  Object.entries({ ...LAUNCH_COUNTRIES, ...EUROPE, ...OTHER_COUNTRIES }),
);

export const WORLD_DIRECTORY = 'https://findahelpline.com';

export function linesFor(country: Country | undefined, role: LineRole): CrisisLine[] {
  return country?.lines.filter((line) => line.role === role) ?? [];
}

/** The crisis card's short list: the first line to call and the first to text, which may be one. */
export function firstCrisisLines(country: Country | undefined): CrisisLine[] {
  const lines = linesFor(country, 'crisis');
  const chosen = [lines.find((line) => line.call), lines.find((line) => line.text)];
  return lines.filter((line) => chosen.includes(line));
}

export function digitsOf(number: string): string {
  return number.replace(/\D/g, '');
}

/** The digits of every number in the table. */
export function listedNumbers(): Set<string> {
  const numbers = [...COUNTRIES.values()].flatMap((country) => [
    ...country.emergency,
    ...country.lines.flatMap((line) => [line.call ?? [], line.text?.number ?? []].flat()),
  ]);
  return new Set(numbers.map(digitsOf));
}
