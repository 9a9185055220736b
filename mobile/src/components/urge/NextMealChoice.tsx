import { nextMealChoices } from '@companion/core/content/urge/meals';
import { useState, type ReactElement } from 'react';

import { useClock } from '@/hooks/ui/useClock';

import { Segments } from './Segments';
import { Spoken } from './Spoken';

/** The point is the deciding. Nothing is logged: the app keeps no record of meals. */
export function NextMealChoice(): ReactElement {
  const [chosen, setChosen] = useState<string | null>(null);
  const hour = useClock((now) => new Date(now).getHours());
  return (
    <>
      <Segments
        label="When will you next eat?"
        options={nextMealChoices(hour).map((label) => ({ value: label, label }))}
        value={chosen}
        onChange={setChosen}
      />
      {chosen && <Spoken tone="muted" text="That’s decided. Sooner is fine too." />}
    </>
  );
}
