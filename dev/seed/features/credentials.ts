import { DEMO_PIN, demoTagIds } from '../demo-accounts';
import type { SeedModule } from '../seed-module';

export const credentialsSeed: SeedModule = {
  async setUp(demo) {
    await demo.setPin(DEMO_PIN);
    await demo.registerCard(demoTagIds.parentCard);
    await demo.siblingHousehold.setPin(DEMO_PIN);
  },
};
