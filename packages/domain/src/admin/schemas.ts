import * as v from 'valibot';
import { displayNameSchema, roleSchema } from '../accounts/schemas';
import {
  countryCodeSchema,
  createTextSchema,
  emailSchema,
  timestampSchema,
  timeZoneSchema,
  uuidSchema,
} from '../common/schemas';

export const ADMIN_PAGE_SIZE = 25;

export const householdNameInputSchema = v.object({ name: createTextSchema('a name', 60) });

export const householdInputSchema = v.object({
  ...householdNameInputSchema.entries,
  timeZone: timeZoneSchema,
  countryCode: countryCodeSchema,
});

/** Blank text and null both mean that there is no address. */
const optionalEmailSchema = v.pipe(
  v.nullable(v.string('Enter an email address.')),
  v.transform((text) => text?.trim() || null),
  v.nullable(emailSchema),
);

export const adultInputSchema = v.object({ displayName: displayNameSchema, email: emailSchema });

/** Only a child may have no address. */
export const userInputSchema = v.object({
  displayName: displayNameSchema,
  email: optionalEmailSchema,
});
export type UserInput = v.InferOutput<typeof userInputSchema>;

export const memberInputSchema = v.variant('role', [
  v.object({ role: v.literal('parent'), ...adultInputSchema.entries }),
  v.object({ role: v.literal('child'), ...userInputSchema.entries }),
]);
export type MemberInput = v.InferOutput<typeof memberInputSchema>;

/** Ignores the differences that a reader cannot see or that a keyboard introduces. */
function normalizeTypedName(name: string): string {
  return name.normalize('NFKC').replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim().toLowerCase();
}

export function createDeletionInputSchema(
  householdName: string,
): v.GenericSchema<{ confirmation: string }> {
  return v.object({
    confirmation: v.pipe(
      v.string(),
      v.check(
        (text) => normalizeTypedName(text) === normalizeTypedName(householdName),
        'Type the household’s name as it is shown.',
      ),
    ),
  });
}

/** All that an administrator can see of a person. */
export const managedUserSchema = v.object({
  id: uuidSchema,
  role: roleSchema,
  displayName: v.string(),
  email: v.nullable(v.string()),
  /** `invited` means that they have never signed in. */
  status: v.picklist(['invited', 'active', 'disabled']),
  /** When the latest invitation was queued. */
  invitedAt: v.nullable(timestampSchema),
  sessionCount: v.number(),
  householdCount: v.number(),
});
export type ManagedUser = v.InferOutput<typeof managedUserSchema>;

export const managedHouseholdSchema = v.object({
  id: uuidSchema,
  name: v.string(),
  timeZone: v.string(),
  countryCode: v.string(),
  createdAt: timestampSchema,
  members: v.array(managedUserSchema),
});
export type ManagedHousehold = v.InferOutput<typeof managedHouseholdSchema>;

const auditActionSchema = v.picklist([
  'household_created',
  'household_renamed',
  'household_deleted',
  'member_added',
  'parent_removed',
  'admin_added',
  'invitation_resent',
  'user_renamed',
  'email_changed',
  'user_disabled',
  'user_enabled',
  'sessions_revoked',
]);
export type AuditAction = v.InferOutput<typeof auditActionSchema>;

export const auditEntrySchema = v.object({
  id: v.number(),
  createdAt: timestampSchema,
  action: auditActionSchema,
  /** Null for an action on the command line. */
  actorName: v.nullable(v.string()),
  actorEmail: v.nullable(v.string()),
  /** Null if the action concerns no person, or that person has been deleted. */
  targetName: v.nullable(v.string()),
  /** Null if the action concerns no household, or that household has been deleted. */
  householdId: v.nullable(uuidSchema),
  householdName: v.nullable(v.string()),
});
export type AuditEntry = v.InferOutput<typeof auditEntrySchema>;
