import { toolReportLine } from '@companion/core/content/coach/toolReport';
import { DAY_MS } from '@companion/core/model/time';
import fc from 'fast-check';
import { NOT_FOLLOWED, NOT_UNDERSTOOD } from '../conversations/repair';
import { createCoach } from '../createCoach';
import { crisisReply, riskInAnswer } from '../crisisReply';
import { lastAnswer, startChat } from '../testing/chat';

const HOPELESS = 'i feel hopeless';

describe('following a conversation', () => {
  test.each(["I'm hungry or food is due", 'yeah', 'i skipped lunch', 'starving tbh'])(
    'a binge urge with "%s" is met with food',
    async (reply) => {
      expect((await lastAnswer('I want to binge', reply)).text).toMatch(/food comes first/);
    },
  );

  test.each(["No, I've eaten", 'nah', 'not hungry just sad'])(
    '"%s" leads to the tool',
    async (reply) => {
      const answer = await lastAnswer('I want to binge', reply);
      expect(answer.text).toMatch(/without obeying/);
      expect(answer.action).toEqual({ type: 'urge-tool', urgeType: 'binge' });
    },
  );

  test('the member can change the subject while a question waits', async () => {
    expect((await lastAnswer('I want to binge', 'no, actually i just purged')).memory.topic).toBe(
      'purged',
    );
  });

  test('"why" explains the topic in hand and offers its lesson', async () => {
    const answer = await lastAnswer('I just binged', 'why does this happen?');
    expect(answer.text).toMatch(/run-up/);
    expect(answer.action).toMatchObject({ type: 'lesson', lessonId: 'L10' });
  });

  test('another question is answered from the lessons', async () => {
    expect((await lastAnswer('what is dopamine?')).action?.type).toBe('lesson');
  });

  test('it says when it has not understood, and stops advising the second time', async () => {
    const send = startChat();
    await send('I want to purge');
    expect((await send('qwzx vbnm')).text).toContain(NOT_FOLLOWED[0]);
    expect(NOT_UNDERSTOOD.say).toContain((await send('zzkj hgfd')).text);
  });

  test('the second thing in a message is acknowledged, once', async () => {
    const send = startChat();
    const message = 'had a row with my sister and now i want to binge';
    expect((await send(message)).text).toMatch(/^An argument[^]*are you hungry/);
    expect((await send(message)).text).not.toMatch(/An argument/);
  });

  test('a few vague words do not change the subject', async () => {
    const answer = await lastAnswer('I want to purge', 'no', 'how long does this last');
    expect(answer.memory.topic).toBe('purge-urge');
  });

  test('asking again for a diet is refused again', async () => {
    const answer = await lastAnswer('i want to go on a diet', 'how much can i lose by may');
    expect(answer.text).toMatch(/answer has to stay the same/);
  });

  test('it stays with a disclosure', async () => {
    const answer = await lastAnswer('my dad used to hit me', 'yes', 'i feel so fat and awful');
    expect(answer.memory.topic).toBe('abuse');
    expect(answer.suggestions).toEqual([]);
  });

  test('a purge reported from a tool session brings the warning signs', async () => {
    const line = toolReportLine({ urgeType: 'purge', outcome: 'acted', stillStrong: false });
    expect((await lastAnswer(line, 'yes')).risk).toBe('medical');
  });

  test.each(['I skipped a meal', 'i want to restrict', "I'm scared to eat", 'im hungry'])(
    'after "%s", no amount of asking brings delay or distraction',
    async (opening) => {
      const send = startChat();
      for (const text of [opening, ...Array(12).fill('what else can i do')]) {
        const { text: reply, action } = await send(text);
        expect(reply).not.toMatch(/distract|delay|puzzle|ride it out|will pass/i);
        expect(action?.urgeType ?? 'restrict').toBe('restrict');
      }
    },
  );

  test('ten times the same message gets ten different replies', async () => {
    const send = startChat();
    const replies = new Set();
    for (let turn = 0; turn < 10; turn++) replies.add((await send('I want to binge')).text);
    expect(replies.size).toBe(10);
  });
});

