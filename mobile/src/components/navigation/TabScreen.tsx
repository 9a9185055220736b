import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/ui/RoundButton';
import { useTabBarRoom } from '@/hooks/ui/useTabBarRoom';
import { openScreen } from '@/lib/navigation';

import { HelpButton } from './HelpButton';
import { AboveKeyboard, ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenTitle } from './ScreenTitle';

type TabScreenProps = ScreenBodyProps & {
  title: string;
  /** One round button, in place of Profile. */
  action?: ReactNode;
};

/** A list that scrolls itself pads its own end with `useTabBarRoom`. */
export function TabScreen({ title, action, ...body }: TabScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const bottomRoom = useTabBarRoom();
  return (
    <View role="main" className="flex-1 bg-chrome">
      <AboveKeyboard>
        <View className="flex-row items-center gap-2 px-5 pb-4" style={{ paddingTop: top + 16 }}>
          <ScreenTitle title={title} size="tab" />
          <HelpButton />
          {action ?? (
            <RoundButton
              label="Profile"
              icon="person-outline"
              onPress={() => openScreen('/settings')}
            />
          )}
        </View>
        <View className="flex-1 overflow-hidden rounded-t-sheet bg-page">
          <ScreenBody bottomRoom={bottomRoom} {...body} />
        </View>
      </AboveKeyboard>
    </View>
  );
}
