import { memberNameSchema, renameMemberEndpoint } from '@daily-routine/domain/household/endpoints';
import type { Member } from '@daily-routine/domain/household/schemas';
import { rejectMutation } from '@daily-routine/domain/sync/mutator';
import { getErrorMessage } from '../api/error-message';
import { useClient } from '../client-context';
import { useMutationForm, type MutationForm } from '../forms/use-mutation-form';
import { useChildName, useHouseholdClient } from '../household/hooks';

type NameFields = Pick<Member, 'displayName'>;

interface NameForm extends MutationForm<NameFields> {
  title: string;
  hint: string;
}

/** Renames `member`. Requires the network and a parent's own session. */
export function useNameForm(member: Member, onSaved: (message: string) => void): NameForm {
  const { api } = useClient();
  const { householdId, syncNow } = useHouseholdClient();
  const childName = useChildName();

  const mutationForm = useMutationForm<NameFields, NameFields>({
    schema: memberNameSchema,
    defaultValues: { displayName: member.displayName },
    async saveValues(body) {
      try {
        await api.callEndpoint(renameMemberEndpoint, {
          params: { householdId, userId: member.id },
          body,
        });
      } catch (error) {
        return rejectMutation('request_failed', getErrorMessage(error));
      }
      await syncNow();
      return { status: 'applied' };
    },
    onSaved: () => onSaved('Name saved'),
  });

  return member.role === 'child'
    ? { ...mutationForm, title: "Your child's name", hint: 'The name that they like to be called.' }
    : {
        ...mutationForm,
        title: 'Your name',
        hint: `What ${childName} calls you, such as Mum or Grandad.`,
      };
}
