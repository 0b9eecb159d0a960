export function CustomTagsSection(): null {
  return null;
}
