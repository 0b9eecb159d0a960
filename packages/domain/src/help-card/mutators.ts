export const helpCardMutators = {};
