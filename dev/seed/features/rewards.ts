import type { SeedModule } from '../seed-module';

export const rewardsSeed: SeedModule = {};
