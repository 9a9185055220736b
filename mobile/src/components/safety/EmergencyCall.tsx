import { ANYWHERE_EMERGENCY } from '@companion/core/content/crisis';
import type { Country } from '@companion/core/safety/crisisLines/types';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { callNumber } from '@/lib/contact';

type EmergencyCallProps = { country: Country | undefined; leads: boolean };

export function EmergencyCall({ country, leads }: EmergencyCallProps): ReactElement {
  if (!country) return <Text variant="lead">{ANYWHERE_EMERGENCY}</Text>;
  const [number] = country.emergency;
  return (
    <>
      <Text selectable>
        {leads ? 'For an ambulance' : 'If you are hurt or in danger'}, call{' '}
        {country.emergency.join(' or ')}.
      </Text>
      <Button
        kind={leads ? 'main' : 'plain'}
        icon="call"
        label={`Call ${number}`}
        onPress={() => callNumber(number)}
      />
    </>
  );
}
