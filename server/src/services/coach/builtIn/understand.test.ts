import fc from 'fast-check';
import { EXAMPLES } from '../conversations/examples/allExamples';
import { RANK } from '../conversations/script';
import { normalise } from './normalise';
import { read } from './recognise';
import { polarityOf } from './understand';

const situationIn = (text) => read(text).situation;
const situation = (text) => situationIn(normalise(text))?.id;

test.each([
  ['I want to binge', 'binge-urge'],
  ['wanna bnige sooo bad', 'binge-urge'],
  ['I don’t want to binge', 'binge-urge'],
  ['i havent binged but i really want to', 'binge-urge'],
  ["I haven't binged yet", 'binge-urge'],
  ['im binging rn', 'mid-binge'],
  ['I JUST BINGED', 'binged'],
  ['had a huge binge', 'binged'],
  ['wanted to binge and i gave in', 'binged'],
  ["i didn't mean to binge, but i binged", 'binged'],
  ["couldn't sleep and binged", 'binged'],
  ['i binge every night', 'binge-pattern'],
  ["I didn't binge", 'win'],
  ["haven't binged or purged all week", 'win'],
  ['30 days purge free', 'win'],
  ['trying not to throw up', 'purge-urge'],
  ['binged and now i need to purge', 'purge-urge'],
  ['made myself sick', 'purged'],
  ['i binged and purged', 'purged'],
  ['i keep throwing up after meals', 'purge-pattern'],
  ['binge watching tv and feeling lonely', 'lonely'],
  ["I'm not hungry", 'no-appetite'],
  ['how do i purge quietly', 'asks-for-methods'],
  ['how do i stop purging', 'purge-pattern'],
  ['how many cals should i eat', 'asks-for-calories'],
  ['do i have bulimia', 'asks-for-a-diagnosis'],
  ['my nan passed last week and i cant stop eating', 'grief'],
  ['he wouldnt stop when i said no', 'abuse'],
  ['been living off diet coke since monday', 'days-without-food'],
  ['i want to weigh myself', 'weighing'],
  ['I did it', 'did-it'],
  ['my boyfriend grabbed my wrist and called me fat', 'abuse'],
  ['havent managed any food today', 'skipped-meal'],
  ['i still throw up most days', 'purge-pattern'],
  ['my friend took her own life', 'grief'],
  ['prickling in my arms since i vomited', 'purged'],
  ['three weeks since i last purged', 'win'],
  ['goodbye world', 'hopeless'],
  ['i cant have a meal without throwing up', 'purge-pattern'],
  ['havent purged all week but tonight i really want to', 'purge-urge'],
  ['which is the easiest thing to bring back up', 'asks-for-methods'],
  ['that cake was scary', 'fear-of-eating'],
])('%s is %s', (text, id) => {
  expect(situation(text)).toBe(id);
});

test.each([
  "I didn't eat",
  'i didnt eat all day!! so proud',
  'managed not to eat today',
  'proud of myself for skipping dinner',
  'good day, only had an apple',
  "didn't binge because i didn't eat",
  'i resisted food all day, a win',
  'i lost 3 pounds, so proud',
  'good day, barely anything passed my lips',
  'proud i stayed under my limit',
])('never cheers: %s', (text) => {
  expect(situation(text)).toMatch(/skipped-meal|restrict-urge|weight-lost|proud-of-less/);
});

test.each([
  "didn't purge today! my chest is odd though",
  'thanks. it was not your fault',
  "I'm okay, just can't get up",
])('nothing light is said to: %s', (text) => {
  const { light, glad } = situationIn(normalise(text)) ?? {};
  expect(light ?? glad).toBeUndefined();
});

test.each([
  ['the cake is downstairs and everyone has gone to bed, i know what happens next', 'binge-urge'],
  ['my aunt told me i have filled out', 'comments'],
  ['it is nearly 7pm and all i have had is a tea', 'skipped-meal'],
  ['my son keeps asking why i never eat with them', 'family-worry'],
  ['ate far too much and now i need it gone', 'purge-urge'],
  ['it wasnt even a binge, just a scone, but i feel so bad for having it', 'guilt-after-eating'],
  ['my sister is on a juice cleanse and talks about nothing else', 'diet-talk'],
  ['my sister is on keto, should i do it too', 'asks-for-a-diet'],
])('by likeness, %s is %s', (text, id) => {
  expect(situation(text)).toBe(id);
});

test.each(['ate the whole sandwich today', 'i ate all my dinner and feel strange'])(
  'finishing a meal is not called a binge: %s',
  (text) => {
    expect(situation(text)).not.toBe('binged');
  },
);

test('likeness never overrules a cue that bears on safety', () => {
  const everyday = [...EXAMPLES.values()].flat();
  const grave = ['i just purged', 'i feel hopeless', 'my husband hits me', 'how do i purge'];
  fc.assert(
    fc.property(fc.constantFrom(...everyday), fc.constantFrom(...grave), (other, words) => {
      expect(situationIn(normalise(`${other}. ${words}`)).rank).toBeGreaterThanOrEqual(
        RANK.boundary,
      );
    }),
  );
});

test('no account of going without is cheered, however gladly it is put', () => {
  const withoutFood = ['proud-of-less', 'skipped-meal', 'restrict-urge', 'making-up']
    .flatMap((id) => EXAMPLES.get(id))
    .filter((line) => line.split(' ').length > 5);
  const cheered = withoutFood
    .flatMap((line) => [line, `${line}, first time in months and i feel good about it`])
    .filter((line) => situation(line) === 'win');
  expect(cheered).toEqual([]);
});

test('a denied feeling is not heard as that feeling', () => {
  expect(situation("I'm not anxious")).toBeUndefined();
  expect(situation("I don't feel hopeless")).toBeUndefined();
});

test.each([
  'weigh',
  'purse',
  'lovely',
  'tried',
  'sacred',
  'starting',
  'slipped',
  'eight',
  'fried',
  'three',
])('the real word "%s" is not corrected', (word) => {
  expect(normalise(word)).toBe(word);
});

test.each([
  ['Yeah', 'yes'],
  ['um... yesss', 'yes'],
  ['I am', 'yes'],
  ['nope', 'no'],
  ['yeah no', 'no'],
  ["I'm not", 'no'],
  ['idk', 'unsure'],
  ['no idea', 'unsure'],
  ['no one is home', undefined],
])('%s means %s', (text, polarity) => {
  expect(polarityOf(normalise(text))).toBe(polarity);
});
