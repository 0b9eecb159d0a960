import { convertToPoint, type Point } from './town-grid';

export const TILE_SIZE_PX = 256;

export interface TileAddress {
  zoom: number;
  column: number;
  row: number;
}

export interface TileProjection {
  metresPerPixel: number;
  /** Converts a point on the ground to pixels from the tile's top left corner. */
  projectPoint(point: Point): Point;
  isVisible(point: Point, marginPx: number): boolean;
}

/** Returns the north-west corner of a Web Mercator tile. */
function getTileCorner({ zoom, column, row }: TileAddress): Point {
  const tileCount = 2 ** zoom;
  const latitudeRadians = Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / tileCount)));
  return convertToPoint({
    lat: (latitudeRadians * 180) / Math.PI,
    lng: (column / tileCount) * 360 - 180,
  });
}

export function createTileProjection({ zoom, column, row }: TileAddress): TileProjection {
  const [west, north] = getTileCorner({ zoom, column, row });
  const [east, south] = getTileCorner({ zoom, column: column + 1, row: row + 1 });

  function projectPoint([x, y]: Point): Point {
    return [
      ((x - west) / (east - west)) * TILE_SIZE_PX,
      ((north - y) / (north - south)) * TILE_SIZE_PX,
    ];
  }

  return {
    metresPerPixel: (east - west) / TILE_SIZE_PX,
    projectPoint,
    isVisible: (point, marginPx) =>
      projectPoint(point).every((value) => value > -marginPx && value < TILE_SIZE_PX + marginPx),
  };
}
