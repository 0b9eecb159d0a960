import { addMemberEndpoint } from '@daily-routine/domain/admin/endpoints';
import {
  adultInputSchema,
  userInputSchema,
  type MemberInput,
} from '@daily-routine/domain/admin/schemas';
import type { ReactElement } from 'react';
import { showSuccessToast } from '../../components/toasts';
import { useAdminAction } from './admin-requests';
import { PersonDialog } from './PersonDialog';

interface AddMemberDialogProps {
  householdId: string;
  role: MemberInput['role'];
  onClose: () => void;
}

export function AddMemberDialog({
  householdId,
  role,
  onClose,
}: AddMemberDialogProps): ReactElement {
  const params = { householdId };
  const { submitRequest } = useAdminAction(addMemberEndpoint, ({ displayName, isExistingUser }) => {
    showSuccessToast(
      isExistingUser
        ? `${displayName} already has an account, and has been added with it`
        : `${displayName} has been added`,
    );
  });

  if (role === 'parent') {
    return (
      <PersonDialog
        title="Add a parent"
        submitLabel="Send invitation"
        schema={adultInputSchema}
        nameDescription="What the child calls them, such as Mum or Grandad."
        emailDescription="Check it carefully: whoever has this address will see the child's feelings and alerts. A parent of two children uses the same address for both."
        onSave={(values) => submitRequest({ params, body: { role, ...values } })}
        onClose={onClose}
      />
    );
  }
  return (
    <PersonDialog
      title="Add the child"
      submitLabel="Add child"
      schema={userInputSchema}
      isEmailOptional
      nameDescription="The name that they like to be called."
      emailDescription="We send an invitation to it. Without an address, the child signs in with a code that a parent shows them."
      onSave={(values) => submitRequest({ params, body: { role, ...values } })}
      onClose={onClose}
    />
  );
}
