import { listActiveParents, type User } from '../accounts/memberships';
import type { EmailContent } from '../email/render-email';
import { enqueueEmail } from '../email/send-email-job';
import type { AdminChange } from './admin-change';
import { createInvitationEmail } from './emails';

/** Does nothing for a user who is disabled or has no address. */
export async function sendInvitation(
  { transaction, now, publicUrl }: AdminChange,
  user: User,
  householdName?: string,
): Promise<void> {
  if (user.active && user.email !== null) {
    await enqueueEmail(
      transaction,
      user.email,
      createInvitationEmail(user, publicUrl, householdName),
    );
    await transaction
      .updateTable('users')
      .set({ invitedAt: now })
      .where('id', '=', user.id)
      .execute();
  }
}

/** Skips an address that has never signed in, because it may have been mistyped. */
export async function notifyUser(
  { transaction }: AdminChange,
  user: User,
  content: EmailContent,
): Promise<void> {
  if (user.active && user.email !== null && user.firstSignedInAt !== null) {
    await enqueueEmail(transaction, user.email, content);
  }
}

export async function notifyOtherParents(
  { transaction }: AdminChange,
  householdId: string,
  excludedUserId: string,
  content: EmailContent,
): Promise<void> {
  for (const { id, email } of await listActiveParents(transaction, householdId)) {
    if (id !== excludedUserId) {
      await enqueueEmail(transaction, email, content);
    }
  }
}
