import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Mark } from '@/components/illustrations/Mark';
import { Shoreline } from '@/components/illustrations/Shoreline';
import { HelpButton } from '@/components/navigation/HelpButton';
import { AboveKeyboard } from '@/components/navigation/ScreenBody';
import { RoundButton } from '@/components/ui/RoundButton';
import { Title } from '@/components/ui/Text';

type SignInFrameProps = { title: string; onBack?: () => void; children: ReactNode };

export function SignInFrame({ title, onBack, children }: SignInFrameProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-chrome">
      <AboveKeyboard>
        <View className="flex-row justify-between px-4" style={{ paddingTop: top + 12 }}>
          {onBack ? <RoundButton label="Back" icon="chevron-back" onPress={onBack} /> : <View />}
          <HelpButton />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
          <View className="grow justify-center gap-4 px-5 pb-4">
            <View className="items-center gap-1">
              <Mark size={80} />
              <Title
                variant="sketch"
                tone="onChrome"
                maxFontSizeMultiplier={1.2}
                className="text-center text-[40px] leading-[48px]"
              >
                {title}
              </Title>
            </View>
            {children}
          </View>
          <Shoreline height={64 + bottom} />
        </ScrollView>
      </AboveKeyboard>
    </View>
  );
}
