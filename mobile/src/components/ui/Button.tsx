import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/hooks/ui/useTheme';
import { classNames } from '@/lib/classNames';

import { Icon, type IconName } from './Icon';
import { IfRoomy } from './IfRoomy';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  main: { face: 'bg-main', tone: 'onMain' },
  second: { face: 'bg-second', tone: 'onSecond' },
  plain: { face: 'bg-card', tone: 'ink' },
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  large?: boolean;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
};

/** A square face over a hard shadow; a press slides the one onto the other. */
export function Button({
  label,
  onPress,
  kind = 'main',
  large,
  icon,
  disabled,
  busy,
  className,
}: ButtonProps): ReactElement {
  const { face, tone } = KINDS[kind];
  const theme = useTheme();
  return (
    <Touchable
      role="button"
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      className={classNames('pb-0.5 pr-0.5 active:opacity-100', className)}
    >
      {({ pressed }) => (
        <>
          <View className="absolute bottom-0 left-0.5 right-0 top-0.5 rounded-button bg-edge" />
          <View
            className={classNames(
              'grow flex-row items-center justify-center gap-2 rounded-button border-2 border-edge px-4 py-2 tight:px-2',
              large ? 'min-h-16' : 'min-h-12',
              face,
            )}
            style={{ top: pressed ? 2 : 0, left: pressed ? 2 : 0 }}
          >
            {busy ? (
              <ActivityIndicator aria-hidden color={theme[tone]} />
            ) : (
              icon && (
                <IfRoomy>
                  <Icon name={icon} tone={tone} size={20} />
                </IfRoomy>
              )
            )}
            <Text variant={large ? 'title' : 'lead'} tone={tone} className="shrink text-center">
              {label}
            </Text>
          </View>
        </>
      )}
    </Touchable>
  );
}
