import * as v from 'valibot';
import { createTextSchema, timestampSchema, uuidSchema } from '../common/schemas';
import { coordinatesSchema } from '../maps/schemas';

const MAX_REPLY_LENGTH = 200;
export const POSITION_RETENTION_DAYS = 90;

const helpMessageSchema = v.picklist([
  'come_get_me',
  'too_much',
  'cannot_talk',
  'difficult_feeling',
  'ok',
]);
export type HelpMessage = v.InferOutput<typeof helpMessageSchema>;

export const transitionKindSchema = v.picklist(['geofence_enter', 'geofence_exit']);

/** A time from the phone's clock. An invalid one counts as future, which the server caps at its own. */
export const deviceTimestampSchema = v.fallback(timestampSchema, '2999-01-01T00:00:00.000Z');

const positionSchema = v.object({
  ...coordinatesSchema.entries,
  /** iOS reports a negative accuracy when it has none. */
  accuracyM: v.fallback(v.nullable(v.pipe(v.number(), v.finite(), v.minValue(0))), null),
  recordedAt: deviceTimestampSchema,
});
export type AlertPosition = v.InferOutput<typeof positionSchema>;

/** An invalid position is dropped, so that it cannot cause the alert to be refused. */
export const reportedPositionSchema = v.fallback(
  v.nullable(
    v.pipe(
      positionSchema,
      v.check(({ lat, lng }) => lat !== 0 || lng !== 0),
    ),
  ),
  null,
);

const helpRequestEntries = {
  id: uuidSchema,
  isPractice: v.boolean(),
  createdAt: deviceTimestampSchema,
  /** The most recent tap. */
  requestedAt: deviceTimestampSchema,
  position: reportedPositionSchema,
  /** When the child tapped "I'm safe now". */
  safeAt: v.nullable(deviceTimestampSchema),
};

/** The child's whole side of one alert. Every update repeats it, so updates cannot be reordered. */
export const helpRequestSchema = v.variant('kind', [
  v.object({ ...helpRequestEntries, kind: v.literal('lost') }),
  v.object({ ...helpRequestEntries, kind: v.literal('message'), message: helpMessageSchema }),
]);
export type HelpRequest = v.InferOutput<typeof helpRequestSchema>;

export const replyTextSchema = createTextSchema('a reply', MAX_REPLY_LENGTH);

export const replyChoiceSchema = v.variant('kind', [
  v.object({ kind: v.picklist(['stay', 'walk_home', 'thanks']) }),
  v.object({ kind: v.literal('go_to_place'), placeId: uuidSchema }),
  v.object({ kind: v.literal('custom'), text: replyTextSchema }),
]);
export type ReplyChoice = v.InferOutput<typeof replyChoiceSchema>;

const replySchema = v.object({
  id: uuidSchema,
  kind: v.picklist(['stay', 'walk_home', 'thanks', 'go_to_place', 'custom']),
  text: v.string(),
  placeId: v.nullable(uuidSchema),
  parentName: v.string(),
  createdAt: timestampSchema,
});
export type Reply = v.InferOutput<typeof replySchema>;

/** Names are copied, so that an alert stays readable after its place or parent is removed. */
export const alertSchema = v.object({
  id: uuidSchema,
  kind: v.picklist([...transitionKindSchema.options, 'lost', 'message']),
  isPractice: v.boolean(),
  message: v.nullable(helpMessageSchema),
  placeId: v.nullable(uuidSchema),
  placeName: v.nullable(v.string()),
  /** True if the fix was too inaccurate to confirm a geofence transition. */
  isUncertain: v.boolean(),
  lat: v.nullable(coordinatesSchema.entries.lat),
  lng: v.nullable(coordinatesSchema.entries.lng),
  accuracyM: v.nullable(v.number()),
  positionRecordedAt: v.nullable(timestampSchema),
  address: v.nullable(v.string()),
  createdAt: timestampSchema,
  /** Later than `createdAt` if the child renewed the request. */
  requestedAt: timestampSchema,
  receivedAt: timestampSchema,
  acknowledgedAt: v.nullable(timestampSchema),
  acknowledgedByName: v.nullable(v.string()),
  /** Oldest first. */
  replies: v.array(replySchema),
  safeAt: v.nullable(timestampSchema),
});
export type Alert = v.InferOutput<typeof alertSchema>;
