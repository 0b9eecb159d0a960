export function UrgentAlertBanner(): null {
  return null;
}
