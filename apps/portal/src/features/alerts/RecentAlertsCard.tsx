export function RecentAlertsCard(): null {
  return null;
}
