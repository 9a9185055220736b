import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { classNames } from '@/lib/classNames';

import { Icon, type IconName } from './Icon';
import { IfRoomy } from './IfRoomy';
import { Text } from './Text';

const KINDS = {
  calm: { face: 'bg-calm', tone: 'onCalm', icon: 'information-circle-outline', role: undefined },
  warm: { face: 'bg-warm', tone: 'onWarm', icon: 'alert-circle-outline', role: 'alert' },
} as const;

type NoticeProps = {
  text: string;
  /** `warm` is for something that went wrong or needs attention, and is announced. */
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** An action under the text. */
  children?: ReactNode;
};

export function Notice({ text, kind = 'calm', icon, children }: NoticeProps): ReactElement {
  const look = KINDS[kind];
  return (
    <View role={look.role} className={classNames('flex-row gap-3 rounded-field p-4', look.face)}>
      <IfRoomy>
        <Icon name={icon ?? look.icon} tone={look.tone} />
      </IfRoomy>
      <View className="flex-1 items-start gap-1">
        <Text tone={look.tone}>{text}</Text>
        {children}
      </View>
    </View>
  );
}
