import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useKeyboardOpen } from '@/hooks/ui/useKeyboardOpen';
import { afterNextFrame } from '@/lib/afterNextFrame';

const TABS: readonly { route: string; label: string; icon: IconName }[] = [
  { route: 'index', label: 'Home', icon: 'home-outline' },
  { route: 'coach', label: 'Coach', icon: 'chatbubble-ellipses-outline' },
  { route: 'learn', label: 'Learn', icon: 'book-outline' },
  { route: 'community', label: 'Community', icon: 'people-outline' },
];

export function TabCapsule({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  // The capsule moves first, since a tab's first drawing takes longer than a frame.
  const [asked, setAsked] = useState<string | null>(null);
  async function open(route: string): Promise<void> {
    setAsked(route);
    await afterNextFrame();
    navigation.navigate(route);
    setAsked(null);
  }

  if (useKeyboardOpen()) return null;
  const current = asked ?? state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      className="absolute w-[92%] max-w-[380px] flex-row items-center justify-between self-center rounded-full border border-chrome-well bg-chrome p-2 dark:border-outline"
      style={{ bottom: insets.bottom + 10 }}
    >
      {TABS.map(({ route, label, icon }) => {
        const active = route === current;
        return (
          <Touchable
            key={route}
            role="tab"
            label={label}
            aria-selected={active}
            onPress={() => void open(route)}
            className={`flex-row items-center justify-center gap-1.5 rounded-full ${active ? 'bg-on-chrome px-3.5' : 'bg-chrome-well'}`}
          >
            <Icon name={icon} tone={active ? 'onMain' : 'onChrome'} />
            {active && (
              <Text
                tone="onMain"
                maxFontSizeMultiplier={1.1}
                className="text-[16px] leading-[20px]"
              >
                {label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
