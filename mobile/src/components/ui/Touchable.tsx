import type { ReactElement } from 'react';
// eslint-disable-next-line no-restricted-imports -- the one place that wraps it
import { Pressable, type PressableProps } from 'react-native';

import { classNames } from '@/lib/classNames';

export type TouchableProps = Omit<PressableProps, 'role' | 'aria-label'> & {
  role: 'button' | 'link' | 'checkbox' | 'radio' | 'switch' | 'tab';
  /** What a screen reader says. Start it with the visible words. */
  label: string;
};

/** Everything that can be tapped: named, at least 44 points, and visibly pressed. */
export function Touchable({ label, className, disabled, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      className={classNames(
        'min-h-11 min-w-11 active:opacity-70',
        disabled && 'opacity-50',
        className,
      )}
      {...props}
    />
  );
}
