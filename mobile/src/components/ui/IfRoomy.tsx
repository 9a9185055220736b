import type { ReactElement } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

import { TIGHT_WIDTH } from '@/design-system/shape';
import { classNames } from '@/lib/classNames';

/** For what can be spared, so that large text on a narrow screen gets its room. */
export function IfRoomy({ className, ...props }: ViewProps): ReactElement | null {
  // A browser reports no font scale, and answers through the `tight` media query instead.
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale <= TIGHT_WIDTH) return null;
  return <View className={classNames('tight:hidden', className)} {...props} />;
}
