import { randomUUID } from 'node:crypto';
import { offsetCoordinates } from '@daily-routine/client/maps/geometry';
import {
  acknowledgeAlertsEndpoint,
  replyToAlertEndpoint,
  sendHelpRequestEndpoint,
} from '@daily-routine/domain/alerts/endpoints';
import type { HelpRequest, ReplyChoice } from '@daily-routine/domain/alerts/schemas';
import { convertToUtc } from '@daily-routine/domain/common/dates';
import { reportTransitionEndpoint } from '@daily-routine/domain/geofencing/endpoints';
import type { Transition } from '@daily-routine/domain/geofencing/schemas';
import type { Coordinates } from '@daily-routine/domain/maps/schemas';
import { landmarks } from '../../fakes/services/tomtom/landmarks';
import type { Member } from '../actors';
import { DEMO_TIME_ZONE, type DemoHousehold } from '../demo-households';
import type { SeedDay, SeedEvent, SeedModule } from '../seed-module';

/** `timePrefix` lacks its last digit, which varies by day. */
const schoolRun = [
  { timePrefix: '08:1', placeName: 'Home', kind: 'geofence_exit', offsetM: 160 },
  { timePrefix: '08:3', placeName: 'School', kind: 'geofence_enter', offsetM: -90 },
  { timePrefix: '15:3', placeName: 'School', kind: 'geofence_exit', offsetM: -190 },
  { timePrefix: '15:5', placeName: 'Home', kind: 'geofence_enter', offsetM: 70 },
] as const;

async function planSchoolRun(demo: DemoHousehold, day: SeedDay): Promise<SeedEvent[]> {
  const params = { householdId: demo.id };
  const { places } = await demo.getState();
  return schoolRun.flatMap(({ timePrefix, placeName, kind, offsetM }, index) => {
    const place = places.find(({ name }) => name === placeName);
    if (place === undefined) {
      return [];
    }
    const time = timePrefix + Math.floor(day.getRandom(timePrefix) * 10);
    const createdAt = convertToUtc(day.date, time, DEMO_TIME_ZONE);
    const position = {
      ...offsetCoordinates(place, offsetM, offsetM),
      accuracyM: 35,
      recordedAt: createdAt,
    };
    const body: Transition = {
      id: randomUUID(),
      kind,
      placeId: place.id,
      createdAt,
      isUncertain: false,
      position,
    };
    const isUnseen = day.daysAgo === 0 && index === schoolRun.length - 1;
    const parent = index % 2 === 0 ? demo.dad : demo.parent;
    return {
      time,
      async run() {
        await demo.child.call(reportTransitionEndpoint, { params, body });
        if (!isUnseen) {
          await parent.call(acknowledgeAlertsEndpoint, { params, body: { alertIds: [body.id] } });
        }
      },
    };
  });
}

function buildRequestFields(
  day: SeedDay,
  time: string,
  coordinates: Coordinates,
): Omit<HelpRequest, 'kind'> {
  const createdAt = convertToUtc(day.date, time, DEMO_TIME_ZONE);
  const position = { ...coordinates, accuracyM: 15, recordedAt: createdAt };
  return {
    id: randomUUID(),
    isPractice: false,
    createdAt,
    requestedAt: createdAt,
    position,
    safeAt: null,
  };
}

function planRequest(demo: DemoHousehold, time: string, body: HelpRequest): SeedEvent {
  const params = { householdId: demo.id };
  return { time, run: () => demo.child.call(sendHelpRequestEndpoint, { params, body }) };
}

function planReply(
  demo: DemoHousehold,
  time: string,
  { parent, alertId, choice }: { parent: Member; alertId: string; choice: ReplyChoice },
): SeedEvent {
  const request = {
    params: { householdId: demo.id, alertId },
    body: { replyId: randomUUID(), choice },
  };
  return { time, run: () => parent.call(replyToAlertEndpoint, request) };
}

function planGetMeHome(demo: DemoHousehold, day: SeedDay, isPractice: boolean): SeedEvent[] {
  const fields = buildRequestFields(day, '16:42', landmarks.millLane.coordinates);
  const request: HelpRequest = { ...fields, kind: 'lost', isPractice };
  return [
    planRequest(demo, '16:42', request),
    planReply(demo, '16:43', {
      parent: demo.parent,
      alertId: request.id,
      choice: { kind: 'walk_home' },
    }),
    planRequest(demo, '16:55', {
      ...request,
      safeAt: convertToUtc(day.date, '16:55', DEMO_TIME_ZONE),
    }),
  ];
}

function planMessage(demo: DemoHousehold, day: SeedDay): SeedEvent[] {
  const fields = buildRequestFields(day, '17:20', landmarks.supermarket.coordinates);
  return [
    planRequest(demo, '17:20', { ...fields, kind: 'message', message: 'too_much' }),
    planReply(demo, '17:21', { parent: demo.dad, alertId: fields.id, choice: { kind: 'stay' } }),
  ];
}

export const alertsSeed: SeedModule = {
  async setUp({ parent }) {
    await parent.mutate('updateHouseholdSettings', { childPhone: '+442079460123' });
  },
  planDay: async (demo, day) => [
    ...(day.weekday <= 5 ? await planSchoolRun(demo, day) : []),
    ...(day.daysAgo === 12 ? planGetMeHome(demo, day, true) : []),
    ...(day.daysAgo === 5 ? planMessage(demo, day) : []),
    ...(day.daysAgo === 2 ? planGetMeHome(demo, day, false) : []),
  ],
};
