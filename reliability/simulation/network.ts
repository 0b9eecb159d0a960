import { setImmediate } from 'node:timers/promises';
import type { FastifyInstance, LightMyRequestResponse } from 'fastify';
import type { DeviceName, NetworkFault } from './commands';
import type { Recorder } from './recorder';

interface DeviceRequest {
  deviceName: DeviceName;
  path: string;
  headers: Record<string, string>;
  body: string;
}

/** Delivers one request at a time, in the order of sending, so that a seed always replays alike. */
export interface SimulatedNetwork {
  sendRequest(request: DeviceRequest, fault: NetworkFault | undefined): Promise<Response>;
  /** Delivers the copies that `delay_request` and `delay_duplicate` have kept, newest first. */
  deliverDelayedRequests(): void;
  /**
   * Calls `startStep` and waits until no request is in flight. The responses that `delay_response`
   * held during the previous step arrive after the requests of this one.
   */
  runStep(startStep: () => void | Promise<void>): Promise<void>;
}

export function createSimulatedNetwork(
  server: FastifyInstance,
  recorder: Recorder,
): SimulatedNetwork {
  const delayedRequests: DeviceRequest[] = [];
  const responseReleases: (() => void)[] = [];
  let lastDelivery: Promise<unknown> = Promise.resolve();

  function deliverRequest(request: DeviceRequest): Promise<LightMyRequestResponse> {
    const { deviceName, path, headers, body } = request;
    const delivery = lastDelivery.then(async () => {
      const response = await server.inject({ method: 'POST', url: path, headers, body });
      recorder.serverEvents.push({
        type: 'request',
        occurredAt: server.context.clock.getNow(),
        deviceName,
        path,
        requestBody: body,
        statusCode: response.statusCode,
        responseBody: response.body,
      });
      return response;
    });
    lastDelivery = delivery;
    return delivery;
  }

  async function waitUntilIdle(): Promise<void> {
    let awaitedDelivery;
    while (awaitedDelivery !== lastDelivery) {
      awaitedDelivery = lastDelivery;
      await awaitedDelivery;
      // A client does no other I/O, so it has sent its next request by the next turn of the loop.
      await setImmediate();
    }
  }

  return {
    async sendRequest(request, fault) {
      if (fault === 'delay_request' || fault === 'delay_duplicate') {
        delayedRequests.push(request);
      }
      if (fault === 'drop_request' || fault === 'delay_request') {
        throw new Error(`Injected failure: fault=${fault}`);
      }
      if (fault === 'server_error') {
        return Response.json({ code: 'internal_error', message: fault }, { status: 500 });
      }
      if (fault === 'duplicate_request') {
        await deliverRequest(request);
      }
      const { body, statusCode } = await deliverRequest(request);
      if (fault === 'drop_response') {
        throw new Error(`Injected failure: fault=${fault}`);
      }
      if (fault === 'delay_response') {
        await new Promise<void>((resolve) => responseReleases.push(resolve));
      }
      return new Response(body, { status: statusCode });
    },

    deliverDelayedRequests() {
      for (const request of delayedRequests.splice(0).reverse()) {
        void deliverRequest(request);
      }
    },

    async runStep(startStep) {
      const dueReleases = responseReleases.splice(0);
      await startStep();
      await waitUntilIdle();
      dueReleases.forEach((releaseResponse) => releaseResponse());
      await waitUntilIdle();
    },
  };
}
