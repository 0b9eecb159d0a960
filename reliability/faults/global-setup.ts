import { runProductionBuild } from '@daily-routine/dev/production-server';

export async function setup(): Promise<void> {
  await runProductionBuild();
}
