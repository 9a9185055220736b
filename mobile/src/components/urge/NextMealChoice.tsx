import { NEXT_MEAL_CHOICES } from '@companion/core/content/urge/meals';
import { useState, type ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';

import { Spoken } from './Spoken';

/** The point is the deciding. Nothing is logged: the app keeps no record of meals. */
export function NextMealChoice(): ReactElement {
  const [chosen, setChosen] = useState<string | null>(null);
  return (
    <>
      <ChipRow label="When will you next eat?" role="radiogroup">
        {NEXT_MEAL_CHOICES.map((choice) => (
          <Chip
            key={choice}
            role="radio"
            label={choice}
            selected={choice === chosen}
            onPress={() => setChosen(choice)}
          />
        ))}
      </ChipRow>
      {chosen && (
        <Spoken tone="muted" text="That’s decided. Sooner is fine too, if you’re hungry." />
      )}
    </>
  );
}
