import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/ui/useTheme';
import { classNames } from '@/lib/classNames';

const FILLS = {
  calm: 'border border-sea-light bg-calm',
  green: 'border border-leaf-light bg-my-bubble',
  accent: 'border border-warm-edge bg-warm',
};

/** Labels are ordinary text in ordinary layout, so they wrap and grow instead of clipping. */
export function Label({
  children,
  className,
}: {
  children: string;
  className?: string;
}): ReactElement {
  return (
    <Text variant="small" className={classNames('text-center', className)}>
      {children}
    </Text>
  );
}

type PebbleProps = { children: string; fill?: keyof typeof FILLS; className?: string };

export function Pebble({ children, fill = 'calm', className }: PebbleProps): ReactElement {
  return (
    <View
      className={classNames(
        'min-h-12 justify-center rounded-2xl px-1.5 py-2',
        FILLS[fill],
        className,
      )}
    >
      <Label>{children}</Label>
    </View>
  );
}

/** A drawing 320 units across that scales to the width it is given. */
export function Canvas({
  height,
  children,
}: {
  height: number;
  children: ReactNode;
}): ReactElement {
  return (
    <View aria-hidden className="w-full" style={{ aspectRatio: 320 / height }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 320 ${height}`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {children}
      </Svg>
    </View>
  );
}

const STRAIGHT = { size: 24, whole: 'M4 12H20M15 7l5 5-5 5', open: 'M3 12h3M12 5v14' };
const BENT = {
  size: 44,
  whole: 'M5 14Q30 14 30 38M24 33l6 6 6-6',
  open: 'M5 14q7 0 12 3M28 12l-9 16',
};

type ArrowProps = {
  /** Degrees clockwise. Unturned, an arrow points right, and a bent one then curves down. */
  turn?: number;
  bent?: boolean;
  /** Stops short, where a loop has been opened. */
  open?: boolean;
};

export function Arrow({ turn = 0, bent = false, open = false }: ArrowProps): ReactElement {
  const { seaDeep, warmEdge } = useTheme();
  const shape = bent ? BENT : STRAIGHT;
  const centre = shape.size / 2;
  return (
    <Svg aria-hidden width={shape.size} height={shape.size}>
      <Path
        d={open ? shape.open : shape.whole}
        transform={`rotate(${turn} ${centre} ${centre})`}
        fill="none"
        stroke={open ? warmEdge : seaDeep}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
