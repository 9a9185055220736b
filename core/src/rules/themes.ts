import type { Reflection, UrgeSession } from '../model/records';
import { phraseKey, phrasesIn } from './reflection';

const FEWEST_REFLECTIONS = 3;
const FEWEST_SESSIONS = 4;
/** Recent records only: what was true last year may not be now. */
const LOOK_BACK = 40;
const MOST_SHOWN = 3;

export type PartOfDay = 'at night' | 'in the morning' | 'in the afternoon' | 'in the evening';

export interface Themes {
  triggers: string[];
  helps: string[];
  partOfDay: PartOfDay | null;
}

/** Phrases that stand in more than one text, the commonest first. */
function recurring(texts: readonly string[]): string[] {
  const tally = new Map<string, { phrase: string; count: number }>();
  for (const text of texts) {
    for (const [key, phrase] of new Map(
      phrasesIn(text).map((phrase) => [phraseKey(phrase), phrase]),
    )) {
      const entry = tally.get(key) ?? { phrase, count: 0 };
      tally.set(key, { ...entry, count: entry.count + 1 });
    }
  }
  return [...tally.values()]
    .filter(({ count }) => count > 1)
    .sort((a, b) => b.count - a.count)
    .slice(0, MOST_SHOWN)
    .map(({ phrase }) => phrase);
}

function partOfDay({ localHour, startedAt }: UrgeSession): PartOfDay {
  const hour = localHour ?? new Date(startedAt).getHours();
  if (hour < 5 || hour >= 22) return 'at night';
  if (hour < 12) return 'in the morning';
  return hour < 17 ? 'in the afternoon' : 'in the evening';
}

/** Only when more than half of the urges came then, so that "most" is true. */
function usualPartOfDay(sessions: readonly UrgeSession[]): PartOfDay | null {
  if (sessions.length < FEWEST_SESSIONS) return null;
  const parts = sessions.map(partOfDay);
  return (
    parts.find((part) => parts.filter((other) => other === part).length > parts.length / 2) ?? null
  );
}

/** What keeps coming up, from lists that are newest first. Null until there is something true to say. */
export function findThemes(
  reflections: readonly Reflection[],
  sessions: readonly UrgeSession[],
): Themes | null {
  const recent = reflections.length < FEWEST_REFLECTIONS ? [] : reflections.slice(0, LOOK_BACK);
  const themes = {
    triggers: recurring(recent.map(({ trigger }) => trigger)),
    helps: recurring(recent.map(({ helped }) => helped)),
    partOfDay: usualPartOfDay(sessions.slice(0, LOOK_BACK)),
  };
  return themes.triggers.length > 0 || themes.helps.length > 0 || themes.partOfDay ? themes : null;
}
