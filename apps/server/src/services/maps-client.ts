import type {
  Address,
  AddressQuery,
  Coordinates,
  TileConfig,
  WalkingRoute,
} from '@daily-routine/domain/maps/schemas';

/** The provider failed, timed out or is over its rate limit. The message holds no location. */
export class MapsUnavailableError extends Error {
  override name = 'MapsUnavailableError';
}

/** Every asynchronous method rejects with `MapsUnavailableError` if the provider fails. */
export interface MapsClient {
  getTileConfig(): TileConfig;
  searchAddresses(query: AddressQuery): Promise<Address[]>;
  /** Resolves with the text of the nearest address, or null if there is none. */
  findAddressAt(coordinates: Coordinates): Promise<string | null>;
  /** Resolves with null if no route can be walked from start to end. */
  findWalkingRoute(origin: Coordinates, destination: Coordinates): Promise<WalkingRoute | null>;
}
