import { setTimeout as sleep } from 'node:timers/promises';
import type { ServiceMode } from '@daily-routine/dev/fakes/services/service-mode';
import { SECOND_MS } from '@daily-routine/domain/common/dates';
import { describeFault } from './describe-fault';
import { setServiceModes } from './services';
import type { System } from './system';

async function interruptServices({ deployment }: System, mode: ServiceMode, durationMs: number) {
  setServiceModes(deployment.services, mode);
  await sleep(durationMs);
  setServiceModes(deployment.services, 'working');
}

// This outlasts the timeout of every adapter.
describeFault('SMTP, push and TomTom hang for 35 s', (system) =>
  interruptServices(system, 'hanging', 35 * SECOND_MS),
);

// After this long, the queue's own backoff would wait more than two minutes.
describeFault('SMTP, push and TomTom fail for 100 s', (system) =>
  interruptServices(system, 'failing', 100 * SECOND_MS),
);
