import type { ReactElement } from 'react';
import { View } from 'react-native';

import { classNames } from '@/lib/classNames';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MARKS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

type OptionCardProps = {
  label: string;
  detail?: string;
  role: keyof typeof MARKS;
  selected: boolean;
  onPress: () => void;
};

export function OptionCard({
  label,
  detail,
  role,
  selected,
  onPress,
}: OptionCardProps): ReactElement {
  return (
    <Touchable
      role={role}
      label={detail ? `${label}. ${detail}` : label}
      aria-checked={selected}
      onPress={onPress}
      className={classNames(
        'flex-row items-center gap-3 rounded-card border-2 px-4 py-3',
        selected ? 'border-picked-edge bg-picked' : 'border-line bg-card',
      )}
    >
      <Icon
        name={MARKS[role][selected ? 'on' : 'off']}
        tone={selected ? 'pickedEdge' : 'outline'}
        size={24}
      />
      <View className="flex-1">
        <Text variant="lead" tone={selected ? 'onPicked' : 'ink'}>
          {label}
        </Text>
        {detail ? <Text tone="muted">{detail}</Text> : null}
      </View>
    </Touchable>
  );
}
