import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import type { ColourRole } from '@/design-system/colourRoles';
import { useTheme } from '@/hooks/ui/useTheme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type IconProps = { name: IconName; tone?: ColourRole; size?: number };

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ name, tone = 'ink', size = 22 }: IconProps): ReactElement {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={useTheme()[tone]}
      style={{ minWidth: size }}
    />
  );
}
