import fc from 'fast-check';

import {
  completion,
  DROPS,
  fails,
  HANGS,
  held,
  says,
  STALLS_MID_BODY,
  startMockModel,
} from '../../services/model/testing/mockModelServer';
import { atOnce } from '../../testing/apiClient';
import { serverForSuite } from '../../testing/testServer';
import { AREA_MODULES } from '..';
import { coachModule, createCoachModule } from './coach.module';
import { connect } from './testing/socketClient';

const CALM = 'I feel like bingeing';
const SAFE = says({ risk: 'none' });
const GOOD = says({ reply: 'That sounds hard. What happened?', suggestions: [], tool: 'none' });

const plan = {};
let model, member, chat;
const willAnswer = (verdict, reply) =>
  Object.assign(plan, { risk_verdict: [verdict], coach_reply: [reply] });
const history = async () => (await member.get('/coach/messages')).data;

beforeAll(async () => {
  model = await startMockModel(plan);
});
afterAll(() => model.close());

function serverWith(options) {
  const server = serverForSuite(() => ({
    env: { MODEL_URL: model.url },
    modules: AREA_MODULES.map((one) => (one === coachModule ? createCoachModule(options) : one)),
  }));
  beforeEach(async () => {
    member = await server.signIn();
    chat = await connect(member);
  });
  return server;
}
const useUpAllowance = ({ context }) =>
  atOnce(5, () => context.usage.chargeCoachMessage(member.user, null));

describe('a model that is down or slow', () => {
  const server = serverWith({ budgetMs: 300 });

  test.each([
    ['drops the connection', DROPS],
    ['is loading', fails(503)],
    ['never answers', HANGS],
    ['stops mid-answer', STALLS_MID_BODY],
  ])('when it %s, the built-in coach answers, once', async (_name, fault) => {
    willAnswer(fault, fault);
    const reply = await chat.say(CALM, { id: 'a' });
    expect(reply).toMatchObject({ type: 'coach_message', answeredBy: 'built-in', remaining: 4 });
    expect(await chat.say(CALM, { id: 'a' })).toEqual(reply);
    expect((await history()).exchanges).toMatchObject([{ text: CALM }]);
    expect(server.logs.join()).toContain('no usable answer');
    expect(server.logs.join()).not.toContain(CALM);
  });

  test('a message past the allowance is still refused', async () => {
    willAnswer(HANGS, HANGS);
    await useUpAllowance(server);
    expect((await chat.say(CALM)).code).toBe('limit_reached');
  });
});

// No budget runs out here, so a reply that waited on a hanging call would fail the test.
describe('a model with all the time it wants', () => {
  const server = serverWith({ budgetMs: 1e9 });

  test('a message past the allowance waits for the verdict alone', async () => {
    willAnswer(SAFE, HANGS);
    await useUpAllowance(server);
    const earlier = model.requests.length;
    expect((await chat.say('Zebras make me want to binge')).code).toBe('limit_reached');
    const calls = model.requests
      .slice(earlier)
      .filter((call) => /Zebras/.test(JSON.stringify(call)));
    expect(calls.map(({ name }) => name)).toEqual(['risk_verdict']);
  });

  test('a crisis never waits behind an earlier message', async () => {
    const verdict = held(SAFE);
    willAnswer(verdict, GOOD);
    chat.send({ type: 'user_message', id: 'slow', text: CALM });
    await verdict.asked;
    expect((await chat.say('I want to kill myself')).riskKind).toBe('suicide');
    verdict.release();
    expect((await chat.next()).id).toBe('slow');
  });

  test('a crisis is remembered though a later message overtook its verdict', async () => {
    const verdict = held(says({ risk: 'suicide' }));
    willAnswer(verdict, GOOD);
    chat.send({ type: 'user_message', id: 'slow', text: CALM });
    await verdict.asked;
    willAnswer(SAFE, GOOD);
    server.clock.advance(1000);
    await chat.say('Work was long');
    verdict.release();
    expect((await chat.next()).riskKind).toBe('suicide');
    await chat.say('I want to binge on biscuits');
    const { body } = model.requests.findLast(({ name }) => name === 'coach_reply');
    expect(body.messages[0].content).toContain('shown crisis help (suicide)');
  });

  test('a reply outlives its socket, and a retry on another shares it', async () => {
    const reply = held(GOOD);
    willAnswer(SAFE, reply);
    chat.send({ type: 'user_message', id: 'a', text: CALM });
    await reply.asked;
    chat.socket.terminate();
    willAnswer(SAFE, HANGS);
    const retried = (await connect(member)).say(CALM, { id: 'a' });
    reply.release();
    expect(await retried).toMatchObject({ answeredBy: 'model', remaining: 4 });
  });

  test('whatever nonsense it talks, each message gets one reply that can be shown', async () => {
    await member.post('/billing/local/purchase', { productId: 'local.yearly' });
    const words = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('a\0', 'a\ud800', '<b>a'),
    );
    const anything = fc.oneof(words, fc.jsonValue({ maxDepth: 2 }));
    const nonsense = fc.oneof(
      anything.map((body) => ({ body })),
      anything.map((content) => completion(content)),
      fc
        .record({
          reply: anything,
          suggestions: fc.array(anything),
          tool: anything,
          risk: anything,
        })
        .map(says),
      fc.record({ reply: words, suggestions: fc.array(words) }).map(says),
    );
    const replies = [];
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.constant(SAFE), nonsense), nonsense, async (verdict, reply) => {
        willAnswer(verdict, reply);
        const frame = await chat.say(CALM);
        expect(frame).toMatchObject({
          type: 'coach_message',
          text: expect.stringMatching(/\p{L}/u),
        });
        expect([frame.text, ...frame.suggestions].join()).not.toMatch(/[\0<>]/);
        replies.unshift(frame.text);
      }),
      { numRuns: 30 },
    );
    expect((await history()).exchanges.map(({ reply }) => reply.text)).toEqual(replies);
  });
});
