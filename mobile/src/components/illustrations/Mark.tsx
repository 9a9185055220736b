import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/ui/useTheme';

/** A moon over two waves; assets/mark.svg is the same drawing for the icon and splash. */
export function Mark({ size }: { size: number }): ReactElement {
  const { glow, leaf, onChrome } = useTheme();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 100 100"
      fill="none"
      strokeWidth={8}
      strokeLinecap="round"
    >
      <Path d="M53 8a19 19 0 1 0 17 26A16 16 0 0 1 53 8z" fill={glow} />
      <Path d="M14 60q9-10 18 0t18 0t18 0t18 0" stroke={onChrome} />
      <Path d="M23 80q9 10 18 0t18 0t18 0" stroke={leaf} />
    </Svg>
  );
}
