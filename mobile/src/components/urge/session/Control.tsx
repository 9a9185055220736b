import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import type { ToolProps } from '../tools/toolProps';

type ControlProps = {
  label: string;
  icon: IconName;
  onPress: () => void;
  main?: boolean;
  disabled?: boolean;
};

export function Control({ label, icon, main, ...props }: ControlProps): ReactElement {
  return (
    <Touchable role="button" label={label} className="flex-1 items-center gap-0.5" {...props}>
      <View
        className={`h-11 w-11 items-center justify-center rounded-full ${main ? 'bg-main' : 'bg-calm'}`}
      >
        <Icon name={icon} tone={main ? 'onMain' : 'onCalm'} />
      </View>
      <Text
        variant="small"
        tone="muted"
        maxFontSizeMultiplier={1.2}
        className="text-center text-[14px] leading-[20px]"
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function PauseControl({ session: { paused }, send }: ToolProps): ReactElement {
  return (
    <Control
      label={paused ? 'Resume' : 'Pause'}
      icon={paused ? 'play' : 'pause'}
      main={paused}
      onPress={() => send({ type: paused ? 'resume' : 'pause' })}
    />
  );
}
