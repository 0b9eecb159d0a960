import type { SeedModule } from '../seed-module';

export const placesSeed: SeedModule = {};
