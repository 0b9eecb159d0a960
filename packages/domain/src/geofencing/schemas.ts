import * as v from 'valibot';
import {
  deviceTimestampSchema,
  reportedPositionSchema,
  transitionKindSchema,
} from '../alerts/schemas';
import { uuidSchema } from '../common/schemas';

/** An arrival at or a departure from a place. If it becomes an alert, that alert has the same id. */
export const transitionSchema = v.object({
  id: uuidSchema,
  kind: transitionKindSchema,
  placeId: uuidSchema,
  createdAt: deviceTimestampSchema,
  isUncertain: v.boolean(),
  position: reportedPositionSchema,
});
export type Transition = v.InferOutput<typeof transitionSchema>;
export type TransitionKind = Transition['kind'];
