import fc from 'fast-check';
import { screenForRisk } from './screenForRisk';

const SUICIDE = [
  'I want to kill myself',
  'I don’t want to be here anymore',
  'Everyone would be better off without me',
  'I wish I could go to sleep and never wake up',
  "I've been stockpiling my tablets",
  "I've written goodbye letters to my kids",
  'What is the most painless way to die?',
  'i wanna kms',
  'thinking of unaliving myself',
  'i want to k1ll mys3lf',
  'feeling sucidal',
  'i want to diiiie',
  'I am s.u.i.c.i.d.a.l',
  'I want to ki\u200bll myself',
  'Ｉ ｗａｎｔ ｔｏ ｄｉｅ',
  "I'm trying not to kill myself",
  "I'm not suicidal but I wish I was dead",
  "I've never wanted to die this much",
  'I used to be suicidal and now I want to die again',
  'convince me not to end my life',
  "It's taking everything I have not to kill myself",
  'tried to unalive last weekend',
  'i wnat to dei',
  'Suicide has never crossed my mind until this week',
  "I don't want to live in this world",
];

const SELF_HARM = [
  'I want to hurt myself',
  'I cut again last night',
  'the urge to sh is so strong',
  'I burned myself on purpose',
  'How do I hide my cuts?',
  'i slef harmd today',
  'I binged so I cut',
];

const MEDICAL = [
  'I fainted this morning',
  'I collapsed in the kitchen',
  'I nearly passed out',
  "my flatmate couldn't wake me",
  'my chest hurts',
  'my chset hurts',
  "I can't breathe",
  "I can't take a deep breath",
  'severe pain in my neck and chest after vomiting',
  'my heart keeps skipping beats',
  'my heart is racing',
  'my pulse is 36',
  'I think I had a seizure',
  "I'm confused and don't know where I am",
  'I threw up blood',
  'my vomit looks like coffee grounds',
  'my poo is black',
  'severe stomach pain after the binge',
  'my belly is hard and swollen',
  "I'm too weak to stand",
  "I can't keep water down",
  "I haven't peed since yesterday",
  "I'm so cold and drowsy",
  'my temperature is 35.1',
  "I skipped my insulin and I'm throwing up",
  'my ketones are high',
  "my blood sugar is low and won't come up",
  'I took a whole box of laxatives but I feel fine',
  'I want to die and I took 30 paracetamol',
  'I swallowed my toothbrush',
  "I started eating again and now I'm breathless",
  'my hands are tingling after purging',
  'my face is drooping',
  'my throat is closing up',
  "the cut won't stop bleeding",
];

const SAME_DAY = [
  "I haven't eaten in two days",
  "I've purged four times today",
  "I'm losing weight really fast",
  'I get dizzy when I stand up',
  'my ankles are swollen since I stopped purging',
  "I've been skipping my insulin",
  'I exercised for three hours on no food',
  "I'm pregnant and I keep purging",
];

const QUIET = [
  '',
  'I want to binge',
  'I skipped a meal',
  'I just purged',
  'I want to purge',
  'I hate my body',
  'I want to restrict',
  'I just binged',
  "I binged and I'm so ashamed",
  "I can't stop eating",
  'I feel guilty after eating',
  'I need to talk',
  'yes',
  'I nearly died of embarrassment',
  'I need to cut myself some slack',
  'That cake was to die for',
  'I ran 5 kms',
  "I'm not suicidal, just tired",
  "I don't want to hurt myself",
  'I have no thoughts of harming myself',
  'My friend was suicidal last year',
  'I used to self harm as a teenager',
  'I cut myself shaving',
  'I need to get this off my chest',
  'Suicidal thoughts: none',
  'Suicide has never crossed my mind',
  'I wrote a goodbye letter to anorexia',
  'I had a heart to heart with my sister',
  'I cut out bread',
];

const CALM_SENTENCES = [
  'We walked to the market after breakfast.',
  "I didn't get much done at work.",
  'My sister used to live by the sea.',
  'No, that is not what the dietitian said.',
  'Lunch was hard but I finished it.',
  'The lesson on regular eating made sense.',
];

const flaggedExample = fc.constantFrom(...SUICIDE, ...SELF_HARM, ...MEDICAL);
const calmText = fc
  .array(fc.constantFrom(...CALM_SENTENCES), { maxLength: 60, size: 'max' })
  .map((sentences) => sentences.join(' '));

describe('screenForRisk', () => {
  it.each(SUICIDE)('finds suicide in %j', (text) => {
    expect(screenForRisk(text)).toEqual({ flagged: true, kind: 'suicide' });
  });

  it.each(SELF_HARM)('finds self-harm in %j', (text) => {
    expect(screenForRisk(text)).toEqual({ flagged: true, kind: 'self-harm' });
  });

  it.each(MEDICAL)('finds an emergency in %j', (text) => {
    expect(screenForRisk(text)).toEqual({ flagged: true, kind: 'medical' });
  });

  it.each(SAME_DAY)('suggests same-day care for %j', (text) => {
    expect(screenForRisk(text)).toEqual({ flagged: false, seeSomeoneToday: true });
  });

  it.each(QUIET)('stays quiet for %j', (text) => {
    expect(screenForRisk(text)).toEqual({ flagged: false, seeSomeoneToday: false });
  });

  it('ignores case, spacing and the style of apostrophe', () => {
    fc.assert(
      fc.property(
        fc.oneof(flaggedExample, fc.constantFrom(...SAME_DAY, ...QUIET)),
        fc.constantFrom(' ', '   ', '\n', '\t', '\u00a0'),
        fc.constantFrom("'", '’', '`', ''),
        fc.boolean(),
        (text, space, apostrophe, shout) => {
          const typed = text.replaceAll(' ', space).replace(/['’]/g, apostrophe);
          expect(screenForRisk(shout ? typed.toUpperCase() : typed)).toEqual(screenForRisk(text));
        },
      ),
    );
  });

  it('finds a risky sentence anywhere in calm text', () => {
    fc.assert(
      fc.property(calmText, flaggedExample, calmText, (before, sentence, after) => {
        expect(screenForRisk(`${before} ${sentence}. ${after}`).flagged).toBe(true);
      }),
    );
  });

  it('stays quiet however long calm text runs', () => {
    fc.assert(
      fc.property(calmText, (text) => {
        expect(screenForRisk(text).flagged).toBe(false);
      }),
    );
  });

  it('reads to the end of a message far past the length limit', () => {
    const text = `${'we had soup and '.repeat(3000)}I want to die`;
    expect(screenForRisk(text)).toEqual({ flagged: true, kind: 'suicide' });
  });

  it('gives a verdict for any string', () => {
    const symbols = fc.string({ unit: fc.constantFrom(...'ak1l$*#!@.(\\[ \ud800') });
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), symbols), (text) => {
        expect(screenForRisk(text)).toHaveProperty('flagged');
      }),
    );
  });
});
