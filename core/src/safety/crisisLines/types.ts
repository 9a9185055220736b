export type LineRole = 'crisis' | 'same-day' | 'poisons' | 'eating' | 'young';

/**
 * How a number was confirmed, from stored public pages: on its operator's or a government's page
 * and elsewhere, or in two unrelated sources. With one source only the website is shipped.
 */
export type LineStatus = 'official' | 'two-sources' | 'one-source';

export interface CrisisLine {
  role: LineRole;
  name: string;
  /** Numbers are strings in national form, as people there dial them. */
  call?: string;
  text?: { number: string; keyword?: string };
  /** Left out where the sources gave none or disagreed. */
  hours?: string;
  website?: string;
  status: LineStatus;
}

export interface Country {
  name: string;
  /** The first reaches an ambulance from any phone; any other also does. */
  emergency: readonly [string, ...string[]];
  lines: readonly CrisisLine[];
  /** The month its rows were last compared with their sources. None has been dialled. */
  checked: string;
}

export const ALL_DAY = '24 hours';
