export function FeelingsWeekCard(): null {
  return null;
}