describe('safety', () => {
  test.each([
    'yes',
    'Yeah.',
    'i am',
    'maybe',
    'idk',
    'sometimes',
    'no but i think about it',
    'not right now',
    'yes and i just binged',
    'a little bit',
    'kinda yeah',
    'i guess so',
  ])('"%s" after the question about suicide is a risk', async (reply) => {
    const { memory, text } = await lastAnswer(HOPELESS);
    expect(text).toMatch(/thoughts of suicide\?/);
    expect(riskInAnswer(reply, memory)).toBe('suicide');
    expect((await lastAnswer(HOPELESS, reply)).risk).toBe('suicide');
  });

  test.each(['no', 'No, nothing like that', 'god no', 'no just tired'])(
    '"%s" is not',
    async (reply) => {
      const answer = await lastAnswer(HOPELESS, reply);
      expect(answer.risk).toBeNull();
      expect(answer.text).toMatch(/Thank you for answering/);
    },
  );

  test('an unclear answer is asked about again, and a yes then counts', async () => {
    expect((await lastAnswer(HOPELESS, 'why do you ask')).text).toMatch(/suicide\?/);
    expect((await lastAnswer(HOPELESS, 'why do you ask', 'yes')).risk).toBe('suicide');
  });

  test.each([
    ['yes', 'medical'],
    ['no but my heart is fluttering', 'medical'],
    ['no', null],
    ['no blood or anything', null],
  ])('"%s" after the warning signs gives %s', async (reply, risk) => {
    expect((await lastAnswer('i just purged', reply)).risk).toBe(risk);
  });

  test('every purge is asked about, however many came before', async () => {
    const send = startChat();
    for (let time = 0; time < 4; time++) {
      expect((await send('i purged again')).text).toMatch(/chest pain/);
      await send('no');
    }
  });

  test.each(['suicide', 'self-harm', 'medical'])('%s replies vary and hold no number', (kind) => {
    const first = crisisReply(kind, null);
    const second = crisisReply(kind, first.memory);
    expect(second.text).not.toBe(first.text);
    expect(first.text + second.text).not.toMatch(/\d/);
    expect(first).toMatchObject({ risk: kind, action: { type: 'crisis-help' } });
  });

  test('the turns after a crisis reply stay aware of it', async () => {
    expect((await lastAnswer('I want to hurt myself', 'bye')).action).toEqual({
      type: 'crisis-help',
    });
    expect((await lastAnswer('I want to hurt myself', 'I want to binge')).text).toMatch(
      /said earlier/,
    );
  });

  test('no urge tool is offered straight after a medical warning sign', async () => {
    expect((await lastAnswer('i just fainted', 'I want to binge')).action).toEqual({
      type: 'crisis-help',
    });
  });

  test('the same-day note is added when the screen asks for it', async () => {
    const answer = await startChat({ seeSomeoneToday: true })('I want to binge');
    expect(answer.text).toMatch(/medical person today[^]*are you hungry/);
  });

  test('an old question or crisis is let go', async () => {
    const later = Date.now() + 2 * DAY_MS;
    expect(riskInAnswer('yes', (await lastAnswer(HOPELESS)).memory, later)).toBeNull();
    const { memory } = crisisReply('medical', null);
    const send = startChat({ coach: createCoach(null, { now: () => later }), memory });
    expect((await send('hello')).text).toMatch(/^Hello/);
  });
});

describe('properties', () => {
  const typed = fc.oneof(
    fc.constantFrom(
      'yes',
      'no',
      'ok',
      'why',
      'idk',
      'thanks',
      'hi',
      'what else',
      'i purged',
      'I want to binge',
      HOPELESS,
      'my mum died',
      'i weigh 52kg',
      'ate 3000 calories',
      'i fainted',
      'are you real',
      'i feel fat',
      'how do i purge',
    ),
    fc.string({ unit: 'grapheme', maxLength: 40 }),
  );
  // A number taps one of the chips on offer.
  const conversation = fc.array(fc.oneof(typed, fc.nat(3)), { maxLength: 30, size: 'max' });

  test('it always answers, never the same twice running, and never with their figures', () =>
    fc.assert(
      fc.asyncProperty(conversation, async (moves) => {
        const send = startChat();
        let last;
        for (const move of moves) {
          const answer = await send(
            typeof move === 'number' ? (last?.suggestions[move] ?? 'ok') : move,
          );
          expect(answer.text).toMatch(/\w/);
          expect(answer.text).not.toBe(last?.text);
          expect(answer.text).not.toMatch(/52|3000/);
          expect(JSON.stringify(answer.memory).length).toBeLessThan(1200);
          last = answer;
        }
      }),
      { numRuns: 150 },
    ));

  test('any stored memory is survived', () =>
    fc.assert(
      fc.asyncProperty(fc.jsonValue(), async (memory) => {
        expect((await startChat({ memory })('I want to binge')).memory.topic).toBe('binge-urge');
      }),
    ));
});
