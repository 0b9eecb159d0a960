import type {
  Endpoint,
  EndpointRequest,
  EndpointResponse,
} from '@daily-routine/domain/api/endpoint';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';

/** Unchecked by the compiler, so that a test can send invalid input. */
interface RawRequest extends Pick<InjectOptions, 'headers' | 'cookies' | 'remoteAddress'> {
  params?: object;
  query?: object;
  body?: object;
}

export interface ApiCaller {
  getAuthHeaders(): Promise<Record<string, string>>;
  /** Returns the response body, and throws unless the status is 200. */
  call<E extends Endpoint>(endpoint: E, request: EndpointRequest<E>): Promise<EndpointResponse<E>>;
  /** Returns the whole response, whatever its status. */
  send(
    endpoint: Pick<Endpoint, 'method' | 'path'>,
    request?: RawRequest,
  ): Promise<LightMyRequestResponse>;
}

function convertToStrings(values: object = {}): Record<string, string> {
  const definedEntries = Object.entries(values).filter(([, value]) => value !== undefined);
  return Object.fromEntries(definedEntries.map(([name, value]) => [name, String(value)]));
}

/** Without `getAccessToken`, the caller is anonymous. */
export function createApiCaller(
  server: FastifyInstance,
  getAccessToken?: () => Promise<string>,
): ApiCaller {
  async function getAuthHeaders(): Promise<Record<string, string>> {
    return getAccessToken ? { authorization: `Bearer ${await getAccessToken()}` } : {};
  }

  const send: ApiCaller['send'] = async ({ method, path }, { params, query, ...options } = {}) => {
    const pathValues = convertToStrings(params);
    return server.inject({
      ...options,
      method,
      url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(pathValues[name] ?? '')),
      query: convertToStrings(query),
      headers: { ...(await getAuthHeaders()), ...options.headers },
    });
  };

  const call: ApiCaller['call'] = async (endpoint, request) => {
    const response = await send(endpoint, request as RawRequest);
    if (response.statusCode !== 200) {
      throw new Error(`${endpoint.path} answered ${response.statusCode}: ${response.body}`);
    }
    return response.json();
  };

  return { getAuthHeaders, send, call };
}
