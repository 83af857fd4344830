import { API_HEADER } from '@kelpie/rules/protocol';
import axios from 'axios';
import { ApiError, createUnreachableError } from './ApiError';

const REQUEST_TIMEOUT_MS = 20_000;

/**
 * The one HTTP client. Every failure is an ApiError, and
 * `onReachability(isReachable)` reports whether our own server answered.
 */
export function createClient({ serverUrl, httpAdapter, onReachability }) {
  const http = axios.create({
    baseURL: serverUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'text',
    validateStatus: null,
  });

  // A captive portal's page, a proxy's 502 and a truncated body all give null.
  async function readOwnResponse(transmit) {
    try {
      const { status, headers, body } = await transmit();
      return headers[API_HEADER]
        ? { status, data: body ? JSON.parse(body) : null }
        : null;
    } catch {
      return null;
    }
  }

  /** Runs `transmit`, which resolves to `{ status, headers, body }`, and returns the parsed body. */
  async function send(transmit) {
    const response = await readOwnResponse(transmit);
    onReachability(response !== null);

    if (response === null) {
      throw createUnreachableError();
    }
    if (response.status >= 300) {
      throw new ApiError({
        message: 'The server couldn’t do that. Try again',
        ...response.data,
        status: response.status,
      });
    }
    return response.data;
  }

  /** Sends an axios request config, with `idempotencyKey` as its header. */
  function request({ idempotencyKey, headers, ...config }) {
    return send(async () => {
      const response = await http.request({
        ...config,
        headers: { ...headers, 'Idempotency-Key': idempotencyKey },
      });
      return { ...response, body: response.data };
    });
  }

  return { serverUrl, send, request };
}
