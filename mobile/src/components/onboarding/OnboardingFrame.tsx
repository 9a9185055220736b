import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HelpButton } from '@/components/navigation/HelpButton';
import { AboveKeyboard, ScreenBody } from '@/components/navigation/ScreenBody';
import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { StepDots } from '@/components/ui/StepDots';
import { Text } from '@/components/ui/Text';

type OnboardingFrameProps = {
  stepIndex: number;
  stepCount: number;
  busy: boolean;
  onBack: () => void;
  onNext: () => void;
  children: ReactNode;
};

export function OnboardingFrame({
  stepIndex,
  stepCount,
  busy,
  onBack,
  onNext,
  children,
}: OnboardingFrameProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const footer = (
    <View className="flex-row items-center justify-between">
      <StepDots current={stepIndex} count={stepCount} />
      <Button
        className="min-w-32"
        label={stepIndex === stepCount - 1 ? 'Finish' : 'Next'}
        busy={busy}
        onPress={onNext}
      />
    </View>
  );
  return (
    <View role="main" className="flex-1 bg-chrome">
      <AboveKeyboard>
        <View className="flex-row items-center gap-3 px-4 pb-4" style={{ paddingTop: top + 12 }}>
          {stepIndex > 0 && <RoundButton label="Back" icon="chevron-back" onPress={onBack} />}
          <Text
            tone="onChrome"
            aria-live="polite"
            maxFontSizeMultiplier={1.2}
            className="flex-1 pl-1 text-[18px] leading-[28px]"
          >
            Step {stepIndex + 1} of {stepCount}
          </Text>
          <HelpButton />
        </View>
        <View className="flex-1 overflow-hidden rounded-t-sheet bg-sheet">
          <ScreenBody key={stepIndex} bottomRoom={bottom} footer={footer}>
            {children}
          </ScreenBody>
        </View>
      </AboveKeyboard>
    </View>
  );
}
