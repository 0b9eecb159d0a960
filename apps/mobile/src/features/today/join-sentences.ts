/** Joins the non-empty `parts` as sentences, so that speech pauses between them. */
export function joinSentences(parts: (string | null | undefined)[]): string {
  return parts.flatMap((part) => (part ? part.replace(/([^.!?])$/u, '$1.') : [])).join(' ');
}
