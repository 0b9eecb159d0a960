export const contactMutators = {};
