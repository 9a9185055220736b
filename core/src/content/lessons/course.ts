import {
  MODULE_TITLES,
  type Lesson,
  type LessonModule,
  type ModuleTitle,
} from '../../model/lesson';
import { aCycleNotAFlaw } from './firstSteps/aCycleNotAFlaw';
import { foodComesFirst } from './firstSteps/foodComesFirst';
import { anUrgeIsNotAnOrder } from './firstSteps/anUrgeIsNotAnOrder';
import { noticeWithoutCounting } from './firstSteps/noticeWithoutCounting';
import { youDeserveHelpNow } from './firstSteps/youDeserveHelpNow';
import { theUnderfedBrain } from './feedingYourBrain/theUnderfedBrain';
import { aRhythmForTheDay } from './feedingYourBrain/aRhythmForTheDay';
import { whenBodySignalsGoQuiet } from './feedingYourBrain/whenBodySignalsGoQuiet';
import { rulesThatSnap } from './feedingYourBrain/rulesThatSnap';
import { theNextMeal } from './feedingYourBrain/theNextMeal';
import { cues } from './whyUrgesArise/cues';
import { wantingIsNotLiking } from './whyUrgesArise/wantingIsNotLiking';
import { aBrainThatPredicts } from './whyUrgesArise/aBrainThatPredicts';
import { whenRestrictionRunsItself } from './whyUrgesArise/whenRestrictionRunsItself';
import { stressAndShortSleep } from './whyUrgesArise/stressAndShortSleep';
import { surfing } from './meetingAnUrge/surfing';
import { anEasyBreath } from './meetingAnUrge/anEasyBreath';
import { makingAGap } from './meetingAnUrge/makingAGap';
import { eatingWithTheFear } from './meetingAnUrge/eatingWithTheFear';
import { afterEating } from './meetingAnUrge/afterEating';
import { theFeelingBefore } from './feelingsAndThoughts/theFeelingBefore';
import { findingAWord } from './feelingsAndThoughts/findingAWord';
import { thoughtsThatBounceBack } from './feelingsAndThoughts/thoughtsThatBounceBack';
import { gettingThroughAHardHour } from './feelingsAndThoughts/gettingThroughAHardHour';
import { shameAndKindness } from './feelingsAndThoughts/shameAndKindness';
import { catchTheFirstLink } from './changingTheLoop/catchTheFirstLink';
import { ifThen } from './changingTheLoop/ifThen';
import { testingAFear } from './changingTheLoop/testingAFear';
import { oldUrgesInNewPlaces } from './changingTheLoop/oldUrgesInNewPlaces';
import { noMagicNumberOfDays } from './changingTheLoop/noMagicNumberOfDays';
import { whatPurgingCosts } from './yourBody/whatPurgingCosts';
import { permissionToRest } from './yourBody/permissionToRest';
import { checkingAndHiding } from './yourBody/checkingAndHiding';
import { moreThanABody } from './yourBody/moreThanABody';
import { whenYourBodyNeedsADoctor } from './yourBody/whenYourBodyNeedsADoctor';
import { aSlipIsOneEvent } from './keepingGoing/aSlipIsOneEvent';
import { goodEnough } from './keepingGoing/goodEnough';
import { lettingSomeoneIn } from './keepingGoing/lettingSomeoneIn';
import { yourEarlyWarningPlan } from './keepingGoing/yourEarlyWarningPlan';
import { recoveryHasALongHorizon } from './keepingGoing/recoveryHasALongHorizon';

/** The whole course, in order. */
export const LESSONS: readonly Lesson[] = [
  aCycleNotAFlaw,
  foodComesFirst,
  anUrgeIsNotAnOrder,
  noticeWithoutCounting,
  youDeserveHelpNow,
  theUnderfedBrain,
  aRhythmForTheDay,
  whenBodySignalsGoQuiet,
  rulesThatSnap,
  theNextMeal,
  cues,
  wantingIsNotLiking,
  aBrainThatPredicts,
  whenRestrictionRunsItself,
  stressAndShortSleep,
  surfing,
  anEasyBreath,
  makingAGap,
  eatingWithTheFear,
  afterEating,
  theFeelingBefore,
  findingAWord,
  thoughtsThatBounceBack,
  gettingThroughAHardHour,
  shameAndKindness,
  catchTheFirstLink,
  ifThen,
  testingAFear,
  oldUrgesInNewPlaces,
  noMagicNumberOfDays,
  whatPurgingCosts,
  permissionToRest,
  checkingAndHiding,
  moreThanABody,
  whenYourBodyNeedsADoctor,
  aSlipIsOneEvent,
  goodEnough,
  lettingSomeoneIn,
  yourEarlyWarningPlan,
  recoveryHasALongHorizon,
];

const MODULE_SUMMARIES: Record<ModuleTitle, string> = {
  'First steps': 'What keeps the problem going, and what to do first.',
  'Feeding your brain': 'Why steady eating makes everything else easier.',
  'Why urges arise': 'Cues, wanting, habit and stress, in plain words.',
  'Meeting an urge': 'Skills for the minutes when the pull is strongest.',
  'Feelings and thoughts': 'Ways to be with a hard mood or a loud mind.',
  'Changing the loop': 'How a new response is learned, and how it lasts.',
  'Your body': 'Health, rest and living with less checking.',
  'Keeping going': 'Slips, other people and the long view.',
};

export const MODULES: readonly LessonModule[] = MODULE_TITLES.map((title) => ({
  title,
  summary: MODULE_SUMMARIES[title],
  lessons: LESSONS.filter((lesson) => lesson.module === title),
}));

export function findLesson(id: string): Lesson | undefined {
  return LESSONS.find((lesson) => lesson.id === id);
}
