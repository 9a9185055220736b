import { randomUUID } from 'node:crypto';

import type { SignInResult } from '@companion/core/model/account';
import type { ErrorBody } from '@companion/core/model/errors';

/** Whatever `JSON.parse` gives: tests assert on its shape. */
type Json = ReturnType<typeof JSON.parse>;

export interface Answer {
  status: number;
  headers: Headers;
  data: Json;
  error?: ErrorBody;
}

export class ApiClient {
  constructor(
    readonly url: string,
    readonly accessToken?: string,
  ) {}

  get = (path: string) => this.call('GET', path);
  post = (path: string, body?: unknown) => this.call('POST', path, body);
  put = (path: string, body?: unknown) => this.call('PUT', path, body);
  patch = (path: string, body?: unknown) => this.call('PATCH', path, body);
  delete = (path: string) => this.call('DELETE', path);

  call(method: string, path: string, body?: unknown): Promise<Answer> {
    return this.send(path, { method, body: JSON.stringify(body) });
  }

  async send(path: string, init: RequestInit): Promise<Answer> {
    const bearer = this.accessToken && { authorization: `Bearer ${this.accessToken}` };
    const response = await fetch(this.url + path, {
      ...init,
      headers: { 'content-type': 'application/json', ...bearer, ...(init.headers as object) },
    });
    const { data, error } = JSON.parse(await response.text());
    return { status: response.status, headers: response.headers, data, error };
  }

  /** The same member, calling another instance. */
  at(server: { url: string }): ApiClient {
    return new ApiClient(server.url, this.accessToken);
  }
}

export type TestMember = ApiClient & SignInResult & { email: string };

export function newEmail(): string {
  return `${randomUUID()}@example.org`;
}

export async function signInAt(
  url: string,
  email: string,
  readCode: (email: string) => string | Promise<string>,
): Promise<TestMember> {
  const guest = new ApiClient(url);
  await guest.post('/auth/email/request', { email });
  const { data, error } = await guest.post('/auth/email/verify', {
    email,
    code: await readCode(email),
  });
  if (error) throw new Error(`Sign-in failed: ${error.code}`);
  return Object.assign(new ApiClient(url, data.accessToken), data, { email });
}

/** How many answers had each error code, with `ok` for none. */
export function tally(answers: Answer[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const { error } of answers)
    counts[error?.code ?? 'ok'] = (counts[error?.code ?? 'ok'] ?? 0) + 1;
  return counts;
}

export function atOnce<T>(count: number, call: (index: number) => Promise<T>): Promise<T[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => call(index)));
}
