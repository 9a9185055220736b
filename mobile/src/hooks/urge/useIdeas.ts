import { LIMITS } from '@companion/core/model/limits';
import { toInstant } from '@companion/core/model/time';
import { suggestIdeas, type Idea } from '@companion/core/rules/urge/activityOrder';
import type { RunningSession } from '@companion/core/rules/urge/session';
import { useState } from 'react';

import { useDeviceValue } from '@/hooks/records/useDeviceValue';
import { usePreferences } from '@/hooks/records/usePreferences';
import { useRecords } from '@/hooks/records/useRecords';
import { useRecordWriter } from '@/hooks/records/useRecordWriter';

import { SURROUNDINGS } from './slots';

type Surroundings = typeof SURROUNDINGS.empty;

export interface Ideas {
  /** Missing when the member has hidden everything that fits. */
  idea: Idea | undefined;
  isFavourite: boolean;
  hiddenCount: number;
  surroundings: Surroundings;
  describeSurroundings: (change: Partial<Surroundings>) => void;
  showNext: () => void;
  toggleFavourite: () => void;
  hide: () => void;
  restoreHidden: () => void;
  addOwn: (text: string) => void;
}

function including(ids: readonly string[], id: string): string[] {
  return [...ids, id].slice(-LIMITS.activityIds);
}

export function useIdeas({ urgeType, variant }: RunningSession): Ideas {
  const [preferences, setPreferences] = usePreferences();
  const [surroundings, setSurroundings] = useDeviceValue(SURROUNDINGS);
  const own = useRecords('plan-item').filter((item) => item.kind === 'activity');
  const writer = useRecordWriter();
  // Held by id, so that the idea on show stays put when favouriting it reorders the list.
  const [shownId, setShownId] = useState<string | null>(null);
  const [passed, setPassed] = useState<string[]>([]);

  const { favouriteActivities: favourites = [], hiddenActivities: hidden = [] } = preferences;
  const ideas = suggestIdeas({ urgeType, variant, ...surroundings, own, favourites, hidden });
  const unseen = ideas.filter(({ id }) => !passed.includes(id));
  const idea = ideas.find(({ id }) => id === shownId) ?? unseen[0] ?? ideas[0];
  const isFavourite = idea !== undefined && favourites.includes(idea.id);

  return {
    idea,
    isFavourite,
    hiddenCount: hidden.length,
    surroundings,
    describeSurroundings(change) {
      setSurroundings({ ...surroundings, ...change });
      setShownId(null);
    },
    showNext() {
      if (!idea) return;
      setPassed(unseen.length > 1 ? [...passed, idea.id] : [idea.id]);
      setShownId(null);
    },
    toggleFavourite() {
      if (!idea) return;
      setShownId(idea.id);
      setPreferences({
        favouriteActivities: isFavourite
          ? favourites.filter((id) => id !== idea.id)
          : including(favourites, idea.id),
      });
    },
    hide() {
      if (idea) setPreferences({ hiddenActivities: including(hidden, idea.id) });
    },
    restoreHidden: () => setPreferences({ hiddenActivities: [] }),
    addOwn(text) {
      const id = writer.newId();
      const createdAt = toInstant(Date.now());
      void writer.save('plan-item', id, { kind: 'activity', text, createdAt });
      setShownId(id);
    },
  };
}
