import { TRUSTED_PERSON_MESSAGE } from '@companion/core/content/crisis';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { callNumber, textNumber } from '@/lib/contact';

export function TrustedPerson({ name, phone }: { name: string; phone: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Button
        kind="plain"
        className="flex-1"
        icon="chatbubble-outline"
        label={`Message ${name}`}
        onPress={() => textNumber(phone, TRUSTED_PERSON_MESSAGE)}
      />
      <RoundButton
        ground="page"
        icon="call-outline"
        label={`Call ${name}`}
        onPress={() => callNumber(phone)}
      />
    </View>
  );
}
