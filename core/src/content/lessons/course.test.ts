import readability from 'text-readability';

import { LIMITS } from '../../model/limits';
import { PICTURE_LIMITS } from '../../model/picture';
import { SOURCES } from '../sources';
import { findLesson, LESSONS, MODULES } from './course';

const paragraphsOf = (lesson) => lesson.cards.flatMap((card) => card.paragraphs);
const wordCount = (text) => text.split(/\s+/).length;
const sentencesOf = (text) => text.split(/(?<=[.?!]”?)\s+/);

function stringsIn(value) {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' ? Object.values(value).flatMap(stringsIn) : [];
}

function proseOf({ cards, check, practice, summary }) {
  return [
    summary,
    ...cards.flatMap((card) => card.paragraphs),
    check.question,
    ...check.options.map((option) => option.explanation),
    practice.prompt,
  ];
}

/** What the drawing kit must fit: the counted parts with their bounds, and the text by its place. */
function partsOf(picture) {
  const choices = (list) => ({ label: list.map((c) => c.label), line: list.map((c) => c.line) });
  switch (picture.kind) {
    case 'scene':
      return { count: [picture.motifs, 1, 3] };
    case 'loop':
      return { count: [picture.links, 3, 5], label: picture.links };
    case 'breakable-loop':
      return { count: [picture.links, 3, 5], ...choices(picture.links) };
    case 'wave':
      return { count: [picture.labels, 3, 3], label: picture.labels };
    case 'curves':
      return {
        count: [picture.curves, 2, 2],
        label: picture.curves.map((curve) => curve.label),
        phrase: [picture.across],
      };
    case 'day':
      return { count: [picture.rows, 1, 2], label: picture.rows.map((row) => row.label) };
    case 'chain':
      return { count: [picture.steps, 3, 5], label: picture.steps };
    case 'fork': {
      const { label, line } = choices(picture.branches);
      return { count: [picture.branches, 2, 2], label: [picture.from, ...label], line };
    }
    case 'compare':
      return {
        count: [picture.sides.flatMap((side) => side.phrases), 2, 6],
        label: picture.sides.map((side) => side.label),
        phrase: picture.sides.flatMap((side) => side.phrases),
      };
    case 'supports':
      return { count: [picture.pillars, 1, 4], label: [picture.roof, ...picture.pillars] };
    case 'layers':
      return { count: [picture.layers, 2, 4], phrase: picture.layers };
    case 'trail':
      return { count: [picture.marks, 3, 5], label: picture.marks };
    case 'spotlight':
      return { count: [picture.dim, 2, 4], label: [picture.lit, ...picture.dim] };
    case 'tiles':
      return { count: [picture.tiles, 2, 4], ...choices(picture.tiles) };
  }
}

const NEVER_SAID = [
  /\b(calories?|kcals?|bmi|kilos?|kgs?|lbs?|pounds|grams?)\b/i,
  /\d\s*(st|stone|g|cal|steps|%)(?![a-z])/i,
  /\b(clean eating|junk|cheat (day|meal)|earn(ed|s)?|burn(s|ed)? off|failed|discipline)\b/i,
  /\b(rewire|detox|lizard|hijack|vagus|pleasure chemical|clinically proven)/i,
  /\b(anorexics?|bulimics?|skinny|thin|fat|look healthy)\b/i,
  /\b(go for a walk|ice cubes?|elastic band|cold shower|chew gum)\b/i,
];

test('forty lessons run in order, five to a module, and only the first three are free', () => {
  expect(LESSONS.map((lesson) => [lesson.id, lesson.order])).toEqual(
    Array.from({ length: 40 }, (_, at) => [`L${String(at + 1).padStart(2, '0')}`, at + 1]),
  );
  expect(MODULES.map((module) => module.lessons.length)).toEqual(Array(8).fill(5));
  expect(MODULES.flatMap((module) => module.lessons)).toEqual(LESSONS);
  expect(LESSONS.filter((lesson) => lesson.freeTier)).toEqual(LESSONS.slice(0, 3));
  expect(findLesson('L41')).toBeUndefined();
});

