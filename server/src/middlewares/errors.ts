import type { ErrorRequestHandler } from 'express';

import { describeError, type Logger } from '../config/logger';
import { isAccountGone, isDatabaseUnavailable } from '../database/databaseErrors';
import { ApiError, invalidInput, notSignedIn } from '../utils/apiError';
import { bodyTooLarge } from './requestLimits';

/** What the caller is told about any error. Faults of ours are logged, and stay out of the reply. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  if (isAccountGone(error)) return notSignedIn();

  // Express and its body parser mark the caller's mistakes with a status.
  const { status = 500, name } = Object(error) as { status?: number; name?: string };
  if (status === 413) return bodyTooLarge();
  if (name === 'URIError') return invalidInput('path', 'is not a valid address');
  if (status >= 400 && status < 500) return invalidInput('body', 'must be a JSON object in UTF-8');

  if (isDatabaseUnavailable(error)) {
    logger.warn({ code: describeError(error).code }, 'The database is unavailable');
    return new ApiError('unavailable', 'We can’t do that just now. Please try again in a moment.');
  }
  logger.error({ error: describeError(error) }, 'A request failed');
  return new ApiError('internal', 'Something went wrong on our side. Please try again.');
}

export function answerErrors(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { status, body } = toApiError(error, logger);
    if (response.headersSent) return void response.destroy();
    if (body.retryAfterSec) response.set('Retry-After', String(body.retryAfterSec));
    response.status(status).json({ success: false, error: body });
  };
}
