import type { SeedModule } from '../seed-module';

export const alertsSeed: SeedModule = {};
