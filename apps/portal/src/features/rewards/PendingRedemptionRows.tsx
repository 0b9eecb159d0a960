export function PendingRedemptionRows(): null {
  return null;
}
