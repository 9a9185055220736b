import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { classNames } from '@/lib/classNames';

type BubbleProps = { text: string; mine?: boolean; testID?: string };

export function Bubble({ text, mine, testID }: BubbleProps): ReactElement {
  return (
    <View
      testID={testID ?? (mine ? 'member-bubble' : 'coach-bubble')}
      className={classNames(
        'max-w-[78%] rounded-bubble px-3.5 py-2.5',
        mine
          ? 'self-end rounded-br-[4px] border border-picked-edge bg-picked'
          : 'self-start rounded-bl-[4px] border border-card-edge bg-card',
      )}
    >
      <Text selectable tone={mine ? 'onPicked' : 'ink'}>
        {text}
      </Text>
    </View>
  );
}

export function TypingBubble(): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label="The coach is typing"
      className="flex-row gap-1.5 self-start rounded-bubble rounded-bl-[4px] border border-card-edge bg-card p-4"
    >
      <View className="h-2 w-2 rounded-full bg-outline" />
      <View className="h-2 w-2 rounded-full bg-outline opacity-70" />
      <View className="h-2 w-2 rounded-full bg-outline opacity-40" />
    </View>
  );
}
