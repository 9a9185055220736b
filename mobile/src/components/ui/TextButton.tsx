import type { ReactElement } from 'react';

import type { TextRole } from '@/design-system/colourRoles';
import { classNames } from '@/lib/classNames';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type TextButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: TextRole;
  disabled?: boolean;
  className?: string;
};

/** The quiet choice beside a button: skip, cancel, change. */
export function TextButton({
  label,
  onPress,
  icon,
  tone = 'link',
  disabled,
  className,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      role="button"
      label={label}
      onPress={onPress}
      disabled={disabled}
      className={classNames('flex-row items-center justify-center gap-1.5', className)}
    >
      {icon && <Icon name={icon} tone={tone} size={18} />}
      <Text tone={tone} className="shrink underline">
        {label}
      </Text>
    </Touchable>
  );
}
