import type {
  Endpoint,
  EndpointResponse,
  ParsedEndpointRequest,
} from '@daily-routine/domain/api/endpoint';
import type { ClientMessage, ServerMessage } from '@daily-routine/domain/realtime/messages';
import * as v from 'valibot';
import { ApiError } from '../api/errors';
import type { Network, SocketListeners } from '../dependencies';

/** `drop_responses` lets a request take effect and then loses its answer. */
type FailureMode = 'none' | 'drop_requests' | 'drop_responses';

export interface MemoryNetwork {
  network: Network;
  /** Sets or replaces the handler of `endpoint`. Throw an `ApiError` to answer with an error status. */
  handleEndpoint<E extends Endpoint>(
    endpoint: E,
    handler: (
      request: Omit<ParsedEndpointRequest<E>, 'params'>,
    ) => EndpointResponse<E> | Promise<EndpointResponse<E>>,
  ): void;
  broadcastMessage(message: ServerMessage): void;
  /** Affects requests only; sockets stay open. */
  setFailureMode(mode: FailureMode): void;
}

type RequestHandler = (url: URL, init: RequestInit) => unknown;

/** A `Network` that routes requests to handlers in the same process. */
export function createMemoryNetwork(): MemoryNetwork {
  const handlers = new Map<Endpoint, RequestHandler>();
  const sockets = new Set<SocketListeners>();
  let failureMode: FailureMode = 'none';

  async function routeRequest(url: URL, init: RequestInit): Promise<Response> {
    try {
      for (const [{ method, path }, handler] of handlers) {
        if (
          method === init.method &&
          new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`).test(url.pathname)
        ) {
          return new Response(JSON.stringify(await handler(url, init)));
        }
      }
      throw new ApiError(404, { code: 'not_found', message: `No handler: path=${url.pathname}` });
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      const { status, code, message, field } = error;
      return new Response(JSON.stringify({ code, message, field }), { status });
    }
  }

  const network: Network = {
    subscribeToStatus: () => () => undefined,
    async fetch(url, init) {
      if (failureMode === 'drop_requests') {
        throw new Error('fetch failed: request dropped');
      }
      const response = await routeRequest(new URL(url), init);
      if (failureMode === 'drop_responses') {
        throw new Error('fetch failed: response dropped');
      }
      return response;
    },
    openSocket(_url, listeners) {
      sockets.add(listeners);
      void Promise.resolve().then(listeners.onOpen);
      return {
        close: () => sockets.delete(listeners),
        send(text) {
          const { type } = JSON.parse(text) as ClientMessage;
          deliverMessage(listeners, { type: type === 'ping' ? 'pong' : 'ready' });
        },
      };
    },
  };

  return {
    network,
    handleEndpoint(endpoint, handler) {
      handlers.set(endpoint, (url, init) => {
        const request: unknown = {
          query: endpoint.query && v.parse(endpoint.query, Object.fromEntries(url.searchParams)),
          body: endpoint.body && v.parse(endpoint.body, JSON.parse(init.body as string)),
        };
        return handler(request as Parameters<typeof handler>[0]);
      });
    },
    broadcastMessage: (message) =>
      sockets.forEach((listeners) => deliverMessage(listeners, message)),
    setFailureMode(mode) {
      failureMode = mode;
    },
  };
}

function deliverMessage(listeners: SocketListeners, message: ServerMessage): void {
  void Promise.resolve(JSON.stringify(message)).then(listeners.onMessage);
}
