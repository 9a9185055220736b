import express, { type Request, type RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

import { MINUTE_MS } from '@companion/core/model/time';

import { ApiError, rateLimited } from '../utils/apiError';
import { claimsOf } from './member';

const MAX_BODY_KB = 64;
const MAX_BODY_BYTES = MAX_BODY_KB * 1024;

export function bodyTooLarge(): ApiError {
  return new ApiError('too_large', `A request can hold at most ${MAX_BODY_KB} KB.`);
}

/** The caller's IP address or, for IPv6, the block that one household is given. */
export function networkOf(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

export function readJsonBody(): RequestHandler {
  const parse = express.json({ limit: MAX_BODY_BYTES, type: () => true });
  return (request, response, next) => {
    // The parser would read all of a declared giant before refusing it.
    if (Number(request.headers['content-length']) > MAX_BODY_BYTES) next(bodyTooLarge());
    else parse(request, response, next);
  };
}

/** Stops a runaway client. Members are counted one by one, as a whole campus can share an address. */
export function limitFloods(perMinute: number): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: perMinute,
    legacyHeaders: false,
    standardHeaders: false,
    validate: false,
    keyGenerator: (request, response) => claimsOf(response)?.userId ?? networkOf(request),
    handler: (_request, _response, next) => next(rateLimited(MINUTE_MS)),
  });
}
