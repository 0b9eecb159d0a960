import { errorResponseSchema } from '@daily-routine/domain/api/endpoint';
import * as v from 'valibot';
import type { Network } from '../dependencies';
import { ApiError, NetworkError } from './errors';

const DEFAULT_TIMEOUT_MS = 15_000;

interface HttpRequest<Result> {
  method: string;
  /** Starts with `/api/`, and includes any query string. */
  path: string;
  headers?: Record<string, string>;
  body?: BodyInit;
  /** Covers the response body too. */
  timeoutMs?: number;
  readBody(response: Response): Promise<Result>;
}

/** Rejects with an `ApiError` or a `NetworkError`. */
export type SendRequest = <Result>(request: HttpRequest<Result>) => Promise<Result>;

export function createRequestSender(network: Network, apiUrl: string): SendRequest {
  return async ({ method, path, headers, body, readBody, timeoutMs = DEFAULT_TIMEOUT_MS }) => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await network.fetch(apiUrl + path, {
        method,
        headers,
        body,
        signal: controller.signal,
      });
      if (response.ok) {
        return await readBody(response);
      }
      throw new ApiError(response.status, v.parse(errorResponseSchema, await response.json()));
    } catch (error) {
      throw error instanceof ApiError
        ? error
        : new NetworkError(`Request failed: ${method} ${path}`, { cause: error });
    } finally {
      clearTimeout(timer);
    }
  };
}
