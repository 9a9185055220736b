import type { ErrorBody, ErrorCode } from '@companion/core/model/errors';

const STATUS: Record<ErrorCode, number> = {
  invalid_input: 400,
  wrong_code: 400,
  code_expired: 400,
  contains_numbers: 400,
  purchase_rejected: 400,
  unauthorized: 401,
  subscription_required: 402,
  limit_reached: 402,
  forbidden: 403,
  suspended: 403,
  not_found: 404,
  conflict: 409,
  purchase_in_use: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  mail_unavailable: 503,
  provider_unavailable: 503,
  unavailable: 503,
};

/** A refusal that the caller may read. Any other error reaches them as a bare `internal`. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, message: string, details: Omit<ErrorBody, 'code' | 'message'> = {}) {
    super(message);
    this.status = STATUS[code];
    this.body = { code, message, ...details };
  }
}

export function invalidInput(field: string, problem: string): ApiError {
  return new ApiError('invalid_input', `${field}: ${problem}`, { field });
}

export function notSignedIn(): ApiError {
  return new ApiError('unauthorized', 'Please sign in again.');
}

export function rateLimited(waitMs: number): ApiError {
  return new ApiError('rate_limited', 'Please wait a little, then try again.', {
    retryAfterSec: Math.max(1, Math.ceil(waitMs / 1000)),
  });
}
