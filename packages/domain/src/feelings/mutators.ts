export const feelingMutators = {};
