import { LIMITS } from '../model/limits';

/** What a dialler needs of a number as people write it: "+44 (0)7700 900-123" has a trunk 0 to drop. */
export function dialString(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/^(\s*\+\d+\s*)\(0\)/, '$1')
    .replace(/[\s\p{Cf}\p{Pd}()./]/gu, '');
}

/** Says what is wrong with a trusted person's number, or null when nothing is. */
export function phoneProblem(typed: string): string | null {
  const dialled = dialString(typed);
  if (!/^\+?\d{3,}$/.test(dialled)) return 'Use digits, with a + at the start if needed';
  return dialled.length > LIMITS.phone ? 'That number is too long' : null;
}
