import type * as v from 'valibot';
import type { CredentialKind } from '../credentials/schemas';
import type { Change } from '../household/changes';
import type { HouseholdState } from '../household/state';
import type { Rejection } from './schemas';

/**
 * What authorizes a mutation: the child's session alone, that session with a card or PIN signature,
 * or a parent's own session (`account`).
 */
export type Authority = 'child' | CredentialKind | 'account';

/** `parent` accepts the PIN and a parent's session; `validator` also accepts the card. */
export type RequiredRole = 'child' | 'member' | 'validator' | 'parent';

export interface MutationContext {
  /** When the user acted, capped at `now`. */
  createdAt: string;
  /** The household's zone on the user's device at `createdAt`, which "same day" rules use. */
  createdInTimeZone: string;
  /** When the mutation runs, which for offline work can be days after `createdAt`. */
  now: string;
  /** The date of `now` in the household's time zone. */
  today: string;
  userId: string;
  authority: Authority;
}

export type MutatorResult = { status: 'applied'; changes: Change[] } | Rejection;

export interface Mutator<Schema extends v.GenericSchema = v.GenericSchema> {
  /** Names the action when its rejection is explained to the user, such as "Editing a task". */
  label: string;
  requiredRole: RequiredRole;
  /** If true, the mutation is never queued: it takes effect only once the server accepts it. */
  requiresNetwork?: boolean;
  /** Once released, this schema may only gain optional fields, because phones hold queued inputs. */
  input: Schema;
  /**
   * What `apply` reads that a snapshot may no longer hold. The server loads the history back to
   * `date`, and the rows `taskId` and `logEntryId` whatever their age.
   */
  getHistoryScope?(input: v.InferOutput<Schema>): {
    date?: string;
    taskId?: string;
    logEntryId?: string;
  };
  /** A pure function. Applying it to a state that already contains its effect changes nothing. */
  apply(
    state: HouseholdState,
    input: v.InferOutput<Schema>,
    context: MutationContext,
  ): MutatorResult;
}

export function defineMutator<Schema extends v.GenericSchema>(
  mutator: Mutator<Schema>,
): Mutator<Schema> {
  return mutator;
}

export function acceptMutation(...changes: Change[]): MutatorResult {
  return { status: 'applied', changes };
}

/** `message` is shown to the user, beside the form's `field` if one is given. */
export function rejectMutation(code: string, message: string, field?: string): Rejection {
  return { status: 'rejected', code, message, field };
}
