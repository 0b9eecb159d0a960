import type { Deployment } from './deployment';
import { createFamily, type Family } from './families';
import { createLoad, type Load } from './load';

export const SERVER_COUNT = 2;
const FAMILY_COUNT = 6;

export interface System {
  deployment: Deployment;
  families: Family[];
  load: Load;
}

export async function startSystem(deployment: Deployment): Promise<System> {
  await deployment.startServers(SERVER_COUNT);
  const families = await Promise.all(
    Array.from({ length: FAMILY_COUNT }, (_, index) => createFamily(deployment, index)),
  );
  return { deployment, families, load: createLoad(families) };
}

export async function stopClients({ families, load }: System): Promise<void> {
  await load.stop();
  families.flatMap((family) => Object.values(family)).forEach(({ client }) => client.dispose());
}
