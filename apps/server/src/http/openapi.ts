import { errorResponseSchema } from '@daily-routine/domain/api/endpoint';
import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { toJsonSchema, type JsonSchema } from '@valibot/to-json-schema';
import type * as v from 'valibot';

/** Converts each valibot schema in `schemas`. Checks that JSON Schema cannot express are left out. */
function convertSchemas(schemas: object): Record<string, JsonSchema> {
  const entries = Object.entries(schemas).filter(([, schema]) => schema !== undefined);
  return Object.fromEntries(
    entries.map(([name, schema]) => [
      name,
      toJsonSchema(schema as v.GenericSchema, { errorMode: 'ignore' }),
    ]),
  );
}

/** Makes `server.swagger()` describe the routes. The document is not served. */
export const openApiOptions: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Daily Routine API', version: '1' },
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
    },
  },
  transform({ schema = {}, url, route }) {
    const { summary, params, querystring, body, response } = schema;
    const access = route.config?.access;
    return {
      url,
      schema: {
        summary,
        hide: access === undefined,
        description: `Access: ${access}.`,
        security: access === 'public' ? [] : [{ accessToken: [] }],
        ...convertSchemas({ params, querystring, body }),
        response: convertSchemas({ ...(response as object), default: errorResponseSchema }),
      },
    };
  },
};
