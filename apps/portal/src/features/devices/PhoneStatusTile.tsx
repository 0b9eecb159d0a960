export function PhoneStatusTile(): null {
  return null;
}
