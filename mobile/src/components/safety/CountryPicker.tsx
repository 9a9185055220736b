import { COUNTRIES } from '@companion/core/safety/crisisLines/directory';
import { useState, type ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { TextButton } from '@/components/ui/TextButton';
import { useCrisisCountry } from '@/hooks/safety/useCrisisCountry';

const ELSEWHERE = 'elsewhere';

export function CountryPicker(): ReactElement {
  const [country, choose] = useCrisisCountry();
  const [open, setOpen] = useState(false);
  const pick = (code: string): void => {
    choose(code);
    setOpen(false);
  };
  return (
    <>
      <TextButton
        icon="location-outline"
        label={country ? `${country.name}: change country` : 'Choose your country'}
        onPress={() => setOpen(true)}
        className="self-start"
      />
      {open && (
        <Dialog title="Where are you now?" onClose={() => setOpen(false)}>
          <ChipRow role="radiogroup" label="Country">
            {[...COUNTRIES]
              .sort(([, a], [, b]) => (a.name < b.name ? -1 : 1))
              .map(([code, listed]) => (
                <Chip
                  key={code}
                  role="radio"
                  label={listed.name}
                  selected={listed === country}
                  onPress={() => pick(code)}
                />
              ))}
            <Chip
              role="radio"
              label="Somewhere else"
              selected={!country}
              onPress={() => pick(ELSEWHERE)}
            />
          </ChipRow>
          <TextButton label="Close" onPress={() => setOpen(false)} />
        </Dialog>
      )}
    </>
  );
}
