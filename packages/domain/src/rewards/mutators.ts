export const rewardMutators = {};
