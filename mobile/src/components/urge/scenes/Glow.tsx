import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { NAVY, ORANGE } from '@/design-system/palette';

import { Disc } from './Disc';
import { Swell } from './Swell';

type GlowProps = { fullness: SharedValue<number>; x: number; y: number; size: number };

/** A moon whose halo breathes. */
export function Glow(props: GlowProps): ReactElement {
  return (
    <>
      <Swell {...props} from={0.5}>
        <Disc colour={NAVY[300]} opacity={0.09} />
        <Disc colour={NAVY[300]} opacity={0.13} share={0.8} />
        <Disc colour={NAVY[200]} opacity={0.18} share={0.62} />
      </Swell>
      <Swell {...props} size={props.size * 0.44} from={0.72}>
        <Disc colour={ORANGE[50]} />
      </Swell>
    </>
  );
}
