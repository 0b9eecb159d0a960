export function HelpCardSection(): null {
  return null;
}
