import { randomUUID } from 'node:crypto';
import { START_TIME } from '@daily-routine/domain/testing/household-fixture';
import { issueCode } from '../../auth/sign-in-codes';
import { buildImage } from '../../photos/testing/build-image';
import type { ApiCaller } from '../api-caller';
import { ROW_ID } from './mutation-table';
import { helpRequest, type AccessScenario, type Caller, type CallerName } from './scenario';

type RequestParts = Pick<
  NonNullable<Parameters<ApiCaller['send']>[1]>,
  'query' | 'body' | 'headers'
>;

export interface RouteRow extends RequestParts {
  /** The HTTP status that each caller gets, or the outcome of their socket. */
  expected: Record<CallerName, number | string>;
  buildBody?(scenario: AccessScenario, caller: Caller): object | Promise<object>;
}

const unauthenticated = { anonymous: 401, disabledParent: 401 };
const signedIn = { ...unauthenticated, otherParent: 200, child: 200, parent: 200, admin: 200 };
const members = { ...unauthenticated, otherParent: 403, child: 200, parent: 200, admin: 403 };
const childOnly = { ...unauthenticated, otherParent: 403, child: 200, parent: 403, admin: 403 };
const parentOnly = { ...unauthenticated, otherParent: 403, child: 403, parent: 200, admin: 403 };
const adminOnly = { ...unauthenticated, otherParent: 403, child: 403, parent: 403, admin: 200 };
const everyone = { ...signedIn, anonymous: 200, disabledParent: 200 };

const HOUSEHOLD = '/api/households/:householdId';
const dateRange = { startDate: '2027-01-04', endDate: '2027-01-11' };
const coordinates = { lat: 51.5, lng: -0.12 };
const newAdult = { displayName: 'Jo', email: 'jo@example.org' };

async function buildSignInBody(
  { server, household }: AccessScenario,
  role: 'parent' | 'child',
): Promise<object> {
  const { id: recipientId, email } = household.parent;
  const { code } = await issueCode(server.context, { userId: household[role].id, recipientId });
  return { email, code, clientKind: 'phone', deviceName: 'Test phone' };
}