test('each free lesson speaks to all three patterns', () => {
  for (const lesson of LESSONS.filter(({ freeTier }) => freeTier)) {
    const text = paragraphsOf(lesson).join(' ');
    for (const pattern of [/binge/, /purge/, /restrict|eats less|skip dinner/]) {
      expect(text).toMatch(pattern);
    }
  }
});

test('every source is cited, every citation resolves, and the two that could harm have no link', () => {
  const cited = new Set(LESSONS.flatMap((lesson) => lesson.sources));
  expect([...cited].sort()).toEqual(Object.keys(SOURCES).sort());
  expect(SOURCES['van-den-akker-2018'].url).toBeUndefined();
  expect(SOURCES['haedt-matt-2011'].url).toBeUndefined();
});

test('no sentence of four words or more appears in two lessons', () => {
  const sentences = LESSONS.flatMap((lesson) => [
    ...new Set(proseOf(lesson).flatMap(sentencesOf)),
  ]).filter((sentence) => wordCount(sentence) >= 4);
  expect(sentences.filter((sentence, at) => sentences.indexOf(sentence) !== at)).toEqual([]);
});

test('neither its place nor its length gives the right answer away', () => {
  const tells = LESSONS.flatMap(({ check: { options } }) => {
    const right = options.find((option) => option.correct);
    const longer = options.filter((option) => option.text.length > right.text.length);
    return [`place ${options.indexOf(right)}`, `length ${longer.length}`];
  });
  for (const tell of new Set(tells)) {
    expect(tells.filter((other) => other === tell).length).toBeLessThanOrEqual(LESSONS.length / 2);
  }
});

describe.each(LESSONS)('$id $title', (lesson) => {
  test('is three to six cards and about three minutes long', () => {
    const words = wordCount(paragraphsOf(lesson).join(' '));
    expect(lesson.cards.length).toBeGreaterThanOrEqual(3);
    expect(lesson.cards.length).toBeLessThanOrEqual(6);
    expect(words).toBeGreaterThanOrEqual(260);
    expect(words).toBeLessThanOrEqual(440);
  });

  test('reads at grade 8 or lower', () => {
    for (const passages of [paragraphsOf(lesson), proseOf(lesson)]) {
      expect(readability.fleschKincaidGrade(passages.join(' '))).toBeLessThanOrEqual(8);
    }
  });

  test('shows no figures about weight or food, moral words or discredited claims', () => {
    // The questions that a card answers are members' words, and are never shown.
    const cards = lesson.cards.map(({ answers, ...shown }) => shown);
    const texts = stringsIn({ ...lesson, cards, sources: [] });
    expect(texts.filter((text) => NEVER_SAID.some((words) => words.test(text)))).toEqual([]);
  });

  test('has a diagram, and every picture is described and fits the kit', () => {
    const pictures = lesson.cards.map((card) => card.picture);
    expect(pictures.some((picture) => picture.kind !== 'scene')).toBe(true);
    for (const picture of pictures) {
      const { count, ...texts } = partsOf(picture);
      const [parts, fewest, most] = count;
      expect(wordCount(picture.alt)).toBeGreaterThanOrEqual(4);
      expect(parts.length).toBeGreaterThanOrEqual(fewest);
      expect(parts.length).toBeLessThanOrEqual(most);
      for (const [place, list] of Object.entries(texts)) {
        expect(list.filter((text) => text.length > PICTURE_LIMITS[place])).toEqual([]);
      }
    }
  });

  test('offers help on every card that names the emergency number', () => {
    const urgent = lesson.cards.filter((card) => /emergency number/.test(card.paragraphs.join()));
    expect(urgent.filter((card) => !card.offersHelp)).toEqual([]);
  });

  test('ends in a check with one right answer, a practice and its evidence', () => {
    const { check, practice, sources, evidence } = lesson;
    expect(check.options.filter((option) => option.correct)).toHaveLength(1);
    expect(check.options.filter((option) => option.explanation.length > 20)).toHaveLength(3);
    expect(sources.length).toBeGreaterThan(0);
    expect(evidence).not.toBe('');
    if (practice.kind !== 'plan') return;
    expect([2, 3]).toContain(practice.suggestions.length);
    expect(practice.suggestions.filter((line) => line.length > LIMITS.planText)).toEqual([]);
  });
});
