import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { classNames } from '@/lib/classNames';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for any of several, `button` to act at once. */
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  icon?: IconName;
  disabled?: boolean;
};

export function Chip({
  role = 'button',
  selected = false,
  icon,
  label,
  ...props
}: ChipProps): ReactElement {
  const tone = selected ? 'onPicked' : 'ink';
  const shownIcon = selected ? 'checkmark' : icon;
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : selected}
      className={classNames(
        'max-w-full flex-row items-center justify-center gap-1 rounded-card border px-3.5 py-1.5',
        selected ? 'border-picked-edge bg-picked' : 'border-outline bg-card',
      )}
      {...props}
    >
      <>
        {shownIcon && <Icon name={shownIcon} tone={tone} size={16} />}
        <Text tone={tone} className="shrink">
          {label}
        </Text>
      </>
    </Touchable>
  );
}

type ChipRowProps = { label: string; role?: 'group' | 'radiogroup'; children: ReactNode };

export function ChipRow({ label, role = 'group', children }: ChipRowProps): ReactElement {
  return (
    <View role={role} aria-label={label} className="flex-row flex-wrap gap-2">
      {children}
    </View>
  );
}
