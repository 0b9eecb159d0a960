import { tintNames, type TintName } from './tokens';

export function getInitial(name: string): string {
  const [firstCharacter = ''] = name.trim();
  return firstCharacter.toUpperCase();
}

/** Derives the tint from `name`, so that a person has the same colour on every device. */
export function getAvatarTint(name: string): TintName {
  const hash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return tintNames[hash % tintNames.length] ?? 'blue';
}
