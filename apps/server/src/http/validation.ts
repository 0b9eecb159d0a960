import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { InvalidInputError } from './errors';

/** Makes routes take valibot schemas. A response schema strips the fields that it does not declare. */
export function registerSchemaCompilers(server: FastifyInstance): void {
  server.setValidatorCompiler<v.GenericSchema>(({ schema, httpPart = 'body' }) => (input) => {
    const result = v.safeParse(schema, input, { abortEarly: true });
    if (result.success) {
      return { value: result.output };
    }
    const [issue] = result.issues;
    return { error: new InvalidInputError(v.getDotPath(issue) ?? httpPart, issue.message) };
  });

  server.setSerializerCompiler<v.GenericSchema>(({ schema }) => (response) => {
    return JSON.stringify(v.parse(schema, response));
  });
}
