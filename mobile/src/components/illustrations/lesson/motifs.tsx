import type { Motif } from '@companion/core/model/picture';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { ColourRole, Theme } from '@/design-system/colourRoles';

/** A filled shape, or a line when it has a width. */
type Stroke = readonly [colour: ColourRole, path: string, width?: number];

const disc = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

const box = (x: number, y: number, width: number, height: number, r = 4): string =>
  `M${x + r} ${y}h${width - 2 * r}q${r} 0 ${r} ${r}v${height - 2 * r}q0 ${r} ${-r} ${r}h${2 * r - width}q${-r} 0 ${-r} ${-r}v${2 * r - height}q0 ${-r} ${r} ${-r}z`;

const CLOUD = 'M-30-36a17 17 0 0 1-2-34a25 25 0 0 1 48-7a21 21 0 1 1 12 41z';

/** Each stands on the origin and fits a square of 100. */
const STROKES: Record<Motif, readonly Stroke[]> = {
  moon: [['glow', 'M4-86a36 36 0 1 0 32 50A30 30 0 0 1 4-86z']],
  sun: [
    ['glow', disc(0, -50, 25)],
    ['glow', 'M0-94v9M0-15v9M-44-50h9M35-50h9M-31-81l6 6M25-25l6 6M31-81l-6 6M-25-25l-6 6', 5],
  ],
  cloud: [
    ['onChrome', CLOUD],
    ['onChromeMuted', CLOUD, 2],
  ],
  rain: [
    ['onChromeMuted', CLOUD],
    ['sea', 'M-24-26l-4 12M-6-26l-7 20M12-26l-4 12M30-26l-7 20', 4],
  ],
  tree: [
    ['leaf', disc(0, -72, 28) + disc(-21, -51, 21) + disc(21, -51, 21)],
    ['seaDeep', 'M0 0V-58M0-30l-14-14M0-40l13-13', 5],
  ],
  sprout: [
    ['pickedEdge', 'M0-2V-50', 4],
    ['leaf', 'M0-34Q-38-32-38-66Q0-66 0-34z'],
    ['pickedEdge', 'M0-48Q0-86 40-86Q40-48 0-48z'],
    ['seaDeep', 'M-26 2Q0-20 26 2z'],
  ],
  leaf: [
    ['leaf', 'M-18-16C-44-56-10-86 32-90C44-46 24-10-18-16z'],
    ['second', 'M-26 0Q-6-42 18-70M-10-30l24-4M0-46l-8-18', 3],
  ],
  boat: [
    ['onChrome', 'M4-92Q36-62 40-26H4z'],
    ['glow', 'M-4-78V-26H-36z'],
    ['sea', 'M0-94V-18', 3],
    ['main', 'M-46-19H46Q38 2 24 2H-24Q-38 2-46-19z'],
  ],
  lighthouse: [
    ['onChrome', 'M-19 0L-11-70H11L19 0z'],
    ['main', 'M-17-16L-15.5-30H15.5L17-16zM-14-44L-12.5-57H12.5L14-44z'],
    ['glow', box(-9, -86, 18, 16, 1)],
    ['sea', 'M-15-85L0-100L15-85z' + box(-16, -72, 32, 5, 2) + box(-24, -4, 48, 7, 3)],
    ['glow', 'M-20-82l-18-5M-20-76l-18 4M20-82l18-5M20-76l18 4', 3],
  ],
  bridge: [
    ['sea', 'M-54 0V-16Q0-54 54-16V0H32Q0-44-32 0z'],
    ['main', 'M-52-36Q0-74 52-36M-50-37v18M-26-50v19M0-55v19M26-50v19M50-37v18', 4],
  ],
  signpost: [
    ['sea', 'M0 0V-92', 6],
    ['main', 'M-22-86H28l13 11-13 11H-22z'],
    ['onChrome', 'M22-58H-28l-13 11 13 11H22z'],
    ['sea', 'M-22-47H10', 3],
  ],
  bench: [
    ['seaDeep', 'M-34 0V-54M34 0V-54', 5],
    ['main', box(-44, -58, 88, 10) + box(-44, -44, 88, 10) + box(-49, -27, 98, 9)],
  ],
  house: [
    ['onChrome', 'M-36 0V-50L0-80L36-50V0z'],
    ['main', 'M-44-47L0-84L44-47', 9],
    ['sea', box(-25, -34, 19, 34, 2)],
    ['glow', box(6, -40, 20, 20, 2)],
  ],
  door: [
    ['sea', box(-30, -96, 60, 96)],
    ['glow', 'M-24-90H24V0L40 14H-14L-24 0z'],
    ['second', 'M-24-90L8-82V7L-24 0z'],
    ['onChrome', disc(1, -40, 3)],
  ],
  window: [
    ['calm', box(-35, -92, 70, 80)],
    ['leaf', 'M-35-14V-30Q-10-44 35-26V-14z'],
    ['sea', box(-35, -92, 70, 80) + 'M0-92V-12M-35-52H35M-43-10H43', 5],
  ],
  armchair: [
    ['seaDeep', 'M-30 0V-12M30 0V-12', 5],
    ['second', box(-34, -80, 68, 66, 18)],
    ['leaf', box(-47, -48, 18, 40, 9) + box(29, -48, 18, 40, 9) + box(-34, -30, 68, 22)],
    ['glow', box(-17, -57, 34, 26, 8)],
  ],
  lantern: [
    ['sea', 'M-14-70a14 18 0 0 1 28 0', 4],
    ['glow', box(-22, -60, 44, 54, 8)],
    ['onChrome', disc(0, -33, 11)],
    ['sea', 'M-28-57L-14-73H14L28-57z' + box(-27, -9, 54, 9)],
  ],
  clock: [
    ['sea', 'M-22 0l8-14M22 0l-8-14', 6],
    ['main', disc(0, -44, 37)],
    ['onChrome', disc(0, -44, 30)],
    ['hero', 'M0-64V-44l14 9', 4],
  ],
  phone: [
    ['seaDeep', box(-25, -88, 50, 88, 10)],
    ['onChrome', box(-20, -80, 40, 70, 5)],
    ['leaf', box(-15, -70, 24, 14, 6) + box(-15, -32, 18, 12, 6)],
    ['glow', box(-8, -51, 24, 14, 6)],
  ],
  envelope: [
    ['onChrome', box(-42, -58, 84, 58)],
    ['sea', box(-42, -58, 84, 58) + 'M-40-55L0-24L40-55', 3],
    ['main', disc(0, -25, 7)],
  ],
  notebook: [
    ['second', box(-32, -82, 62, 82, 6)],
    ['onChrome', box(-16, -66, 34, 22, 3)],
    ['sea', 'M-9-58H11M-9-52H4', 2],
    ['glow', 'M-37-68h10M-37-50h10M-37-32h10M-37-14h10', 4],
    ['main', 'M40-3L46-60', 6],
  ],
  umbrella: [
    ['sea', 'M0-94V-10a9 9 0 0 1-18 0', 4],
    ['main', 'M-48-48a48 42 0 0 1 96 0q-16-12-32 0q-16-12-32 0q-16-12-32 0z'],
    ['glow', 'M0-90Q18-76 16-48q-16-12-32 0Q-18-76 0-90z'],
  ],
};

export function drawMotif(motif: Motif, theme: Theme): ReactElement[] {
  return STROKES[motif].map(([colour, path, width], index) =>
    width ? (
      <Path key={index} d={path} stroke={theme[colour]} strokeWidth={width} />
    ) : (
      <Path key={index} d={path} fill={theme[colour]} />
    ),
  );
}
