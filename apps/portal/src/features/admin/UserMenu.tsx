import { resendInvitationEndpoint } from '@daily-routine/domain/admin/endpoints';
import type { ManagedHousehold, ManagedUser } from '@daily-routine/domain/admin/schemas';
import { useState, type ReactElement } from 'react';
import { ActionMenu } from '../../components/ActionMenu';
import type { MenuAction } from '../../components/menu-actions';
import { showErrorToast, showSuccessToast } from '../../components/toasts';
import { useAdminAction } from './admin-requests';
import { EditUserDialog } from './EditUserDialog';
import {
  DisableUserDialog,
  EnableUserDialog,
  RemoveParentDialog,
  RevokeSessionsDialog,
} from './UserConfirmDialogs';

type DialogName = 'edit' | 'revoke' | 'disable' | 'enable' | 'remove';

export interface UserMenuProps {
  user: ManagedUser;
  /** The list that `user` is in: the administrators, or the household's members of one role. */
  peers: ManagedUser[];
  household?: ManagedHousehold;
}

export function UserMenu({ user, peers, household }: UserMenuProps): ReactElement {
  const [openDialog, setOpenDialog] = useState<DialogName | null>(null);
  const resendInvitation = useResendInvitation(user);
  const isEnabled = user.status !== 'disabled';
  const isLastEnabled =
    isEnabled && peers.every(({ id, status }) => id === user.id || status === 'disabled');
  const isLastAdmin = isLastEnabled && user.role === 'admin';

  const actions: (MenuAction | false)[] = [
    { label: 'Edit name or email', icon: 'pencil-simple', onClick: () => setOpenDialog('edit') },
    isEnabled &&
      user.email !== null && {
        label: 'Resend invitation',
        icon: 'paper-plane-tilt',
        onClick: () => void resendInvitation(),
      },
    user.sessionCount > 0 && {
      label: 'Sign out everywhere',
      icon: 'sign-out',
      onClick: () => setOpenDialog('revoke'),
    },
    !isEnabled && {
      label: 'Enable account',
      icon: 'check-circle',
      onClick: () => setOpenDialog('enable'),
    },
    isEnabled && {
      label: isLastAdmin ? "Can't disable the only administrator" : 'Disable account',
      icon: 'prohibit',
      isDestructive: !isLastAdmin,
      isDisabled: isLastAdmin,
      onClick: () => setOpenDialog('disable'),
    },
    user.role === 'parent' && {
      label: 'Remove from household',
      icon: 'user-minus',
      isDestructive: true,
      onClick: () => setOpenDialog('remove'),
    },
  ];
  const dialogProps = { user, onClose: () => setOpenDialog(null) };
  const isLastParent = isLastEnabled && user.role === 'parent';

  return (
    <>
      <ActionMenu
        label={`Options for ${user.displayName}`}
        actions={actions.filter((action) => action !== false)}
      />
      {openDialog === 'edit' && <EditUserDialog {...dialogProps} />}
      {openDialog === 'revoke' && <RevokeSessionsDialog {...dialogProps} />}
      {openDialog === 'enable' && <EnableUserDialog {...dialogProps} />}
      {openDialog === 'disable' && (
        <DisableUserDialog {...dialogProps} isLastParent={isLastParent} />
      )}
      {openDialog === 'remove' && household && (
        <RemoveParentDialog {...dialogProps} household={household} isLastParent={isLastParent} />
      )}
    </>
  );
}

function useResendInvitation({ id, email }: ManagedUser): () => Promise<void> {
  const { submitRequest } = useAdminAction(resendInvitationEndpoint, () =>
    showSuccessToast(`Invitation sent to ${email}`),
  );
  return async () => {
    const outcome = await submitRequest({ params: { userId: id } });
    if (outcome.status === 'rejected') {
      showErrorToast(outcome.message);
    }
  };
}