/** Keyed by method and path. The row of a GET route also covers its HEAD route. */
export const routeTable: Record<string, RouteRow> = {
  'GET /*': { expected: everyone },
  'GET /api/health/live': { expected: everyone },
  'GET /api/health/ready': { expected: everyone },
  'WEBSOCKET /api/socket': {
    expected: {
      anonymous: 'closed with 4401',
      disabledParent: 'closed with 4401',
      otherParent: 'receives nothing',
      child: "receives the household's changes",
      parent: "receives the household's changes",
      admin: 'receives nothing',
    },
  },

  'POST /api/auth/request-code': {
    expected: everyone,
    buildBody: () => ({ email: `${randomUUID()}@example.org` }),
  },
  'POST /api/auth/sign-in': {
    expected: everyone,
    buildBody: (scenario) => buildSignInBody(scenario, 'parent'),
  },
  'POST /api/auth/sign-in-child': {
    expected: everyone,
    buildBody: (scenario) => buildSignInBody(scenario, 'child'),
  },
  'POST /api/auth/refresh': {
    expected: signedIn,
    buildBody: (_, { refreshToken }) => ({ refreshToken }),
  },
  'POST /api/auth/sign-out': {
    expected: everyone,
    buildBody: (_, { refreshToken }) => ({ refreshToken }),
  },
  [`POST ${HOUSEHOLD}/child-code`]: { expected: parentOnly },

  [`POST ${HOUSEHOLD}/sync`]: { expected: members, body: { version: null, mutations: [] } },
  [`GET ${HOUSEHOLD}/ledger-entries`]: { expected: members },
  [`GET ${HOUSEHOLD}/log-entries`]: { expected: members },
  [`GET ${HOUSEHOLD}/insights`]: { expected: members, query: dateRange },
  [`GET ${HOUSEHOLD}/log-notes`]: { expected: parentOnly, query: dateRange },
  [`GET ${HOUSEHOLD}/exports/feelings.csv`]: { expected: parentOnly },
  [`GET ${HOUSEHOLD}/exports/tasks.csv`]: { expected: parentOnly },
  [`GET ${HOUSEHOLD}/export`]: { expected: parentOnly },
  [`PATCH ${HOUSEHOLD}/members/:userId`]: { expected: parentOnly, body: { displayName: 'Mum' } },

  [`GET ${HOUSEHOLD}/photos`]: { expected: members },
  [`GET ${HOUSEHOLD}/photos/:photoId`]: { expected: members },
  [`PUT ${HOUSEHOLD}/photos/:photoId`]: {
    expected: parentOnly,
    headers: { 'content-type': 'image/jpeg' },
    buildBody: () => buildImage().jpeg().toBuffer(),
  },
  [`DELETE ${HOUSEHOLD}/photos/:photoId`]: { expected: parentOnly },

  [`POST ${HOUSEHOLD}/alerts`]: { expected: childOnly, body: helpRequest },
  [`POST ${HOUSEHOLD}/geofence-transitions`]: {
    expected: childOnly,
    body: {
      id: randomUUID(),
      kind: 'geofence_exit',
      placeId: ROW_ID,
      createdAt: START_TIME,
      isUncertain: false,
      position: null,
    },
  },
  [`GET ${HOUSEHOLD}/alerts`]: { expected: members },
  [`GET ${HOUSEHOLD}/alerts/:alertId`]: { expected: members },
  [`POST ${HOUSEHOLD}/alert-acknowledgements`]: {
    expected: parentOnly,
    body: { alertIds: [ROW_ID] },
  },
  [`POST ${HOUSEHOLD}/alerts/:alertId/replies`]: {
    expected: parentOnly,
    body: { replyId: randomUUID(), choice: { kind: 'stay' } },
  },

  'PUT /api/device-status': {
    expected: signedIn,
    body: { notificationStatus: 'granted', locationStatus: 'always' },
  },
  [`GET ${HOUSEHOLD}/device-summary`]: { expected: members },
  [`GET ${HOUSEHOLD}/devices`]: { expected: parentOnly },
  [`DELETE ${HOUSEHOLD}/devices/:sessionId`]: { expected: parentOnly },
  [`GET ${HOUSEHOLD}/notification-preferences`]: { expected: parentOnly },
  [`PUT ${HOUSEHOLD}/notification-preferences`]: {
    expected: parentOnly,
    body: { receivesRedemptions: false, receivesAwaitingTasks: false },
  },

  [`GET ${HOUSEHOLD}/maps/tiles`]: { expected: members },
  [`POST ${HOUSEHOLD}/maps/search`]: { expected: members, body: { text: 'School' } },
  [`POST ${HOUSEHOLD}/maps/address`]: { expected: members, body: coordinates },
  [`POST ${HOUSEHOLD}/maps/route`]: {
    expected: members,
    body: { origin: { lat: 51.502, lng: -0.12 }, destination: coordinates },
  },

  'GET /api/admin/households': { expected: adminOnly },
  'POST /api/admin/households': {
    expected: adminOnly,
    body: { name: 'Lee family', timeZone: 'Europe/London', countryCode: 'GB' },
  },
  'GET /api/admin/households/:householdId': { expected: adminOnly },
  'PATCH /api/admin/households/:householdId': { expected: adminOnly, body: { name: 'Lee family' } },
  'POST /api/admin/households/:householdId/deletion': {
    expected: adminOnly,
    body: { confirmation: 'Taylor family' },
  },
  'POST /api/admin/households/:householdId/members': {
    expected: adminOnly,
    body: { role: 'parent', ...newAdult },
  },
  'DELETE /api/admin/households/:householdId/parents/:userId': { expected: adminOnly },
  'PUT /api/admin/users/:userId': { expected: adminOnly, body: newAdult },
  'PUT /api/admin/users/:userId/active': { expected: adminOnly, body: { active: false } },
  'POST /api/admin/users/:userId/invitation': { expected: adminOnly },
  'DELETE /api/admin/users/:userId/sessions': { expected: adminOnly },
  'GET /api/admin/administrators': { expected: adminOnly },
  'POST /api/admin/administrators': { expected: adminOnly, body: newAdult },
  'GET /api/admin/audit-log': { expected: adminOnly },
};
