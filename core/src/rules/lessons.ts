import { findLesson, LESSONS } from '../content/lessons/course';
import type { Lesson } from '../model/lesson';
import type { Outcome, UrgeType } from '../model/records';

/** The earliest lesson not yet completed, locked or not. Null once the course is finished. */
export function nextLesson(completedIds: ReadonlySet<string>): Lesson | null {
  return LESSONS.find((lesson) => !completedIds.has(lesson.id)) ?? null;
}

export function isLessonOpen(lesson: Pick<Lesson, 'freeTier'>, entitled: boolean): boolean {
  return lesson.freeTier || entitled;
}

/** A reflection, with the type and outcome of its session if it has one. */
export interface ReflectedMoment {
  urgeType?: UrgeType;
  outcome?: Outcome | null;
  feelings: readonly string[];
  trigger: string;
}

export interface Reader {
  entitled: boolean;
  completedIds: ReadonlySet<string>;
}

interface Fit {
  /** Best first. */
  lessonIds: readonly string[];
  /** `words` is the trigger and the feelings, in lower case. */
  when: (moment: ReflectedMoment, words: string) => boolean;
}

function mentions(pattern: RegExp): Fit['when'] {
  return (_moment, words) => pattern.test(words);
}

function actedOn(urgeType: UrgeType): Fit['when'] {
  return (moment) =>
    moment.urgeType === urgeType && (moment.outcome === 'acted' || moment.outcome === 'partly');
}

function urgeWas(urgeType: UrgeType): Fit['when'] {
  return (moment) => moment.urgeType === urgeType;
}

/** In order of need: the next meal, then shame, then what set it off, then the kind of urge. */
const FITS: readonly Fit[] = [
  { lessonIds: ['L19', 'L02'], when: actedOn('restrict') },
  { lessonIds: ['L10', 'L36', 'L01'], when: actedOn('binge') },
  { lessonIds: ['L10', 'L20', 'L01'], when: actedOn('purge') },
  {
    lessonIds: ['L07', 'L02'],
    when: mentions(
      /\b(hungry|hunger|starving|(skip\w*|missed|no) (a |my )?(meals?|breakfast|lunch|dinner|snack)|(had|have|did)(n'?t| not) eat(en)?)\b/,
    ),
  },
  { lessonIds: ['L25', 'L01'], when: mentions(/\b(ashamed|shame|guilty?|disgust\w*)\b/) },
  {
    lessonIds: ['L33', 'L34'],
    when: mentions(/\b(mirrors?|scales?|weigh\w*|photos?|clothes|my body|body image)\b/),
  },
  { lessonIds: ['L32'], when: mentions(/\b(exercis\w*|gym|work ?outs?|rest day)\b/) },
  { lessonIds: ['L09'], when: mentions(/\b(rules?|forbidden|diet(ing)?)\b/) },
  { lessonIds: ['L37'], when: mentions(/\b(perfect\w*|mistakes?)\b/) },
  { lessonIds: ['L29'], when: mentions(/\b(holidays?|travel\w*|trip|hotel|moved house)\b/) },
  {
    lessonIds: ['L15'],
    when: mentions(/\b(tired|exhausted|stress\w*|sleep\w*|slept|deadlines?|exams?)\b/),
  },
  { lessonIds: ['L38', 'L24'], when: mentions(/\b(lonely|alone|isolated)\b/) },
  {
    lessonIds: ['L18', 'L11'],
    when: (m, words) => m.urgeType !== 'restrict' && /\bbored/.test(words),
  },
  { lessonIds: ['L22'], when: mentions(/\b(numb|empty|confused)\b/) },
  { lessonIds: ['L19', 'L14', 'L03'], when: urgeWas('restrict') },
  { lessonIds: ['L20', 'L03'], when: urgeWas('purge') },
  {
    lessonIds: ['L24', 'L21'],
    when: mentions(/\b(sad|angry|upset|anxious|overwhelmed|argu\w+|panic\w*)\b/),
  },
  { lessonIds: ['L16', 'L11', 'L03'], when: urgeWas('binge') },
];

/**
 * The lesson to offer after a reflection, or null when none clearly fits. Given a reader it offers
 * only what they can open and have not completed, so a hard moment never leads to the paywall.
 */
export function lessonForReflection(moment: ReflectedMoment, reader?: Reader): Lesson | null {
  const words = [moment.trigger, ...moment.feelings]
    .join(', ')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[\s_-]+/g, ' ');
  const fitting = FITS.filter((fit) => fit.when(moment, words))
    .flatMap((fit) => fit.lessonIds)
    .flatMap((id) => findLesson(id) ?? []);
  return fitting.find((lesson) => !reader || isNewAndOpen(lesson, reader)) ?? null;
}

function isNewAndOpen(lesson: Lesson, reader: Reader): boolean {
  return isLessonOpen(lesson, reader.entitled) && !reader.completedIds.has(lesson.id);
}
