import type { Reply } from '@companion/core/model/errors';
import { SECOND_MS } from '@companion/core/model/time';
import axios from 'axios';

import { ApiFailure, type HttpMethod } from '../contracts/api';

const TIMEOUT_MS = 20 * SECOND_MS;

export interface ApiRequest {
  method: HttpMethod;
  path: string;
  body?: unknown;
  accessToken?: string;
}

/** Resolves to a reply's `data`, or rejects with an `ApiFailure`. */
export type Transport = <T>(request: ApiRequest) => Promise<T>;

export function createTransport(serverUrl: string, timeoutMs = TIMEOUT_MS): Transport {
  const http = axios.create({
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    timeout: timeoutMs,
    validateStatus: null,
  });

  return async <T>({ method, path, body, accessToken }: ApiRequest) => {
    const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
    // The axios error is dropped on purpose: it holds the member's words and token.
    const response = await http
      .request<Reply<T> | null>({ method, url: path, data: body, headers })
      .catch(() => null);
    const reply = response?.data;
    if (reply?.success === true) return reply.data;
    if (reply?.success === false && reply.error?.code) throw new ApiFailure(reply.error);

    // Anything else came from a proxy or a Wi-Fi sign-in page, so even its 401 is not ours.
    throw new ApiFailure(
      response && response.status >= 500
        ? { code: 'unavailable', message: 'We can’t connect just now. Please try again soon.' }
        : {
            code: 'offline',
            message: 'You seem to be offline. Check your connection and try again.',
          },
    );
  };
}
