import { act, fireEvent, screen } from '@testing-library/react-native';

import { reflection, session } from '@/services/testing/app';

import { bareText, launch, open, replies, server, services, settle } from './phone';

const createdAt = '2027-01-06T02:00:00.000Z';
const writing = { alias: 'Calm Fern', state: 'visible', createdAt, mine: false };
const post = {
  ...writing,
  type: 'post',
  id: 'post',
  topic: 'support',
  body: 'A hard evening',
  commentCount: 1,
  reactions: {},
  myReactions: [],
};
const comment = { ...writing, type: 'comment', id: 'reply', postId: 'post', body: 'With you' };
const reply = { text: 'Please reach someone now.', suggestions: [], action: null };

Object.assign(replies, {
  'GET /service': () => ({
    providers: { apple: { clientId: 'app' }, google: null },
    billing: { kind: 'local' },
    links: { contact: 'mailto:team@example.com', terms: null, privacy: null },
  }),
  'GET /billing/plans': () => [
    { productId: 'monthly', title: 'Monthly', price: '£5', period: 'month' },
  ],
  'GET /coach/messages': () => ({
    exchanges: [
      { id: 'turn', text: 'Help', flaggedRisk: true, riskKind: 'suicide', createdAt, reply },
    ],
    next: null,
    remaining: 5,
    coach: 'built-in',
  }),
  'GET /community/posts': () => ({ items: [post], cursor: null }),
  'GET /community/posts/': () => ({ post, items: [comment], cursor: null }),
  'GET /community/filters': () => ({ blocks: [{ ...writing, id: 'block' }], hiddenCount: 0 }),
  'GET /moderation/queue': () => ({ items: [{ ...post, reasons: { other: 1 } }], cursor: null }),
});

beforeAll(() => {
  server.register('ana', { role: 'moderator' });
  const stamp = { updatedAt: createdAt };
  server.put('ana', { ...session(24 * 365), ...stamp, type: 'urge-session', id: 'past' });
  server.put('ana', { ...reflection('My words'), ...stamp, type: 'reflection', id: 'note' });
});

async function press(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

/** Holds back the reply to a request, and gives the function that lets it through. */
function delay(request: string, answer: unknown): () => Promise<void> {
  let arrive: (answer: unknown) => void;
  replies[request] = () => new Promise((resolve) => (arrive = resolve));
  return async () => await act(async () => arrive(answer));
}

function expectDrawn(words: string | RegExp): void {
  expect(screen.getAllByText(words)).not.toEqual([]);
  expect(screen.queryByText(/Something went wrong on our side/)).toBeNull();
  expect(bareText()).toEqual([]);
}

test.each([
  ['/', 'I have an urge'],
  ['/help', /Samaritans/],
  ['/urge', 'Start'],
  ['/coach', /Samaritans/],
  ['/learn', /urge/i],
  ['/lesson/L01', /A cycle, not a flaw/],
  ['/community', 'A hard evening'],
  ['/community/post/post', 'With you'],
  ['/community/compose', 'New post'],
  ['/community/blocked', 'Calm Fern'],
  ['/community/queue', 'A hard evening'],
  ['/history', /My words/],
  ['/past-session?id=past', /Delete/],
  ['/reflection', /Save/],
  ['/plan', /plan/i],
  ['/settings', /Sign out/],
  ['/paywall?reason=tools', /Monthly/],
])('a member’s %s draws', async (href, words) => {
  await launch('ana');
  await open(href);
  expectDrawn(words);
});

test('an urge session starts and draws', async () => {
  await launch('ana');
  await open('/urge');
  await press(/^Start/);
  expect(screen).toHavePathname('/urge/session');
  expectDrawn(/\d:\d\d/);
});

test('Welcome draws for someone who is signed out', async () => {
  await launch(null);
  expect(screen).toHavePathname('/welcome');
  expectDrawn(/email/i);
});

test('a member keeps an alias that has since been reserved, and can finish onboarding', async () => {
  server.register('bo', { alias: 'Mod Bo', onboarded: false });
  replies['PATCH /account'] = (request) => {
    expect(request.body.alias).toBeUndefined();
    return server.answer({ ...request, body: JSON.parse(JSON.stringify(request.body)) });
  };
  await launch('bo');
  for (let step = 0; step < 4; step += 1) {
    expect(screen).toHavePathname('/onboarding');
    expect(bareText()).toEqual([]);
    await press(/^(Next|Finish)$/);
  }
  expect(screen).toHavePathname('/paywall');
  await open('/settings');
  expect(screen.getByDisplayValue('Mod Bo')).toBeTruthy();
  expect(screen.queryByText(/taken for our team/)).toBeNull();
});

describe('a reply that comes late', () => {
  async function sendPost(): Promise<() => Promise<void>> {
    const arrive = delay('PUT /community/posts', { item: post, riskKind: null });
    await open('/community/compose');
    fireEvent.changeText(screen.getByLabelText(/your (post|words)/i), 'Thank you all');
    await press('Post');
    return arrive;
  }

  test('closes Compose while the member is still there', async () => {
    await launch('ana');
    await (
      await sendPost()
    )();
    await settle();
    expect(screen).toHavePathname('/');
  });

  test('to a post leaves crisis help open', async () => {
    await launch('ana');
    const arrive = await sendPost();
    await press('Get help now');
    await arrive();
    await settle();
    expect(screen).toHavePathname('/help');
  });

  test('to a purchase leaves crisis help open', async () => {
    await launch('ana');
    const arrive = delay('POST /billing', server.accounts.get('ana'));
    await open('/paywall');
    await press(/Subscribe/);
    await press('Get help now');
    await arrive();
    await settle();
    expect(screen).toHavePathname('/help');
  });

  test('to an export is handed over only to the member who asked', async () => {
    const handOver = jest.spyOn(services.files, 'handOver').mockResolvedValue(undefined);
    const arrive = delay('GET /account/export', { records: [] });
    await launch('ana');
    await open('/settings');
    await press(/Export/);
    await arrive();
    expect(handOver).toHaveBeenCalledTimes(1);

    await settle();
    await press(/Export/);
    await act(() => services.auth.signOut());
    await arrive();
    await settle();
    expect(handOver).toHaveBeenCalledTimes(1);
  });
});
