import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Shoreline } from '@/components/illustrations/Shoreline';
import { Button } from '@/components/ui/Button';
import { IfRoomy } from '@/components/ui/IfRoomy';
import { Heading, Text } from '@/components/ui/Text';
import { useRunningSession } from '@/hooks/urge/useRunningSession';
import { openScreen } from '@/lib/navigation';

export function UrgeHero(): ReactElement {
  const running = useRunningSession() !== null;
  return (
    <View className="gap-4 overflow-hidden rounded-hero bg-hero p-5 pb-7">
      <View className="absolute inset-x-0 bottom-0">
        <Shoreline height={112} />
      </View>
      <View>
        {/* Large text must not push the button off the first screenful. */}
        <Heading
          variant="title"
          tone="onChrome"
          maxFontSizeMultiplier={1.35}
          className="tight:text-[32px] tight:leading-[40px]"
        >
          {running ? 'Your session is still going' : 'Having a hard moment?'}
        </Heading>
        <IfRoomy className="pb-6 pt-1">
          <Text tone="onChromeMuted">
            {running
              ? 'Pick it up where you left it.'
              : 'We can get through the next few minutes together.'}
          </Text>
        </IfRoomy>
      </View>
      <Button
        large
        label={running ? 'Back to your session' : 'I have an urge'}
        onPress={() => openScreen(running ? '/urge/session' : '/urge')}
      />
    </View>
  );
}
