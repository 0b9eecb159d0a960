import { GRID_SIZE_M, warpPoint, type Point } from './town-grid';
import { areas, railwayPlanPoints, type Street, streets } from './town-plan';

const TOWN_RADIUS_M = 1620;
const FLOOD_PLAIN = { south: -1110, north: -800 };
const SETBACK_M = 22;
const HALF_SIZES_M = [6, 8, 7, 9, 6, 7, 8];

interface House {
  streetName: string;
  streetNumber: number;
  point: Point;
  outline: Point[];
}

function getCellKey([x, y]: Point): string {
  return `${Math.round(x / GRID_SIZE_M)},${Math.round(y / GRID_SIZE_M)}`;
}

function listSurroundingCellKeys([x, y]: Point): string[] {
  const offsets = [-GRID_SIZE_M, 0, GRID_SIZE_M];
  return offsets.flatMap((offsetX) =>
    offsets.map((offsetY) => getCellKey([x + offsetX, y + offsetY])),
  );
}

function isBuildable([x, y]: Point): boolean {
  const isInArea = areas.some(
    ({ rectangle: [west, south, east, north] }) =>
      x > west - GRID_SIZE_M &&
      x < east + GRID_SIZE_M &&
      y > south - GRID_SIZE_M &&
      y < north + GRID_SIZE_M,
  );
  const isOnFloodPlain = y > FLOOD_PLAIN.south && y < FLOOD_PLAIN.north;
  return !isInArea && !isOnFloodPlain && Math.hypot(x, y) < TOWN_RADIUS_M;
}

/** Lists a plot on each side of every second point of `street`, with the street's unit direction. */
function listPlots({ planPoints }: Street): { center: Point; direction: Point }[] {
  return planPoints.flatMap(([x, y], index) => {
    const next = planPoints[index + 1];
    if (next === undefined || index % 2 === 1) {
      return [];
    }
    const length = Math.hypot(next[0] - x, next[1] - y);
    const direction: Point = [(next[0] - x) / length, (next[1] - y) / length];
    return [SETBACK_M, -SETBACK_M].map((offset) => ({
      center: [x - direction[1] * offset, y + direction[0] * offset] as const,
      direction,
    }));
  });
}

function createOutline([x, y]: Point, [directionX, directionY]: Point, variant: number): Point[] {
  const halfWidth = HALF_SIZES_M[variant % HALF_SIZES_M.length] ?? 0;
  const halfDepth = 6 + (variant % 3);
  const corners: Point[] = [
    [-halfWidth, -halfDepth],
    [halfWidth, -halfDepth],
    [halfWidth, halfDepth],
    [-halfWidth, halfDepth],
  ];
  return corners.map(([along, across]) =>
    warpPoint([
      x + along * directionX - across * directionY,
      y + along * directionY + across * directionX,
    ]),
  );
}

function createHouses(): House[] {
  const transportPoints = [...streets.flatMap((street) => street.planPoints), ...railwayPlanPoints];
  const occupiedCellKeys = new Set(transportPoints.flatMap(listSurroundingCellKeys));
  const createdHouses: House[] = [];

  for (const street of streets.filter(({ kind }) => kind !== 'footpath')) {
    let streetNumber = 0;
    for (const { center, direction } of listPlots(street)) {
      if (isBuildable(center) && !occupiedCellKeys.has(getCellKey(center))) {
        listSurroundingCellKeys(center).forEach((key) => occupiedCellKeys.add(key));
        streetNumber += 1;
        const outline = createOutline(center, direction, streetNumber);
        createdHouses.push({
          streetName: street.name,
          streetNumber,
          point: warpPoint(center),
          outline,
        });
      }
    }
  }
  return createdHouses;
}

export const houses = createHouses();
