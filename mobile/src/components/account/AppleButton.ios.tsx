import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';

import { RADII } from '@/design-system/shape';

/** App Review wants Apple's own artwork on this button. */
export function AppleButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={RADII.button}
      style={{ height: 50 }}
      onPress={onPress}
    />
  );
}
