import * as v from 'valibot';
import { defineEndpoint, emptyResponseSchema, householdParamsSchema } from '../api/endpoint';
import { uuidSchema } from '../common/schemas';
import {
  deviceSchema,
  deviceStatusSchema,
  deviceSummarySchema,
  notificationPreferencesSchema,
} from './schemas';

export const reportDeviceStatusEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/device-status',
  summary: "Store this session's permissions and push token. No other session keeps that token.",
  access: 'signed_in',
  body: deviceStatusSchema,
  response: emptyResponseSchema,
});

export const getDeviceSummaryEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/households/:householdId/device-summary',
  summary: "Get the state of the child's phone, and whether any parent can receive a push.",
  access: 'member',
  params: householdParamsSchema,
  response: deviceSummarySchema,
});

export const listDevicesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/households/:householdId/devices',
  summary: "List the signed-in devices of the household's members, most recently connected first.",
  access: 'parent',
  params: householdParamsSchema,
  response: v.object({ devices: v.array(deviceSchema) }),
});

/** Answers 403 for another parent's device, which may also serve households that are not this one. */
export const signOutDeviceEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/households/:householdId/devices/:sessionId',
  summary: "End a session of the household's child, or one of the caller's own.",
  access: 'parent',
  params: v.object({ ...householdParamsSchema.entries, sessionId: uuidSchema }),
  response: emptyResponseSchema,
});

export const getNotificationPreferencesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/households/:householdId/notification-preferences',
  summary: 'Get the optional pushes that the calling parent receives for this household.',
  access: 'parent',
  params: householdParamsSchema,
  response: notificationPreferencesSchema,
});

export const updateNotificationPreferencesEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/households/:householdId/notification-preferences',
  summary: 'Set the optional pushes that the calling parent receives for this household.',
  access: 'parent',
  params: householdParamsSchema,
  body: notificationPreferencesSchema,
  response: notificationPreferencesSchema,
});
