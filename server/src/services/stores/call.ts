import { describeError } from '../../config/logger';

export const CALL_TIMEOUT_MS = 5000;

/** Apple or Google answered with an error. The field is named as in Apple's library. */
export class CallFailed extends Error {
  override readonly name = 'CallFailed';

  constructor(readonly httpStatusCode: number) {
    super(`HTTP ${httpStatusCode}`);
  }
}

/** One request to Apple or Google, with a deadline. Gives the body of a successful answer. */
export async function call(url: string, init: RequestInit): Promise<string> {
  const response = await fetch(url, {
    ...init,
    redirect: 'error',
    signal: AbortSignal.timeout(CALL_TIMEOUT_MS),
  });
  const body = await response.text();
  if (!response.ok) throw new CallFailed(response.status);
  return body;
}

export function postForm(url: string, fields: Record<string, string>): Promise<string> {
  return call(url, { method: 'POST', body: new URLSearchParams(fields) });
}

/** What is safe to log of a failed call. */
export function describeFailure(error: unknown): object {
  const { httpStatusCode: status } = Object(error) as Partial<CallFailed>;
  return { status, error: describeError(error) };
}
