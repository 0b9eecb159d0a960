import * as v from 'valibot';
import { timestampSchema, uuidSchema } from '../common/schemas';
import { coordinatesSchema } from '../maps/schemas';

export const alertSchema = v.object({
  id: uuidSchema,
  kind: v.picklist(['geofence_enter', 'geofence_exit', 'lost', 'message']),
  placeId: v.nullable(uuidSchema),
  lat: v.nullable(coordinatesSchema.entries.lat),
  lng: v.nullable(coordinatesSchema.entries.lng),
  accuracyM: v.nullable(v.number()),
  positionRecordedAt: v.nullable(timestampSchema),
  createdAt: timestampSchema,
  receivedAt: timestampSchema,
  acknowledgedAt: v.nullable(timestampSchema),
});
export type Alert = v.InferOutput<typeof alertSchema>;
