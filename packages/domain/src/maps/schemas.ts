import * as v from 'valibot';
import { countryCodeSchema, createTextSchema } from '../common/schemas';

export const MAX_SEARCH_TEXT_LENGTH = 150;

export const coordinatesSchema = v.object({
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
});
export type Coordinates = v.InferOutput<typeof coordinatesSchema>;

export const addressQuerySchema = v.object({
  text: createTextSchema('an address', MAX_SEARCH_TEXT_LENGTH),
  /** Ranks results by their distance from this point. */
  near: v.optional(coordinatesSchema),
  /** Limits results to one country. */
  countryCode: v.optional(countryCodeSchema),
});
export type AddressQuery = v.InferOutput<typeof addressQuerySchema>;

export const addressSchema = v.object({
  id: v.string(),
  /** The name of a landmark or business; null for a plain address. */
  name: v.nullable(v.string()),
  text: v.string(),
  coordinates: coordinatesSchema,
});
export type Address = v.InferOutput<typeof addressSchema>;

const routeStepSchema = v.object({
  maneuver: v.picklist(['depart', 'straight', 'left', 'right', 'turn_around', 'arrive']),
  /** One short, literal sentence with no full stop, such as "Turn left into Mill Lane". */
  text: v.string(),
  street: v.nullable(v.string()),
  /** The index in the route's `points` at which the step starts. */
  pointIndex: v.number(),
  /** The distance from the start of this step to the start of the next. */
  distanceM: v.number(),
});
export type RouteStep = v.InferOutput<typeof routeStepSchema>;

export const walkingRouteSchema = v.object({
  distanceM: v.number(),
  durationSeconds: v.number(),
  points: v.array(coordinatesSchema),
  steps: v.array(routeStepSchema),
});
export type WalkingRoute = v.InferOutput<typeof walkingRouteSchema>;

export const tileConfigSchema = v.object({
  /** A raster tile URL template with `{z}`, `{x}` and `{y}`. */
  tileUrl: v.string(),
  darkTileUrl: v.string(),
  attribution: v.string(),
  /** The provider's full copyright text, which the attribution links to. */
  attributionUrl: v.string(),
});
export type TileConfig = v.InferOutput<typeof tileConfigSchema>;
