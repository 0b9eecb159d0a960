import * as v from 'valibot';

const addressSchema = v.object({ freeformAddress: v.optional(v.string()) });

export const searchResponseSchema = v.object({
  results: v.array(
    v.object({
      id: v.string(),
      poi: v.optional(v.object({ name: v.string() })),
      address: addressSchema,
      position: v.object({ lat: v.number(), lon: v.number() }),
    }),
  ),
});

export const reverseGeocodeResponseSchema = v.object({
  addresses: v.array(v.object({ address: addressSchema })),
});

const instructionSchema = v.object({
  maneuver: v.string(),
  street: v.optional(v.string()),
  pointIndex: v.number(),
  routeOffsetInMeters: v.number(),
});
export type TomTomInstruction = v.InferOutput<typeof instructionSchema>;

const routeSchema = v.object({
  summary: v.object({ lengthInMeters: v.number(), travelTimeInSeconds: v.number() }),
  legs: v.array(
    v.object({ points: v.array(v.object({ latitude: v.number(), longitude: v.number() })) }),
  ),
  sections: v.optional(v.array(v.object({ travelMode: v.optional(v.string()) })), []),
  guidance: v.optional(v.object({ instructions: v.array(instructionSchema) }), {
    instructions: [],
  }),
});
export type TomTomRoute = v.InferOutput<typeof routeSchema>;

export const routeResponseSchema = v.object({ routes: v.array(routeSchema) });

/** The body of an HTTP 400 that a retry cannot fix. Its `message` can contain coordinates. */
export const noRouteResponseSchema = v.object({
  detailedError: v.object({
    code: v.picklist(['NO_ROUTE_FOUND', 'MAP_MATCHING_FAILURE', 'BAD_INPUT']),
  }),
});
