import {
  createChildCodeEndpoint,
  requestCodeEndpoint,
  signInChildEndpoint,
  signInEndpoint,
} from '@daily-routine/domain/accounts/endpoints';
import type { EndpointResponse } from '@daily-routine/domain/api/endpoint';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { loadAccount } from '../accounts/load-account';
import { listMembers } from '../accounts/memberships';
import type { ServerContext } from '../context';
import { ConflictError } from '../http/errors';
import { registerEndpoint } from '../http/register-endpoint';
import { enqueueJob } from '../jobs/job';
import { setRefreshCookie } from './refresh-cookie';
import { sendSignInCodeJob } from './send-code-job';
import { exchangeCodeForSession, type SignInAttempt } from './sign-in';
import { issueCode } from './sign-in-codes';
import { enforceSignInLimit, resetSignInLimits } from './sign-in-limits';

/** Per route, IP address and minute. It lets a whole school sign in at once. */
const IP_LIMITS = { rateLimit: { max: 300 } };

/** Somebody is waiting, so a code precedes other email and is retried for only about four minutes. */
const CODE_JOB_OPTIONS = { priority: -1, maxAttempts: 6 };

export function registerSignInRoutes(server: FastifyInstance, context: ServerContext): void {
  registerEndpoint(
    server,
    requestCodeEndpoint,
    async ({ body: { email }, request: { ip } }) => {
      await enforceSignInLimit(context, 'codeRequestsPerIp', { email, ip });
      await enforceSignInLimit(context, 'codeRequests', { email, ip });
      await enqueueJob(context.database, sendSignInCodeJob, { email }, CODE_JOB_OPTIONS);
      return {};
    },
    IP_LIMITS,
  );

  registerEndpoint(
    server,
    signInEndpoint,
    ({ body, reply }) => handleSignIn(context, { ...body, codeKind: 'emailed' }, reply),
    IP_LIMITS,
  );

  registerEndpoint(
    server,
    signInChildEndpoint,
    ({ body, reply }) => handleSignIn(context, { ...body, codeKind: 'displayed' }, reply),
    IP_LIMITS,
  );

  registerEndpoint(
    server,
    createChildCodeEndpoint,
    async ({ session }) => {
      const members = await listMembers(context.database, session.householdId);
      const child = members.find((member) => member.role === 'child' && member.active);
      if (child === undefined) {
        throw new ConflictError(`No enabled child: householdId=${session.householdId}`, 'no_child');
      }
      return issueCode(context, { userId: child.id, recipientId: session.userId });
    },
    { rateLimit: { max: 10 } },
  );
}

async function handleSignIn(
  context: ServerContext,
  attempt: SignInAttempt,
  reply: FastifyReply,
): Promise<EndpointResponse<typeof signInEndpoint>> {
  const requester = { email: attempt.email, ip: reply.request.ip };
  await enforceSignInLimit(context, 'codeAttemptsPerIp', requester);
  const { refreshToken, ...claims } = await exchangeCodeForSession(context, attempt);
  await resetSignInLimits(context, requester);

  const accessToken = await context.accessTokens.sign(claims);
  const account = await loadAccount(context.database, claims);
  if (attempt.clientKind === 'phone') {
    return { accessToken, refreshToken, account };
  }
  setRefreshCookie(reply, context.config, refreshToken);
  return { accessToken, account };
}
