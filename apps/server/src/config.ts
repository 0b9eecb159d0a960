import type { LogLevel } from 'fastify';

export interface ServerConfig {
  databaseUrl: string;
  /** Signs access tokens and keys the hashes of sign-in codes. */
  secret: string;
  /** The portal's origin, without a trailing slash. Emails link to it. */
  publicUrl: string;
  logLevel: LogLevel;
  /** The addresses or CIDR ranges of the proxies whose `X-Forwarded-*` headers are trusted. */
  trustedProxies?: string[];
  /** Per session, or per IP address on a public route. The default is 600. */
  maxRequestsPerMinute?: number;
  /** The directory of the built portal. Without it, only the API is served. */
  portalDirectory?: string;
}
