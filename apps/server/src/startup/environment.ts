import { existsSync } from 'node:fs';
import { isIP } from 'node:net';
import * as v from 'valibot';

const MIN_SECRET_LENGTH = 32;

function createUrlSchema(protocols: string[]): v.GenericSchema<string> {
  const prefixes = protocols.map((protocol) => `${protocol}://`);
  return v.pipe(
    v.string(),
    v.check(
      (text) => URL.canParse(text) && prefixes.some((prefix) => text.startsWith(prefix)),
      `must be a URL that starts with ${prefixes.join(' or ')}`,
    ),
  );
}

function createNumberSchema(max: number): v.GenericSchema<string, number> {
  const message = `must be an integer from 1 to ${max}`;
  return v.pipe(
    v.string(),
    v.transform(Number),
    v.check((value) => Number.isInteger(value) && value >= 1 && value <= max, message),
  );
}

const publicUrlSchema = v.pipe(
  createUrlSchema(['https', 'http']),
  v.transform((text) => new URL(text)),
  v.check((url) => url.pathname === '/', 'must have no path'),
  v.transform((url) => url.origin),
);

const trustedProxiesSchema = v.pipe(
  v.string(),
  v.transform((text) => text.split(',').map((entry) => entry.trim())),
  v.everyItem(
    (entry) => isIP(entry.replace(/\/\d{1,3}$/, '')) !== 0,
    'must be IP addresses or CIDR ranges, separated by commas',
  ),
);

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug'] as const;

export const serverEnvironmentSchema = v.object({
  DATABASE_URL: createUrlSchema(['postgres', 'postgresql']),
  AUTH_SECRET: v.pipe(
    v.string(),
    v.minLength(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
  ),
  PUBLIC_URL: publicUrlSchema,
  SMTP_URL: createUrlSchema(['smtps', 'smtp']),
  EMAIL_FROM: v.pipe(v.string(), v.includes('@', 'must contain an email address')),
  TOMTOM_API_KEY: v.string(),
  TOMTOM_TILE_KEY: v.string(),
  TOMTOM_BASE_URL: v.optional(createUrlSchema(['https', 'http'])),
  EXPO_ACCESS_TOKEN: v.optional(v.string()),
  MIXPANEL_TOKEN: v.optional(v.string()),
  MIXPANEL_HOST: v.optional(v.string()),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(createNumberSchema(65_535), '3000'),
  TRUSTED_PROXIES: v.optional(trustedProxiesSchema),
  MAX_REQUESTS_PER_MINUTE: v.optional(createNumberSchema(100_000_000)),
  LOG_LEVEL: v.optional(v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`), 'info'),
});

/** Returns the process's variables, completed by a `.env` file in the working directory. */
export function loadVariables(): NodeJS.ProcessEnv {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
  return process.env;
}

/**
 * Treats an empty variable as unset.
 * @throws Error that names every missing or invalid variable, and quotes no value.
 */
export function parseEnvironment<Schema extends v.GenericSchema>(
  schema: Schema,
  variables: Record<string, string | undefined>,
): v.InferOutput<Schema> {
  const setVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = v.safeParse(schema, setVariables, { abortPipeEarly: true });
  if (result.success) {
    return result.output;
  }
  const problems = result.issues.map(
    (issue) => `${v.getDotPath(issue)} ${issue.input === undefined ? 'is missing' : issue.message}`,
  );
  throw new Error(`${problems.join('; ')}. See docs/deployment.md.`);
}
