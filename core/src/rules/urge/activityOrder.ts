import { ACTIVITIES, type Energy, type Place } from '../../content/urge/activities';
import type { UrgeType } from '../../model/records';

export interface Idea {
  id: string;
  text: string;
}

export interface IdeaRequest {
  urgeType: UrgeType;
  place: Place;
  energy: Energy;
  variant: number;
  /** The member's own, which are taken to suit any place. */
  own: readonly Idea[];
  favourites: readonly string[];
  hidden: readonly string[];
}

function rotate<T>(items: readonly T[], by: number): T[] {
  const cut = items.length === 0 ? 0 : by % items.length;
  return [...items.slice(cut), ...items.slice(0, cut)];
}

/** Favourites, then the member's own, then the rest from a new starting point each session. */
export function suggestIdeas(request: IdeaRequest): Idea[] {
  const { urgeType, place, energy, variant, own, favourites, hidden } = request;
  const fitting = ACTIVITIES.filter(
    (activity) =>
      activity.places.includes(place) && (energy === 'some' || activity.energy === 'low'),
  );
  const company = rotate(
    fitting.filter((activity) => activity.company),
    variant,
  );
  const alone = rotate(
    fitting.filter((activity) => !activity.company),
    variant * 5,
  );
  const builtIn =
    urgeType === 'purge'
      ? [...company, ...alone]
      : [...alone.slice(0, 3), ...company.slice(0, 1), ...alone.slice(3), ...company.slice(1)];

  const isFavourite = (idea: Idea) => Number(favourites.includes(idea.id));
  return [...own, ...builtIn]
    .filter((idea) => !hidden.includes(idea.id))
    .sort((a, b) => isFavourite(b) - isFavourite(a));
}
