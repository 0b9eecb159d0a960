import type { Member } from './schemas';

/** A parent's name also appears in their other households, so no other parent may change it. */
export function canRenameMember(member: Pick<Member, 'id' | 'role'>, parentId: string): boolean {
  return member.role === 'child' || member.id === parentId;
}
