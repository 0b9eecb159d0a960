export const placeMutators = {};
