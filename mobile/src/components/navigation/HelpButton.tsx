import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openScreen } from '@/lib/navigation';

/** Sits on navy chrome, in the same corner of every screen. */
export function HelpButton(): ReactElement {
  return (
    <Touchable
      role="button"
      label="Get help now"
      onPress={() => openScreen('/help')}
      className="flex-row items-center gap-1 rounded-full bg-chrome-well px-3"
    >
      <Icon name="help-buoy-outline" tone="onChrome" size={20} />
      <Text tone="onChrome" maxFontSizeMultiplier={1.4} className="text-[16px] leading-[20px]">
        Help
      </Text>
    </Touchable>
  );
}
