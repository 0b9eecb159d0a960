/** Returns the prefix of every storage key that belongs to one user in one household. */
export function getHouseholdKeyPrefix(userId: string, householdId: string): string {
  return `users/${userId}/households/${householdId}/`;
}

export function getSnapshotKey(keyPrefix: string): string {
  return `${keyPrefix}snapshot`;
}
