import sharp from 'sharp';
import { houses } from './houses';
import { listLabels, type Label } from './tile-labels';
import type { TilePalette } from './tile-palettes';
import {
  createTileProjection,
  TILE_SIZE_PX,
  type TileAddress,
  type TileProjection,
} from './tile-projection';
import { listPathPoints, warpPoint, type Point } from './town-grid';
import {
  areas,
  railwayPlanPoints,
  riverPlanPoints,
  streets,
  type AreaKind,
  type StreetKind,
} from './town-plan';

const MIN_HOUSE_ZOOM = 15;
const RIVER_WIDTH_M = 85;
const STREET_WIDTHS_M: Record<StreetKind, number> = {
  main: 19,
  secondary: 15,
  residential: 10,
  footpath: 3,
};
const CORNER_RADII_M: Record<AreaKind, number> = {
  park: 20,
  wood: 200,
  grounds: 10,
  pitch: 10,
  water: 30,
  building: 0,
};

interface Canvas extends TileProjection {
  palette: TilePalette;
}

function formatPath({ projectPoint }: Canvas, points: Point[]): string {
  return `M${points
    .map((point) =>
      projectPoint(point)
        .map((value) => value.toFixed(1))
        .join(),
    )
    .join(' ')}`;
}

function drawLine(canvas: Canvas, planPoints: Point[], color: string, widthPx: number): string {
  const path = formatPath(canvas, planPoints.map(warpPoint));
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${widthPx}"/>`;
}

/** Rounds each area's corners by insetting its outline and adding a stroke with round joins. */
function drawAreas(canvas: Canvas): string[] {
  return areas.map(({ kind, rectangle }) => {
    const radius = CORNER_RADII_M[kind];
    const [west, south, east, north] = [
      rectangle[0] + radius,
      rectangle[1] + radius,
      rectangle[2] - radius,
      rectangle[3] - radius,
    ];
    const outline = listPathPoints(
      `${west},${south} ${east},${south} ${east},${north} ${west},${north} ${west},${south}`,
    );
    const color = canvas.palette[kind];
    const strokeWidth = (2 * radius) / canvas.metresPerPixel;
    return `<path d="${formatPath(canvas, outline.map(warpPoint))}Z" fill="${color}" stroke="${color}" stroke-width="${strokeWidth}"/>`;
  });
}

function drawHouses(canvas: Canvas): string {
  const outlines = houses
    .filter(({ point }) => canvas.isVisible(point, 20 / canvas.metresPerPixel))
    .map(({ outline }) => `${formatPath(canvas, outline)}Z`);
  return `<path d="${outlines.join('')}" fill="${canvas.palette.house}"/>`;
}

function drawStreets(canvas: Canvas): string[] {
  const { palette, metresPerPixel } = canvas;
  // As on any street map, streets are drawn wider than to scale when zoomed out.
  const pixelsPerMetre = Math.max(1 / metresPerPixel, 0.75 / metresPerPixel ** 0.6);
  const lines = streets
    .filter(({ planPoints }) =>
      planPoints.some((point) => canvas.isVisible(warpPoint(point), 20 * pixelsPerMetre)),
    )
    .map(({ kind, planPoints }) => ({
      planPoints,
      color: kind === 'main' ? palette.mainStreet : palette.street,
      widthPx: STREET_WIDTHS_M[kind] * pixelsPerMetre,
    }));
  return [
    ...lines.map(({ planPoints, widthPx }) =>
      drawLine(canvas, planPoints, palette.streetCasing, widthPx + 1.2),
    ),
    ...lines.map(({ planPoints, color, widthPx }) => drawLine(canvas, planPoints, color, widthPx)),
  ];
}

function drawLabel(
  { palette, projectPoint }: Canvas,
  { kind, text, point, angle, fontSizePx }: Label,
): string {
  const font = `font-size="${fontSizePx}" font-weight="${kind === 'street' ? 400 : 600}" font-style="${kind === 'water' ? 'italic' : 'normal'}"`;
  return `<g transform="translate(${projectPoint(point).join()}) rotate(${-angle})" ${font}>
    <text dy="0.35em" stroke="${palette.labelHalo}" stroke-width="2.5" stroke-opacity="0.85">${text}</text>
    <text dy="0.35em" fill="${palette.labels[kind]}">${text}</text>
  </g>`;
}

/** Draws one tile of the fictional town as a PNG of `sizePx` by `sizePx`. */
export function renderTile(
  address: TileAddress,
  palette: TilePalette,
  sizePx: number,
): Promise<Buffer> {
  const canvas: Canvas = { ...createTileProjection(address), palette };
  const labels = listLabels(address.zoom, canvas.metresPerPixel).filter(({ point }) =>
    canvas.isVisible(point, TILE_SIZE_PX / 2),
  );
  const elements = [
    `<rect width="100%" height="100%" fill="${palette.land}"/>`,
    ...drawAreas(canvas),
    drawLine(canvas, riverPlanPoints, palette.water, RIVER_WIDTH_M / canvas.metresPerPixel),
    address.zoom >= MIN_HOUSE_ZOOM ? drawHouses(canvas) : '',
    drawLine(canvas, railwayPlanPoints, palette.railway, 1.8),
    ...drawStreets(canvas),
    ...labels.map((label) => drawLabel(canvas, label)),
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="0 0 ${TILE_SIZE_PX} ${TILE_SIZE_PX}" stroke-linecap="round" stroke-linejoin="round"
    font-family="Helvetica, Arial, sans-serif" text-anchor="middle">${elements.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 3 }).toBuffer();
}
