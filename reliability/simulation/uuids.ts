const UUID_PREFIX = '00000000-0000-4000-8000-';

export function formatUuid(uuidNumber: number): string {
  return UUID_PREFIX + String(uuidNumber).padStart(12, '0');
}

/** Replaces each result of `formatUuid` in `text` with `#<uuidNumber>`. */
export function abbreviateUuids(text: string): string {
  return text.replace(new RegExp(`${UUID_PREFIX}0*(\\d+)`, 'g'), '#$1');
}
