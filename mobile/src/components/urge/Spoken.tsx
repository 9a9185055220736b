import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { useIsOnScreen } from '@/hooks/urge/useIsOnScreen';

/** Text that a screen reader reads out whenever it changes. iOS has no live regions. */
export function Spoken({ text, ...props }: TextProps & { text: string }): ReactElement {
  const onScreen = useIsOnScreen();
  useEffect(() => {
    if (Platform.OS === 'ios' && onScreen) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [text, onScreen]);
  return (
    <View aria-live="polite" className="max-w-full">
      <Text {...props}>{text}</Text>
    </View>
  );
}
