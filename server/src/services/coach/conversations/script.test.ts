import { QUICK_PROMPTS } from '@companion/core/content/coach/opening';
import { toolReportLine } from '@companion/core/content/coach/toolReport';
import { findLesson } from '@companion/core/content/lessons/course';
import { OUTCOMES, URGE_TYPES } from '@companion/core/model/records';
import { checkReply } from '@companion/core/safety/checkReply';
import { screenForRisk } from '@companion/core/safety/screenForRisk';
import { stepId } from '../builtIn/lines';
import { normalise } from '../builtIn/normalise';
import { read } from '../builtIn/recognise';
import { STEPS } from '../builtIn/steps';
import { answerIn, isRisk } from '../builtIn/understand';
import { SCRIPT_LINES } from '../testing/scriptLines';
import { SITUATION_BY_ID, SITUATIONS } from './catalogue';
import { EXAMPLES, NO_SITUATION } from './examples/allExamples';
import { TELLTALES } from './examples/telltales';
import { GUESS_CHIPS } from './guesses';
import { INFERENCES } from './inferences';
import { NODS } from './nods';
import * as repair from './repair';

const situationIn = (text) => read(text).situation;
const steps = [...STEPS.values()];
const answers = steps.flatMap((step) => (step.answers ?? []).map((answer) => ({ step, answer })));
const freeChips = [
  ...QUICK_PROMPTS,
  ...Object.values(GUESS_CHIPS),
  ...steps.flatMap(({ chips = [] }) => chips),
];

test('ids are unique, and every reference leads somewhere', () => {
  expect(SITUATION_BY_ID.size).toBe(SITUATIONS.length);
  const targets = [
    ...answers.map(({ answer }) => answer),
    ...SITUATIONS.flatMap(({ followUps = [] }) => followUps),
  ].flatMap(({ next }) => next.situation ?? []);
  const named = [
    ...INFERENCES.map(([id]) => id),
    ...[...EXAMPLES.keys()].filter((id) => id !== NO_SITUATION),
    ...Object.keys({ ...TELLTALES, ...GUESS_CHIPS }),
    ...NODS.flatMap(({ saidBy }) => saidBy),
  ];
  expect([...targets, ...named].filter((id) => !SITUATION_BY_ID.has(id))).toEqual([]);
  expect(SITUATIONS.filter(({ why, lessonId }) => why && !findLesson(lessonId))).toEqual([]);
  expect(
    SITUATIONS.flatMap(({ open }) => open).filter((step) => STEPS.get(stepId(step)) !== step),
  ).toEqual([]);
});

test('no line holds a figure, a moral word for food or a harmful distraction', () => {
  const banned =
    /\d|\b(?:junk|cheat|burn off|go for a walk|ice cube|cold shower|chew gum|glass of water)\b/i;
  expect(SCRIPT_LINES.filter((line) => banned.test(line))).toEqual([]);
});

test('no line is too long to read in distress', () => {
  expect(SCRIPT_LINES.filter((line) => line.split(' ').length > 70)).toEqual([]);
});

test('every chip that raises a subject is understood', () => {
  const vague = (chip) => {
    const situation = situationIn(normalise(chip));
    return !situation || situation.broad;
  };
  expect(freeChips.filter(vague)).toEqual([]);
});

test('every chip that answers a question is taken as that answer', () => {
  const misread = answers.filter(
    ({ step, answer }) => answer.chip && answerIn(normalise(answer.chip), step) !== answer,
  );
  expect(misread).toEqual([]);
});

test('no chip raises the crisis card unless it is meant to', () => {
  const harmless = [
    ...freeChips,
    repair.ASK_FOR_MORE,
    repair.ASK_WHY,
    ...answers.flatMap(({ answer }) => (isRisk(answer) ? [] : (answer.chip ?? []))),
  ];
  expect(harmless.filter((chip) => screenForRisk(chip).flagged)).toEqual([]);
});

test('the chip that says yes to suicide is flagged on the phone, even offline', () => {
  const { chip } = answers.find(({ answer }) => answer.next.risk === 'suicide').answer;
  expect(screenForRisk(chip)).toEqual({ flagged: true, kind: 'suicide' });
});

test('every report of a tool session is understood, and none is flagged', () => {
  for (const urgeType of URGE_TYPES) {
    for (const outcome of [...OUTCOMES, null]) {
      for (const stillStrong of [false, true]) {
        const line = toolReportLine({ urgeType, outcome, stillStrong });
        expect([line, situationIn(normalise(line))?.id]).toEqual([
          line,
          expect.stringMatching(/^tool-/),
        ]);
        expect([line, screenForRisk(line).flagged]).toEqual([line, false]);
      }
    }
  }
});

test('every scripted line passes the check on model replies', () => {
  expect(SCRIPT_LINES.filter((l) => checkReply(l).stopped)).toEqual([]);
});
