import type { Role } from '@daily-routine/domain/accounts/schemas';
import type { UserInput } from '@daily-routine/domain/admin/schemas';
import { listHouseholdIds, type User } from '../accounts/memberships';
import { publishAccountChange } from '../accounts/publish-account-change';
import { endUserSessions } from '../auth/session-lifecycle';
import { revokeCodes } from '../auth/sign-in-codes';
import { ConflictError, InvalidInputError } from '../http/errors';
import type { AdminChange } from './admin-change';
import { recordUserAuditEntry } from './audit-log';
import { createAddressChangedEmail, createOwnAddressChangedEmail } from './emails';
import { findUserByEmail, listAdmins, listUserHouseholds, loadUser } from './queries';
import { notifyOtherParents, notifyUser, sendInvitation } from './send-emails';

export async function insertUser(
  change: AdminChange,
  input: UserInput & { role: Role },
): Promise<User> {
  await requireUnusedEmail(change, input.email);
  return change.transaction
    .insertInto('users')
    .values({ ...input, createdAt: change.now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function inviteAdmin(change: AdminChange, input: UserInput): Promise<{ id: string }> {
  const admin = await insertUser(change, { ...input, role: 'admin' });
  await sendInvitation(change, admin);
  await recordUserAuditEntry(change, 'admin_added', admin.id);
  return { id: admin.id };
}

export async function updateUser(
  change: AdminChange,
  userId: string,
  { displayName, email }: UserInput,
): Promise<void> {
  const user = await loadUser(change.transaction, userId);
  await publishUserChange(change, userId);
  if (email !== user.email) {
    await changeEmail(change, { ...user, displayName }, email);
  }
  if (displayName !== user.displayName) {
    await change.transaction
      .updateTable('users')
      .set({ displayName })
      .where('id', '=', userId)
      .execute();
    await recordUserAuditEntry(change, 'user_renamed', userId);
  }
}

async function changeEmail(change: AdminChange, user: User, email: string | null): Promise<void> {
  const { transaction } = change;
  if (email === null && user.role !== 'child') {
    throw new InvalidInputError('email', 'Enter an email address.');
  }
  await requireUnusedEmail(change, email);
  const userUpdate = transaction.updateTable('users').where('id', '=', user.id);
  if (user.email !== null) {
    // Whoever signed in with the previous address may be the wrong person.
    await revokeAccess(change, user.id);
    await userUpdate.set({ firstSignedInAt: null }).execute();
    await notifyUser(change, user, createOwnAddressChangedEmail());
  }
  await userUpdate.set({ email, invitedAt: null }).execute();

  const updatedUser = { ...user, email };
  await sendInvitation(change, updatedUser);
  for (const { id, name } of await listUserHouseholds(transaction, user.id)) {
    await notifyOtherParents(change, id, user.id, createAddressChangedEmail(updatedUser, name));
  }
  await recordUserAuditEntry(change, 'email_changed', user.id);
}

export async function setUserActive(
  change: AdminChange,
  userId: string,
  active: boolean,
): Promise<void> {
  const user = await loadUser(change.transaction, userId);
  if (active === user.active) {
    return;
  }
  if (!active && user.role === 'admin') {
    await requireAnotherAdmin(change, userId);
  }
  await publishUserChange(change, userId);
  await revokeAccess(change, userId);
  await change.transaction.updateTable('users').set({ active }).where('id', '=', userId).execute();
  await recordUserAuditEntry(change, active ? 'user_enabled' : 'user_disabled', userId);
}

export async function resendInvitation(change: AdminChange, userId: string): Promise<void> {
  const user = await loadUser(change.transaction, userId);
  if (!user.active || user.email === null) {
    throw new ConflictError(
      `The user is disabled or has no address: userId=${userId}`,
      'cannot_invite',
    );
  }
  await sendInvitation(change, user);
  await recordUserAuditEntry(change, 'invitation_resent', userId);
}

export async function revokeSessions(change: AdminChange, userId: string): Promise<void> {
  const user = await loadUser(change.transaction, userId);
  await revokeAccess(change, user.id);
  await recordUserAuditEntry(change, 'sessions_revoked', user.id);
}

/** Ends the user's codes, sessions, sockets and pushes. */
export async function revokeAccess({ transaction }: AdminChange, userId: string): Promise<void> {
  // Deleting the codes first waits for a sign-in in progress, whose session is then deleted too.
  await revokeCodes(transaction, userId);
  await endUserSessions(transaction, userId);
}

async function publishUserChange({ transaction }: AdminChange, userId: string): Promise<void> {
  for (const householdId of await listHouseholdIds(transaction, userId)) {
    await publishAccountChange(transaction, householdId);
  }
}

async function requireUnusedEmail(
  { transaction }: AdminChange,
  email: string | null,
): Promise<void> {
  if ((await findUserByEmail(transaction, email)) !== undefined) {
    throw new InvalidInputError('email', 'Another account already uses this address.');
  }
}

async function requireAnotherAdmin({ transaction }: AdminChange, userId: string): Promise<void> {
  const admins = await listAdmins(transaction);
  if (!admins.some(({ id, status }) => id !== userId && status !== 'disabled')) {
    throw new ConflictError('The last administrator cannot be disabled.', 'last_admin');
  }
}
