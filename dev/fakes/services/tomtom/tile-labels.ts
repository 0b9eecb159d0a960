import { publicLandmarks, TOWN_NAME } from './landmarks';
import { isJunction } from './street-graph';
import type { TilePalette } from './tile-palettes';
import {
  convertToPoint,
  getAngleBetween,
  getDistanceBetween,
  warpPoint,
  type Point,
} from './town-grid';
import { riverPlanPoints, streets, type Street, type StreetKind } from './town-plan';

const MIN_LANDMARK_ZOOM = 14;
const MIN_STREET_ZOOMS: Record<StreetKind, number> = {
  main: 14,
  secondary: 14,
  residential: 15,
  footpath: 17,
};
const CHARACTER_WIDTH_EM = 0.56;
const LABEL_GAP_PX = 10;
const REPEAT_DISTANCE_PX = 300;

export interface Label {
  kind: keyof TilePalette['labels'];
  text: string;
  point: Point;
  /** Degrees anticlockwise, within 90 of horizontal so that the text is upright. */
  angle: number;
  fontSizePx: number;
}

function createLineLabel(
  kind: Label['kind'],
  text: string,
  planPoints: Point[],
  index: number,
): Label[] {
  const [before, center, after] = [planPoints[index - 3], planPoints[index], planPoints[index + 3]];
  if (before === undefined || center === undefined || after === undefined) {
    return [];
  }
  const angle = ((getAngleBetween(warpPoint(before), warpPoint(after)) + 270) % 180) - 90;
  return [{ kind, text, point: warpPoint(center), angle, fontSizePx: 10.5 }];
}

/** Lists one candidate halfway along each block of `street`. */
function listStreetLabels({ name, planPoints }: Street): Label[] {
  const blockEnds = planPoints.flatMap((point, index) =>
    isJunction(point) || index === planPoints.length - 1 ? index : [],
  );
  return blockEnds.flatMap((endIndex, blockIndex) => {
    const startIndex = blockEnds[blockIndex - 1] ?? 0;
    return createLineLabel('street', name, planPoints, Math.round((startIndex + endIndex) / 2));
  });
}

/** Lists the labels that `zoom` could show, the most important first. */
function listCandidates(zoom: number): Label[] {
  if (zoom < MIN_LANDMARK_ZOOM) {
    return [{ kind: 'town', text: TOWN_NAME, point: [750, -150], angle: 0, fontSizePx: 12 }];
  }
  const landmarkLabels = Object.entries(publicLandmarks).map(
    ([key, { name, coordinates }]): Label => ({
      kind: key === 'park' ? 'park' : 'landmark',
      text: name,
      point: convertToPoint(coordinates),
      angle: 0,
      fontSizePx: 11,
    }),
  );
  return [
    ...landmarkLabels,
    ...[310, 400, 520].flatMap((index) =>
      createLineLabel('water', 'River Mill', riverPlanPoints, index),
    ),
    ...streets
      .filter(({ kind }) => zoom >= MIN_STREET_ZOOMS[kind])
      .reverse()
      .flatMap(listStreetLabels),
  ];
}

/** Returns half of the width and height, in pixels, of the box around `label`. */
function getHalfExtent({ text, angle, fontSizePx }: Label): Point {
  const length = text.length * fontSizePx * CHARACTER_WIDTH_EM;
  const cosine = Math.abs(Math.cos((angle * Math.PI) / 180));
  const sine = Math.abs(Math.sin((angle * Math.PI) / 180));
  return [
    (length * cosine + fontSizePx * sine + LABEL_GAP_PX) / 2,
    (length * sine + fontSizePx * cosine + LABEL_GAP_PX) / 2,
  ];
}

function hasConflict(first: Label, second: Label, metresPerPixel: number): boolean {
  if (first.text === second.text) {
    return getDistanceBetween(first.point, second.point) < REPEAT_DISTANCE_PX * metresPerPixel;
  }
  const [firstExtent, secondExtent] = [getHalfExtent(first), getHalfExtent(second)];
  return ([0, 1] as const).every(
    (axis) =>
      Math.abs(first.point[axis] - second.point[axis]) <
      (firstExtent[axis] + secondExtent[axis]) * metresPerPixel,
  );
}

/** Chooses labels for the whole town, so that one that crosses a tile's edge is on both tiles. */
export function listLabels(zoom: number, metresPerPixel: number): Label[] {
  const labels: Label[] = [];
  for (const candidate of listCandidates(zoom)) {
    if (!labels.some((label) => hasConflict(label, candidate, metresPerPixel))) {
      labels.push(candidate);
    }
  }
  return labels;
}
