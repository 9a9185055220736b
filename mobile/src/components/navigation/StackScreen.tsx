import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/ui/RoundButton';
import { goBack } from '@/lib/navigation';

import { HelpButton } from './HelpButton';
import { AboveKeyboard, ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenTitle } from './ScreenTitle';

type StackScreenProps = ScreenBodyProps & {
  title: string;
  /** Null hides the button. */
  onBack?: (() => void) | null;
  /** Replaces "Get help now". */
  actions?: ReactNode;
};

export function StackScreen({
  title,
  onBack = goBack,
  actions,
  ...body
}: StackScreenProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-page">
      <AboveKeyboard>
        <View
          className="flex-row items-center gap-3 rounded-b-hero bg-chrome px-4 pb-4"
          style={{ paddingTop: top + 12 }}
        >
          {onBack && <RoundButton label="Back" icon="chevron-back" onPress={onBack} />}
          <ScreenTitle title={title} size="stack" />
          {actions === undefined ? <HelpButton /> : actions}
        </View>
        <ScreenBody bottomRoom={bottom} {...body} />
      </AboveKeyboard>
    </View>
  );
}
