import { promisify } from 'node:util';
import { gzip, gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';
import { Interceptor, type Action, type InterceptorInterface } from 'routing-controllers';

import type { Reply } from '@companion/core/model/errors';

/** A shorter reply fits in one packet as it is. */
const COMPRESS_FROM_BYTES = 1024;
/** Below this, handing the work to another thread costs more than doing it. */
const OFF_THREAD_FROM_BYTES = 32 * 1024;
const GZIP = { level: 4 };
const gzipOffThread = promisify(gzip);

/**
 * Turns what a route returns into the bytes of its reply. They are compressed whole and sent in
 * one write, which is far cheaper than a compressing stream.
 */
@Interceptor()
export class Envelope implements InterceptorInterface {
  intercept(action: Action, data: unknown = {}): Buffer | Promise<Buffer> {
    const request: Request = action.request;
    const response: Response = action.response;
    const reply: Reply<unknown> = { success: true, data };
    const body = Buffer.from(JSON.stringify(reply));
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    if (body.length < COMPRESS_FROM_BYTES || !request.acceptsEncodings('gzip')) return body;
    response.vary('Accept-Encoding').setHeader('Content-Encoding', 'gzip');
    return body.length < OFF_THREAD_FROM_BYTES ? gzipSync(body, GZIP) : gzipOffThread(body, GZIP);
  }
}
