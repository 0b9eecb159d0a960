import { updateUserEndpoint } from '@daily-routine/domain/admin/endpoints';
import {
  adultInputSchema,
  userInputSchema,
  type ManagedUser,
  type UserInput,
} from '@daily-routine/domain/admin/schemas';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { showSuccessToast } from '../../components/toasts';
import { useAdminAction } from './admin-requests';
import { PersonDialog } from './PersonDialog';

interface EditUserDialogProps {
  user: ManagedUser;
  onClose: () => void;
}

export function EditUserDialog({ user, onClose }: EditUserDialogProps): ReactElement {
  const { submitRequest } = useAdminAction(updateUserEndpoint, () =>
    showSuccessToast('Changes saved'),
  );
  const isChild = user.role === 'child';
  const endsSessions = user.email !== null && user.sessionCount > 0;

  return (
    <PersonDialog<UserInput>
      title={`Edit ${user.displayName}`}
      submitLabel="Save"
      schema={isChild ? userInputSchema : adultInputSchema}
      isEmailOptional={isChild}
      defaultValues={{ displayName: user.displayName, email: user.email ?? '' }}
      emailDescription={
        user.role === 'admin'
          ? 'We send an invitation to a new address.'
          : "We send an invitation to a new address, and tell the household's parents."
      }
      emailChangeWarning={
        endsSessions && (
          <Banner tone="warning" title={`This signs ${user.displayName} out on every device`}>
            {user.role !== 'admin' && 'Their alerts stop until they sign in again.'}
          </Banner>
        )
      }
      onSave={(body) => submitRequest({ params: { userId: user.id }, body })}
      onClose={onClose}
    />
  );
}
