export function LatestFeelingTile(): null {
  return null;
}
