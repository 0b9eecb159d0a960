export function AlertsNavBadge(): null {
  return null;
}
