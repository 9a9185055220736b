/**
 * Lesson pictures as data, for one shared drawing kit on a canvas of about 320 by 190 points.
 * None shows food, a body, a scale, a flame, a number or a ring that fills.
 */

/** Longest text in each place, in characters. A label wraps to two lines of ten or so. */
export const PICTURE_LIMITS = { label: 20, phrase: 26, line: 130 } as const;

export const BACKDROPS = ['dawn', 'day', 'dusk', 'night', 'shore', 'room'] as const;
/** Four skies over low hills; `shore` has water for its ground; `room` is a wall and a floor. */
export type Backdrop = (typeof BACKDROPS)[number];

export const MOTIFS = [
  'moon',
  'sun',
  'cloud',
  'rain',
  'tree',
  'sprout',
  'leaf',
  'boat',
  'lighthouse',
  'bridge',
  'signpost',
  'bench',
  'house',
  'door',
  'window',
  'armchair',
  'lantern',
  'clock',
  'phone',
  'envelope',
  'notebook',
  'umbrella',
] as const;
/** Moon, sun, cloud and rain (a raining cloud) hang in the sky. The rest stand on the ground. */
export type Motif = (typeof MOTIFS)[number];

/** A quiet illustration with no words. The first motif is the subject, drawn largest. */
export interface ScenePicture {
  kind: 'scene';
  backdrop: Backdrop;
  /** One to three. */
  motifs: readonly Motif[];
}

/** Three to five labels joined clockwise by arrows, the first at the top. */
export interface LoopPicture {
  kind: 'loop';
  links: readonly string[];
}

/** A label that can be tapped, and the line that is then shown under the drawing. */
export interface PictureChoice {
  label: string;
  line: string;
}

/** Interactive. A loop of three to five; tapping a link opens the loop there and shows its line. */
export interface BreakableLoopPicture {
  kind: 'breakable-loop';
  links: readonly PictureChoice[];
}

/** An urge over time, as water. The labels sit at the left, the middle and the right of it. */
export interface WavePicture {
  kind: 'wave';
  /** One hump; a hump and then a smaller one; a rise that stays high and choppy. */
  shape: 'passes' | 'returns' | 'stays';
  labels: readonly [string, string, string];
}

/**
 * `rises` climbs from the middle and `falls` sinks from it. `level` stays there, `ripples` stays
 * there in small even waves and `swings` in large uneven ones. `settles` climbs from low down and
 * flattens out high; `settles-slowly` reaches the same height only at the far right.
 */
export type CurveShape =
  'rises' | 'falls' | 'level' | 'ripples' | 'swings' | 'settles' | 'settles-slowly';

export interface Curve {
  label: string;
  shape: CurveShape;
}

/** Two labelled lines with no scale, the first solid and the second dashed. */
export interface CurvesPicture {
  kind: 'curves';
  /** A phrase under the horizontal axis. */
  across: string;
  curves: readonly [Curve, Curve];
}

export interface DayRow {
  label: string;
  /** Times of eating, as hours from 6 to 23, drawn as equal stepping stones with no numerals. */
  stops: readonly number[];
  /** An hour at which a wave swells above the row. */
  urgeAt?: number;
}

/** One or two days, each a row that runs from a sun on the left to a moon on the right. */
export interface DayPicture {
  kind: 'day';
  rows: readonly DayRow[];
}

/** Three to five labels joined by arrows, going down like stairs. */
export interface ChainPicture {
  kind: 'chain';
  steps: readonly string[];
  /** The index of a step to pick out in the accent colour. */
  highlight?: number;
}

/** Interactive. A path from the top splits in two; tapping a branch lights it and shows its line. */
export interface ForkPicture {
  kind: 'fork';
  from: string;
  branches: readonly [PictureChoice, PictureChoice];
}

export interface PictureSide {
  label: string;
  /** One to three phrases. */
  phrases: readonly string[];
}

/** Two equal panels side by side, each under its label. Neither is marked right or wrong. */
export interface ComparePicture {
  kind: 'compare';
  sides: readonly [PictureSide, PictureSide];
}

/** A labelled roof on one to four labelled pillars. On a single pillar the roof tilts. */
export interface SupportsPicture {
  kind: 'supports';
  roof: string;
  pillars: readonly string[];
}

/** Two to four bands, like layers of earth, with a phrase in each. The first is on top. */
export interface LayersPicture {
  kind: 'layers';
  layers: readonly string[];
}

/** A trail that winds from left to right past three to five labelled marks, and carries on. */
export interface TrailPicture {
  kind: 'trail';
  marks: readonly string[];
  /** The index of a mark that sits in a dip of the trail. */
  dipAt?: number;
}

/** A lamp's beam on one label, with two to four others dimmer, but readable, on either side. */
export interface SpotlightPicture {
  kind: 'spotlight';
  lit: string;
  dim: readonly string[];
}

/** Interactive. Two to four labelled tiles; tapping one selects it and shows its line. */
export interface TilesPicture {
  kind: 'tiles';
  tiles: readonly PictureChoice[];
}

export type Diagram =
  | LoopPicture
  | BreakableLoopPicture
  | WavePicture
  | CurvesPicture
  | DayPicture
  | ChainPicture
  | ForkPicture
  | ComparePicture
  | SupportsPicture
  | LayersPicture
  | TrailPicture
  | SpotlightPicture
  | TilesPicture;

/** `alt` says what the picture shows, for someone who cannot see it. */
export type Picture = (ScenePicture | Diagram) & { alt: string };
