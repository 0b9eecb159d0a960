import { sortByKey } from '@daily-routine/domain/common/arrays';
import { canRenameMember } from '@daily-routine/domain/household/member-rules';
import type { Member } from '@daily-routine/domain/household/schemas';
import { useHouseholdClient, useHouseholdState } from '../household/hooks';

interface FamilyItem {
  member: Member;
  description: string;
  /** Always false in a child's session, because renaming needs a parent's own. */
  canRename: boolean;
}

function describeMember({ id, role }: Member, userId: string): string {
  if (role === 'child') {
    return 'Child';
  }
  return id === userId ? 'Parent (you)' : 'Parent';
}

/** Lists the household's members, the child first. */
export function useFamily(): FamilyItem[] {
  const { userId, role } = useHouseholdClient();
  return sortByKey(useHouseholdState().members, (member) => member.role).map((member) => ({
    member,
    description: describeMember(member, userId),
    canRename: role === 'parent' && canRenameMember(member, userId),
  }));
}
