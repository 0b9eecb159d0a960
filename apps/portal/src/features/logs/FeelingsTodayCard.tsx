export function FeelingsTodayCard(): null {
  return null;
}
