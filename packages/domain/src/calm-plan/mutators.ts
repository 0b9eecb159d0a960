export const calmPlanMutators = {};
