import { GREEN, GREY, NAVY, ORANGE, WHITE } from './palette';

/** Each role is also a Tailwind colour in kebab case: `onChrome` is `text-on-chrome`. */
export const LIGHT = {
  chrome: NAVY[700],
  hero: NAVY[600],
  onChrome: WHITE,
  onChromeMuted: NAVY[200],
  chromeWell: 'rgba(255, 255, 255, 0.15)',
  scrim: 'rgba(1, 22, 35, 0.7)',

  page: GREY[50],
  sheet: WHITE,
  card: WHITE,
  cardEdge: WHITE,
  field: GREY[50],
  line: GREY[100],
  outline: GREY[500],
  ink: GREY[900],
  muted: GREY[600],
  link: GREEN[700],
  problem: ORANGE[700],

  main: ORANGE[400],
  onMain: NAVY[900],
  second: GREEN[600],
  onSecond: WHITE,
  edge: NAVY[900],

  picked: GREEN[50],
  pickedEdge: GREEN[600],
  onPicked: GREEN[800],
  calm: NAVY[100],
  onCalm: NAVY[700],
  warm: ORANGE[50],
  warmEdge: ORANGE[600],
  onWarm: ORANGE[800],
  myBubble: GREEN[100],

  seaLight: NAVY[200],
  sea: NAVY[400],
  seaDeep: NAVY[500],
  leafLight: GREEN[200],
  leaf: GREEN[400],
  glow: ORANGE[300],
};

export type ColourRole = keyof typeof LIGHT;
export type Theme = Record<ColourRole, string>;

export const DARK: Theme = {
  ...LIGHT,
  onChrome: NAVY[50],
  scrim: 'rgba(0, 0, 0, 0.75)',

  page: NAVY[900],
  sheet: NAVY[900],
  card: NAVY[700],
  cardEdge: '#0f3a59',
  field: NAVY[900],
  line: '#174464',
  outline: NAVY[400],
  ink: NAVY[50],
  muted: NAVY[200],
  link: GREEN[300],
  problem: ORANGE[200],

  edge: NAVY[300],

  picked: GREEN[800],
  pickedEdge: GREEN[400],
  onPicked: GREEN[100],
  calm: NAVY[600],
  onCalm: NAVY[100],
  warm: ORANGE[900],
  warmEdge: ORANGE[300],
  onWarm: ORANGE[100],
  myBubble: GREEN[800],

  seaLight: '#1d527b',
  sea: NAVY[500],
  seaDeep: NAVY[400],
  leafLight: GREEN[700],
  leaf: GREEN[500],
};

/** The backgrounds that each text colour may sit on. A test holds every pair to WCAG AA. */
export const TEXT_PAIRS = {
  ink: ['page', 'sheet', 'card', 'field', 'picked', 'calm', 'warm', 'myBubble'],
  muted: ['page', 'sheet', 'card', 'field', 'picked', 'warm'],
  link: ['page', 'card', 'picked', 'calm', 'warm'],
  problem: ['page', 'card', 'warm'],
  onChrome: ['chrome', 'hero'],
  onChromeMuted: ['chrome', 'hero'],
  onMain: ['main', 'onChrome'],
  onSecond: ['second'],
  onPicked: ['picked'],
  onCalm: ['calm'],
  onWarm: ['warm'],
} as const satisfies Partial<Record<ColourRole, readonly ColourRole[]>>;

export type TextRole = keyof typeof TEXT_PAIRS;
