import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

export interface StubRequest {
  url: URL;
  headers: IncomingHttpHeaders;
  body: unknown;
}

/** A string body is sent as it is, and any other as JSON. `hang` never answers. */
type StubResponse = { status?: number; body: unknown } | 'hang' | 'disconnect';
type StubHandler = (request: StubRequest) => StubResponse;

interface StubServer {
  url: string;
  /** The requests since the last `setHandler`. */
  requests: StubRequest[];
  setHandler(handler: StubHandler): void;
  close(): void;
}

async function readJsonBody(request: IncomingMessage): Promise<unknown> {
  const bytes = await buffer(request);
  const text = (
    request.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes
  ).toString();
  return text === '' ? undefined : JSON.parse(text);
}

/** Starts a loopback HTTP server that records requests and answers as the test directs. */
export async function startStubServer(): Promise<StubServer> {
  const requests: StubRequest[] = [];
  let handler: StubHandler = () => ({ status: 404, body: '' });

  async function handleRequest(incoming: IncomingMessage, outgoing: ServerResponse): Promise<void> {
    const request = {
      url: new URL(incoming.url ?? '', url),
      headers: incoming.headers,
      body: await readJsonBody(incoming),
    };
    requests.push(request);
    const response = handler(request);
    if (response === 'disconnect') {
      outgoing.destroy();
    } else if (response !== 'hang') {
      const { status = 200, body } = response;
      outgoing.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
    }
  }

  const server = createServer((incoming, outgoing) => void handleRequest(incoming, outgoing));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url,
    requests,
    setHandler(nextHandler) {
      handler = nextHandler;
      requests.length = 0;
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
