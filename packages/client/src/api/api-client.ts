import type {
  Endpoint,
  EndpointRequest,
  EndpointResponse,
} from '@daily-routine/domain/api/endpoint';
import type { SendRequest } from './http';

type QueryValue = string | number | boolean | undefined;

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, QueryValue | QueryValue[]>;
  body?: unknown;
}

export interface ApiClient {
  callEndpoint<E extends Endpoint>(
    endpoint: E,
    request: EndpointRequest<E>,
  ): Promise<EndpointResponse<E>>;
  /** For the routes whose request or response is not JSON, such as photos and exports. */
  sendRequest: SendRequest;
}

export function createApiClient(sendRequest: SendRequest): ApiClient {
  return {
    sendRequest,
    callEndpoint(endpoint, request) {
      const { params = {}, query = {}, body } = request as RequestParts;
      const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
        encodeURIComponent(String(params[name])),
      );
      return sendRequest({
        method: endpoint.method,
        path: path + formatQueryString(query),
        headers: body === undefined ? {} : { 'content-type': 'application/json' },
        body: body === undefined ? undefined : JSON.stringify(body),
        readBody: (response) => response.json(),
      });
    },
  };
}

/** Returns `?name=value...`, or an empty string. An array repeats its name; undefined is omitted. */
export function formatQueryString(query: NonNullable<RequestParts['query']>): string {
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values]
      .flat()
      .filter((value) => value !== undefined)
      .map((value) => `${name}=${encodeURIComponent(value)}`),
  );
  return pairs.length === 0 ? '' : `?${pairs.join('&')}`;
}
