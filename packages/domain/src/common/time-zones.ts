import { IANAZone } from 'luxon';

/** One day. No zone changes its offset twice within this interval. */
const INTERVAL_MS = 86_400_000;
const MAX_CACHED_OFFSET_COUNT = 1000;

/** Luxon reads every offset through `Intl`, which is slow, above all on Hermes. */
class CachingZone extends IANAZone {
  private readonly offsetsByEpochMs = new Map<number, number>();

  override offset(epochMs: number): number {
    const startMs = Math.floor(epochMs / INTERVAL_MS) * INTERVAL_MS;
    const startOffset = this.getCachedOffset(startMs);
    const isConstant = startOffset === this.getCachedOffset(startMs + INTERVAL_MS);
    return isConstant ? startOffset : super.offset(epochMs);
  }

  private getCachedOffset(epochMs: number): number {
    if (this.offsetsByEpochMs.size >= MAX_CACHED_OFFSET_COUNT) {
      this.offsetsByEpochMs.clear();
    }
    const offset = this.offsetsByEpochMs.get(epochMs) ?? super.offset(epochMs);
    this.offsetsByEpochMs.set(epochMs, offset);
    return offset;
  }
}

const zonesByName = new Map<string, IANAZone>();

/** Returns the Luxon zone named `timeZone`. Its offsets are NaN if the name is invalid. */
export function getZone(timeZone: string): IANAZone {
  const zone = zonesByName.get(timeZone) ?? new CachingZone(timeZone);
  if (zone.isValid) {
    zonesByName.set(timeZone, zone);
  }
  return zone;
}
