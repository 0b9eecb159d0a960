export const alertMutators = {};
