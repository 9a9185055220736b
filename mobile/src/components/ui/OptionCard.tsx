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

const LOOKS = {
  unselected: { face: 'border-line bg-card', mark: 'outline', words: 'ink' },
  selected: { face: 'border-picked-edge bg-picked', mark: 'pickedEdge', words: 'onPicked' },
  neutral: { face: 'border-outline bg-calm', mark: 'onCalm', words: 'onCalm' },
} as const;

type OptionCardProps = {
  label: string;
  detail?: string;
  role: keyof typeof MARKS;
  selected: boolean;
  /** Selected without the green, which would read as approval. */
  neutral?: boolean;
  onPress: () => void;
};

export function OptionCard({
  label,
  detail,
  role,
  selected,
  neutral,
  onPress,
}: OptionCardProps): ReactElement {
  const look = selected ? LOOKS[neutral ? 'neutral' : 'selected'] : LOOKS.unselected;
  return (
    <Touchable
      role={role}
      label={detail ? `${label}. ${detail}` : label}
      aria-checked={selected}
      onPress={onPress}
      className={classNames(
        'flex-row items-center gap-3 rounded-card border-2 px-4 py-3',
        look.face,
      )}
    >
      <>
        <Icon name={MARKS[role][selected ? 'on' : 'off']} tone={look.mark} size={24} />
        <View className="flex-1">
          <Text variant="lead" tone={look.words}>
            {label}
          </Text>
          {detail ? <Text tone="muted">{detail}</Text> : null}
        </View>
      </>
    </Touchable>
  );
}
