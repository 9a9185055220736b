import type { Backdrop, Motif, ScenePicture } from '@companion/core/model/picture';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import type { ColourRole } from '@/design-system/colourRoles';
import { useTheme } from '@/hooks/ui/useTheme';

import { drawMotif } from './motifs';
import { Canvas } from './parts';

type Wash = readonly [colour: ColourRole, opacity: number];

const HILLS = [
  'M0 128C60 96 110 108 170 126S270 104 320 112V190H0z',
  'M0 152C90 132 210 138 320 152V190H0z',
];
const WATER = ['M0 118H320V190H0z', 'M0 146q20-9 40 0t40 0t40 0t40 0t40 0t40 0t40 0t40 0V190H0z'];
const FLOOR = ['M0 140H320V190H0z', 'M0 146H320V190H0z'];

const SETTINGS: Record<
  Backdrop,
  { sky: ColourRole; tint: Wash; ground: string[]; land: ColourRole }
> = {
  dawn: { sky: 'warm', tint: ['glow', 0.3], ground: HILLS, land: 'leafLight' },
  day: { sky: 'calm', tint: ['seaLight', 0.3], ground: HILLS, land: 'leafLight' },
  dusk: { sky: 'hero', tint: ['glow', 0.3], ground: HILLS, land: 'hero' },
  night: { sky: 'chrome', tint: ['hero', 0.9], ground: HILLS, land: 'scrim' },
  shore: { sky: 'calm', tint: ['seaLight', 0.1], ground: WATER, land: 'seaLight' },
  room: { sky: 'picked', tint: ['calm', 0.3], ground: FLOOR, land: 'seaLight' },
};

const IN_SKY: readonly Motif[] = ['moon', 'sun', 'cloud', 'rain'];
const STARS = 'M24 30h.1M58 70h.1M104 20h.1M146 44h.1M196 16h.1M226 84h.1M298 22h.1M302 76h.1';
/** Where the things on the ground stand, by how many there are. */
const STANDS = [[150], [120, 238], [160, 54, 266]];

export function Scene({ backdrop, motifs }: ScenePicture): ReactElement {
  const theme = useTheme();
  const { sky, tint, ground, land } = SETTINGS[backdrop];
  const hanging = motifs.filter((motif) => IN_SKY.includes(motif));
  const standing = motifs.filter((motif) => !IN_SKY.includes(motif));
  return (
    <View className="overflow-hidden rounded-2xl">
      <Canvas height={190}>
        <Rect width={320} height={190} fill={theme[sky]} />
        <Rect width={320} height={190} fill={theme[tint[0]]} opacity={tint[1]} />
        {backdrop === 'night' && <Path d={STARS} stroke={theme.onChromeMuted} strokeWidth={3} />}
        {hanging.map((motif, index) => (
          <G
            key={motif}
            transform={`translate(${index === 0 ? 254 : 56 + (index - 1) * 100} ${motif === motifs[0] ? 104 : 76}) scale(${motif === motifs[0] ? 0.95 : 0.62})`}
          >
            {drawMotif(motif, theme)}
          </G>
        ))}
        {ground.map((path, index) => (
          <Path key={path} d={path} fill={theme[land]} opacity={index === 0 ? 0.5 : 1} />
        ))}
        {standing.map((motif, index) => (
          <G
            key={motif}
            transform={`translate(${STANDS[standing.length - 1]?.[index] ?? 160} 166) scale(${motif === motifs[0] ? 1.25 : 0.8})`}
          >
            <Ellipse cy={2} rx={46} ry={5} fill={theme.sea} opacity={0.25} />
            {drawMotif(motif, theme)}
          </G>
        ))}
      </Canvas>
    </View>
  );
}
