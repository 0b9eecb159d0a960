/** Arbitrary, distinct numbers that all server processes agree on. */
export const ADVISORY_LOCK_KEYS = { migration: 7001, adminChange: 7002 };
