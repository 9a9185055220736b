import type { ReactElement } from 'react';

import { useBreath } from '@/hooks/urge/useBreath';

import type { ToolProps } from '../tools/toolProps';
import { Canvas } from './Canvas';
import { Glow } from './Glow';
import { Stars } from './Stars';

const LARGEST = 220;

/** The breathing light alone, for where the words matter more than the picture. */
export function Firefly({ session }: Pick<ToolProps, 'session'>): ReactElement {
  const { fullness } = useBreath(session, false);
  return (
    <Canvas small>
      {({ width, height }) => (
        <>
          <Stars width={width} height={height} />
          <Glow fullness={fullness} x={width / 2} y={height / 2} size={Math.min(height, LARGEST)} />
        </>
      )}
    </Canvas>
  );
}
