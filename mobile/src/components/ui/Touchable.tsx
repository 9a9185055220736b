import { memo, useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
// eslint-disable-next-line no-restricted-imports -- the one place that wraps it
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';

import { classNames } from '@/lib/classNames';

export type TouchableProps = Omit<PressableProps, 'role' | 'aria-label'> & {
  role: 'button' | 'link' | 'checkbox' | 'radio' | 'switch' | 'tab';
  /** What a screen reader says. Start it with the visible words. */
  label: string;
};

const Face = memo(function Face({ label, className, disabled, ...props }: TouchableProps) {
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
});

/** Everything that can be tapped: named, at least 44 points, and visibly pressed. */
export function Touchable({ onPress, ...face }: TouchableProps): ReactElement {
  // A new handler alone draws nothing, so choosing one of forty chips does not redraw the rest.
  // That holds for one child: several arrive as a new array each time, unless in a fragment.
  const handler = useRef(onPress);
  useLayoutEffect(() => {
    handler.current = onPress;
  });
  const press = useCallback((event: GestureResponderEvent) => handler.current?.(event), []);
  return <Face {...face} onPress={press} />;
}
