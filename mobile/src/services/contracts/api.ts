import type { ErrorBody, ErrorCode } from '@companion/core/model/errors';

/** `offline` stands for every failure to get an answer, a timeout included. */
export type FailureCode = ErrorCode | 'offline';

export class ApiFailure extends Error {
  readonly code: FailureCode;
  readonly details: Omit<ErrorBody, 'code' | 'message'>;

  constructor({ code, message, ...details }: Omit<ErrorBody, 'code'> & { code: FailureCode }) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function failedWith(error: unknown, ...codes: FailureCode[]): error is ApiFailure {
  return error instanceof ApiFailure && codes.includes(error.code);
}

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Resolves to a reply's `data`, or rejects with an `ApiFailure`. */
export interface Api {
  call<T>(method: HttpMethod, path: string, body?: unknown): Promise<T>;
}

/** For the socket, which carries the token itself. */
export interface AccessTokens {
  current(): Promise<string>;
  /** Shares one refresh with every other caller. `rejected` is the token that was turned away. */
  renew(rejected: string): Promise<string>;
}
