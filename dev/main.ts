import { getDatabaseUrl } from './database';
import { loadEnvironment } from './environment';
import { formatSummary } from './runner/format-summary';
import { assertPortsAvailable, getDevPorts } from './runner/ports';
import { prepareDatabase } from './runner/prepare-database';
import { waitUntilReady } from './runner/readiness';
import { startServices, type Service } from './runner/services';
import { waitForStopSignal } from './runner/signals';
import { StartupError } from './runner/startup-error';

async function rejectOnExit({ name, exited }: Service): Promise<never> {
  await exited;
  throw new StartupError(`The ${name} stopped unexpectedly. Its error is above.`);
}

async function runServices(): Promise<void> {
  const ports = getDevPorts(loadEnvironment().DEV_PORT_OFFSET);
  await assertPortsAvailable(ports);
  await prepareDatabase(getDatabaseUrl());

  console.log('Starting Daily Routine. The first build of the phone preview takes about a minute.');
  const services = startServices(ports);
  try {
    void waitUntilReady(ports).then(() => console.log(formatSummary(ports)), console.error);
    await Promise.race([waitForStopSignal(), ...services.map(rejectOnExit)]);
  } finally {
    await Promise.all(services.map((service) => service.stop()));
  }
}

try {
  await runServices();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
}
