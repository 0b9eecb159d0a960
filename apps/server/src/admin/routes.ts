import * as endpoints from '@daily-routine/domain/admin/endpoints';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/register-endpoint';
import { runAdminChange } from './admin-change';
import { listAuditEntries } from './audit-log';
import { createHousehold, deleteHousehold, renameHousehold } from './household-changes';
import { addMember, removeParent } from './member-changes';
import { listAdmins, listHouseholds, loadManagedHousehold } from './queries';
import {
  inviteAdmin,
  resendInvitation,
  revokeSessions,
  setUserActive,
  updateUser,
} from './user-changes';

export function registerAdminRoutes(server: FastifyInstance, context: ServerContext): void {
  registerQueryRoutes(server, context);
  registerHouseholdRoutes(server, context);
  registerUserRoutes(server, context);
}

function registerQueryRoutes(server: FastifyInstance, { database }: ServerContext): void {
  registerEndpoint(server, endpoints.listHouseholdsEndpoint, ({ query }) =>
    listHouseholds(database, query),
  );
  registerEndpoint(server, endpoints.getHouseholdEndpoint, ({ params }) =>
    loadManagedHousehold(database, params.householdId),
  );
  registerEndpoint(server, endpoints.listAdminsEndpoint, async () => ({
    admins: await listAdmins(database),
  }));
  registerEndpoint(server, endpoints.listAuditEntriesEndpoint, ({ query }) =>
    listAuditEntries(database, query),
  );
}

function registerHouseholdRoutes(server: FastifyInstance, context: ServerContext): void {
  registerEndpoint(server, endpoints.createHouseholdEndpoint, ({ session, body }) =>
    runAdminChange(context, session.userId, (change) => createHousehold(change, body)),
  );

  registerEndpoint(server, endpoints.renameHouseholdEndpoint, async ({ session, params, body }) => {
    await runAdminChange(context, session.userId, (change) =>
      renameHousehold(change, params.householdId, body.name),
    );
    return {};
  });

  registerEndpoint(server, endpoints.deleteHouseholdEndpoint, async ({ session, params, body }) => {
    await runAdminChange(context, session.userId, (change) =>
      deleteHousehold(change, params.householdId, body.confirmation),
    );
    return {};
  });

  registerEndpoint(server, endpoints.addMemberEndpoint, ({ session, params, body }) =>
    runAdminChange(context, session.userId, (change) =>
      addMember(change, params.householdId, body),
    ),
  );

  registerEndpoint(server, endpoints.removeParentEndpoint, async ({ session, params }) => {
    await runAdminChange(context, session.userId, (change) =>
      removeParent(change, params.householdId, params.userId),
    );
    return {};
  });
}

function registerUserRoutes(server: FastifyInstance, context: ServerContext): void {
  registerEndpoint(server, endpoints.inviteAdminEndpoint, ({ session, body }) =>
    runAdminChange(context, session.userId, (change) => inviteAdmin(change, body)),
  );

  registerEndpoint(server, endpoints.updateUserEndpoint, async ({ session, params, body }) => {
    await runAdminChange(context, session.userId, (change) =>
      updateUser(change, params.userId, body),
    );
    return {};
  });

  registerEndpoint(server, endpoints.setUserActiveEndpoint, async ({ session, params, body }) => {
    await runAdminChange(context, session.userId, (change) =>
      setUserActive(change, params.userId, body.active),
    );
    return {};
  });

  registerEndpoint(server, endpoints.resendInvitationEndpoint, async ({ session, params }) => {
    await runAdminChange(context, session.userId, (change) =>
      resendInvitation(change, params.userId),
    );
    return {};
  });

  registerEndpoint(server, endpoints.revokeSessionsEndpoint, async ({ session, params }) => {
    await runAdminChange(context, session.userId, (change) =>
      revokeSessions(change, params.userId),
    );
    return {};
  });
}
