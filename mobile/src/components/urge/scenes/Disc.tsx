import type { ReactElement } from 'react';
import { View } from 'react-native';

type DiscProps = { colour: string; share?: number; opacity?: number };

/** A circle in the middle of its square parent, `share` of its width across. */
export function Disc({ colour, share = 1, opacity = 1 }: DiscProps): ReactElement {
  const edge = `${(1 - share) * 50}%` as const;
  return (
    <View
      className="absolute rounded-full"
      style={{ top: edge, bottom: edge, left: edge, right: edge, backgroundColor: colour, opacity }}
    />
  );
}
