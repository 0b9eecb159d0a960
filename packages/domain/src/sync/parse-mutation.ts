import * as v from 'valibot';
import { rejectMutation, type Mutator } from './mutator';
import { isMutationName, mutators, type MutationName } from './mutators';
import {
  MAX_MUTATION_LENGTH,
  mutationSchema,
  type Envelope,
  type Mutation,
  type Rejection,
} from './schemas';

/** A mutation whose `input` is the output of its mutator's schema. */
export interface ParsedMutation extends Mutation {
  name: MutationName;
}

export type ParseResult = { status: 'parsed'; mutation: ParsedMutation } | Rejection;

const bodySchema = v.pipe(v.string(), v.parseJson(), mutationSchema);

export function parseMutation(envelope: Envelope): ParseResult {
  if (envelope.body.length > MAX_MUTATION_LENGTH) {
    return rejectMutation('invalid_input', 'This is too long to save.', 'body');
  }
  const body = v.safeParse(bodySchema, envelope.body);
  if (!body.success || body.output.id !== envelope.id) {
    return rejectMutation('invalid_input', 'The change could not be read.', 'body');
  }
  const { name } = body.output;
  if (!isMutationName(name)) {
    return rejectMutation('invalid_input', 'This kind of change is not available yet.', 'name');
  }
  const input = v.safeParse(mutators[name].input, body.output.input, { abortEarly: true });
  if (!input.success) {
    const [issue] = input.issues;
    return rejectMutation('invalid_input', issue.message, v.getDotPath(issue) ?? 'input');
  }
  return { status: 'parsed', mutation: { ...body.output, name, input: input.output } };
}

export function getMutator(mutation: Pick<ParsedMutation, 'name'>): Mutator {
  return mutators[mutation.name];
}
