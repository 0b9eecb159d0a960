import * as v from 'valibot';
import { createTextSchema, uuidSchema } from '../common/schemas';

export const roleSchema = v.picklist(['child', 'parent', 'admin']);
export type Role = v.InferOutput<typeof roleSchema>;

export const clientKindSchema = v.picklist(['phone', 'portal']);
export type ClientKind = v.InferOutput<typeof clientKindSchema>;

export const displayNameSchema = createTextSchema('a name', 40);

export const SIGN_IN_CODE_LENGTH = 6;

/** Accepts a code as people paste it: with spaces, hyphens or full-width digits. */
export const signInCodeSchema = v.pipe(
  v.string('Enter the 6 numbers of the code.'),
  v.transform((text) => text.normalize('NFKC').replace(/[\s\u200B-\u2015-]/g, '')),
  v.digits('Enter the 6 numbers of the code.'),
  v.length(SIGN_IN_CODE_LENGTH, 'Enter the 6 numbers of the code.'),
);

/** The signed-in user and the households that they belong to. */
export const accountSchema = v.object({
  userId: uuidSchema,
  sessionId: uuidSchema,
  role: roleSchema,
  displayName: v.string(),
  /** Null for a child who was registered without an address. */
  email: v.nullable(v.string()),
  households: v.array(
    v.object({ id: uuidSchema, name: v.string(), childName: v.nullable(v.string()) }),
  ),
});
export type Account = v.InferOutput<typeof accountSchema>;
