import type { SeedModule } from '../seed-module';

export const feelingsSeed: SeedModule = {};
