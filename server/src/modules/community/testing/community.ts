import { randomUUID } from 'node:crypto';

import { atOnce, type Answer, type ApiClient, type TestMember } from '../../../testing/apiClient';
import type { TestServer } from '../../../testing/testServer';

export function sendPost(author: ApiClient, fields = {}, id = randomUUID()): Promise<Answer> {
  const post = { topic: 'win', body: 'I had breakfast with my sister', ...fields };
  return author.put(`/community/posts/${id}`, post);
}

export function sendComment(author: ApiClient, postId: string, fields = {}): Promise<Answer> {
  const comment = { body: 'So glad for you', ...fields };
  return author.put(`/community/posts/${postId}/comments/${randomUUID()}`, comment);
}

export const newPost = async (author: ApiClient, fields = {}): Promise<string> =>
  (await sendPost(author, fields)).data.item.id;

export const newComment = async (author: ApiClient, postId: string, fields = {}): Promise<string> =>
  (await sendComment(author, postId, fields)).data.item.id;

export const report = (reporter: ApiClient, id: string, reason = 'spam'): Promise<Answer> =>
  reporter.post(`/community/items/${id}/report`, { reason });

export const decide = (moderator: ApiClient, id: string, decision: string): Promise<Answer> =>
  moderator.post(`/moderation/queue/${id}`, { decision });

/** Every item of a paged list. */
export async function readAll(reader: ApiClient, path: string): Promise<Answer['data'][]> {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const { data } = await reader.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
    items.push(...data.items);
    cursor = data.cursor;
  }
  return items;
}

const findIn = (path: string) => async (reader: ApiClient, id: string) =>
  (await readAll(reader, path)).find((item) => item.id === id);
export const inFeed = findIn('/community/posts');
export const inQueue = findIn('/moderation/queue');

export const members = (server: TestServer, count: number): Promise<TestMember[]> =>
  atOnce(count, () => server.signIn());

export async function newModerator(server: TestServer): Promise<TestMember> {
  const moderator = await server.signInSubscriber();
  await server.context.accounts.setRole(`email:${moderator.email}`, 'moderator');
  return moderator;
}
