export function DeviceWarnings(): null {
  return null;
}
