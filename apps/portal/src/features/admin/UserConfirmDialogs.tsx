import type { Role } from '@daily-routine/domain/accounts/schemas';
import {
  removeParentEndpoint,
  revokeSessionsEndpoint,
  setUserActiveEndpoint,
} from '@daily-routine/domain/admin/endpoints';
import type { ManagedHousehold, ManagedUser } from '@daily-routine/domain/admin/schemas';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { ConfirmActionDialog } from './ConfirmActionDialog';

interface UserDialogProps {
  user: ManagedUser;
  onClose: () => void;
}

const signOutEffects: Record<Role, string> = {
  child: 'Their phone stops giving reminders and sending alerts',
  parent: 'They stop getting alerts on their devices',
  admin: 'They cannot manage households',
};

const lastParentWarning = (
  <Banner tone="warning" title="No other parent can sign in">
    Nobody will be told if the child asks for help.
  </Banner>
);

export function RevokeSessionsDialog({ user, onClose }: UserDialogProps): ReactElement {
  return (
    <ConfirmActionDialog
      endpoint={revokeSessionsEndpoint}
      request={{ params: { userId: user.id } }}
      title={`Sign ${user.displayName} out everywhere?`}
      description={`Use this when a device is lost. ${signOutEffects[user.role]} until they sign in again.`}
      confirmLabel="Sign out"
      successMessage={`${user.displayName} has been signed out`}
      onClose={onClose}
    />
  );
}

export function DisableUserDialog({
  user,
  isLastParent,
  onClose,
}: UserDialogProps & { isLastParent: boolean }): ReactElement {
  const scope = user.householdCount > 1 ? 'all of their households' : 'Daily Routine';
  return (
    <ConfirmActionDialog
      endpoint={setUserActiveEndpoint}
      request={{ params: { userId: user.id }, body: { active: false } }}
      title={`Disable ${user.displayName}'s account?`}
      description={`They are signed out of ${scope} at once. ${signOutEffects[user.role]}. You can enable the account again.`}
      warning={isLastParent && lastParentWarning}
      confirmLabel="Disable account"
      successMessage={`${user.displayName}'s account is disabled`}
      isDestructive
      onClose={onClose}
    />
  );
}

export function EnableUserDialog({ user, onClose }: UserDialogProps): ReactElement {
  return (
    <ConfirmActionDialog
      endpoint={setUserActiveEndpoint}
      request={{ params: { userId: user.id }, body: { active: true } }}
      title={`Enable ${user.displayName}'s account?`}
      description="They can sign in again, and see everything that they could before."
      confirmLabel="Enable account"
      successMessage={`${user.displayName} can sign in again`}
      onClose={onClose}
    />
  );
}

export function RemoveParentDialog({
  user,
  household,
  isLastParent,
  onClose,
}: UserDialogProps & { household: ManagedHousehold; isLastParent: boolean }): ReactElement {
  return (
    <ConfirmActionDialog
      endpoint={removeParentEndpoint}
      request={{ params: { householdId: household.id, userId: user.id } }}
      title={`Remove ${user.displayName}?`}
      description={`They are signed out on every device at once, and can no longer see ${household.name} or get its alerts.`}
      warning={isLastParent && lastParentWarning}
      confirmLabel="Remove parent"
      successMessage={`${user.displayName} has been removed`}
      isDestructive
      onClose={onClose}
    />
  );
}
