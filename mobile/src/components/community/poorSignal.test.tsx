import { fireEvent, screen } from '@testing-library/react-native';

import { notices } from '@/lib/notify';
import { ApiFailure } from '@/services/contracts/api';

import { launch, open, replies, server, settle } from '../../../testing/phone';

const createdAt = '2027-01-06T02:00:00.000Z';
const post = (id) => ({
  type: 'post',
  id,
  alias: 'Calm Fern',
  state: 'visible',
  createdAt,
  topic: 'support',
  body: `Words of ${id}`,
  commentCount: 0,
  reactions: { heart: 1 },
  myReactions: [],
});
const NO_SIGNAL = new ApiFailure({ code: 'offline', message: 'Offline' });

/** One post to a page. */
let feed;
function readFeed({ path }) {
  const place = Number(path.split('cursor=')[1]);
  return { items: [feed[place]], cursor: place + 1 < feed.length ? String(place + 1) : null };
}

beforeEach(async () => {
  server.register('ana');
  feed = [post('a')];
  for (const request of Object.keys(replies)) delete replies[request];
  replies['GET /community/posts'] = readFeed;
  await launch('ana');
});

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

/** Holds back the replies to these requests, and gives the function that answers the oldest. */
function hold(...requests) {
  const waiting = [];
  for (const request of requests) {
    replies[request] = () => new Promise((resolve, reject) => waiting.push({ resolve, reject }));
  }
  return async (answer) => {
    waiting.shift()[answer instanceof Error ? 'reject' : 'resolve'](answer);
    await settle();
  };
}
const holdReactions = () => hold('PUT /community/posts', 'DELETE /community/posts');

test.each([
  ['neither tap arrives', [NO_SIGNAL, NO_SIGNAL], 'Heart, 1'],
  ['only the first arrives', [{}, NO_SIGNAL], 'Heart, 2'],
  ['only the second arrives', [NO_SIGNAL, {}], 'Heart, 1'],
])(
  'a reaction given and taken back ends as the server has it when %s',
  async (_, answers, name) => {
    const answer = holdReactions();
    await open('/community');
    await press('Heart, 1', 'checkbox');
    await press('Heart, 2', 'checkbox');
    for (const each of answers) await answer(each);
    expect(screen.getByRole('checkbox')).toHaveAccessibleName(name);
  },
);

test('a post that a reaction finds gone leaves the feed', async () => {
  const answer = holdReactions();
  await open('/community');
  await press('Heart, 1', 'checkbox');
  await answer(new ApiFailure({ code: 'not_found', message: 'That is no longer here.' }));
  expect(screen.queryAllByText('Words of a').length).toBe(0);
});

describe('a feed that was read far down', () => {
  async function readAll(ids) {
    feed = ids.map(post);
    await open('/community');
    while (screen.queryByText('Show more')) await press('Show more');
    await settle();
    expect(screen.getByText(`Words of ${ids.at(-1)}`)).toBeTruthy();
    feed = [post('new'), ...feed];
  }

  test('catches up by itself at the length that the phone keeps', async () => {
    await readAll(['a', 'b', 'c']);
    await open('/community/compose');
    await press('Back');
    expect(screen.queryAllByText('Words of new').length).toBe(1);
  });

  test('is refreshed without waiting for every page again', async () => {
    await readAll(['a', 'b', 'c', 'd', 'e']);
    hold('GET /community/posts?topic=&cursor=3');
    await press('Refresh');
    expect(screen.queryAllByText('Words of new').length).toBe(1);
  });
});

describe('a post on its way', () => {
  let answer;
  beforeEach(async () => {
    answer = hold('PUT /community/posts');
    await open('/community');
    await open('/community/compose');
    fireEvent.changeText(screen.getByLabelText('Your post'), 'Thank you all');
    await press('Post');
  });

  test('never seems to take a warning or a topic that was not sent', async () => {
    await press(/^Content warning/, 'switch');
    await press('Win', 'radio');
    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(screen.getByRole('radio', { name: 'Support' })).toBeChecked();
  });

  test('says that it failed to a member who has left, and keeps the words', async () => {
    await press('Back');
    await answer(NO_SIGNAL);
    expect(notices.latest()?.message).toBe(
      'Your post may not have been shared. Your words are kept.',
    );
    await press('Open your unsent post');
    expect(screen.getByDisplayValue('Thank you all')).toBeTruthy();
  });
});
