import { listPathPoints, type Point } from './town-grid';

export type StreetKind = 'main' | 'secondary' | 'residential' | 'footpath';
export type AreaKind = 'park' | 'wood' | 'grounds' | 'pitch' | 'water' | 'building';

export interface Street {
  name: string;
  kind: StreetKind;
  /** Streets that share a point meet there. */
  planPoints: Point[];
}

type Rectangle = [west: number, south: number, east: number, north: number];

const STREET_PATHS: Record<StreetKind, Record<string, string>> = {
  main: {
    'High Street': '-1500,-370 1500,-370',
    'Bridge Road': '200,-4000 200,-370',
    'North Road': '200,-370 200,1500 2700,4000',
    'Western Way': '-4000,330 -2200,330 -1500,-370',
    'Eastern Way': '1500,-370 2100,-370 2600,-870 4000,-870',
  },
  secondary: {
    'Mill Lane': '-270,-760 -270,1020',
    'Park Road': '-760,-1380 -760,1260 -3500,4000',
    'Church Street': '-1300,500 200,500',
    'School Lane': '200,500 1360,500 4000,3140',
    'Station Road': '880,-760 880,1020',
    'Hilltop Road': '-1300,-370 -1300,800 -1080,1020 1140,1020 1360,800 1360,-370',
    'Meadow Road': '-4000,-1160 1180,-1160',
  },
  residential: {
    'Orchard Road': '-1300,-20 540,-20',
    'Maple Avenue': '-760,240 1360,240',
    'Willow Drive': '-1300,760 -760,760',
    'Beech Road': '-760,760 1140,760',
    'River Walk': '-1060,-760 540,-760',
    'Market Street': '-270,-200 540,-200',
    'Weavers Row': '-1060,-560 1240,-560',
    'Cherry Close': '-270,110 80,110 80,240',
    'Baker Street': '-40,-760 -40,-20',
    'Victoria Road': '540,-760 540,500',
    'Chapel Lane': '-40,240 -40,760',
    'Holly Grove': '-520,-20 -520,1020',
    'Linden Road': '-1060,-760 -1060,760',
    'Fern Way': '-1300,180 -760,180',
    'Poppy Close': '-1060,340 -850,340',
    'Heron Close': '-1300,-200 -880,-200',
    'Albert Street': '370,-370 370,240',
    'Rose Gardens': '200,370 740,370 740,240',
    'Queens Road': '540,-120 1360,-120',
    'Ash Crescent': '880,60 1080,60 1140,0 1140,-370',
    'Clover Way': '1140,240 1140,1020',
    'Hazel Close': '540,70 770,70',
    'Rowan Road': '420,500 420,1020',
    'Bramble Close': '-520,630 -130,630',
    'Vicarage Road': '-760,370 -40,370',
    'Lark Rise': '-520,1020 -520,1160 -440,1240 560,1240 640,1160 640,760',
    'Sycamore Road': '-270,890 420,890',
    'Tanners Yard': '-520,-760 -520,-370',
    'Signal Street': '880,-700 1180,-700 1240,-640 1240,-370',
    'Kingfisher Drive': '-760,-1380 620,-1380 700,-1300 700,-1160',
    'Otter Lane': '-300,-1380 -300,-1160',
  },
  footpath: {
    'Park Path': '-760,-120 -620,-120 -460,-280 -270,-280',
    'Mill Footbridge': '-270,-760 -270,-1160',
  },
};

/** In drawing order: the most important kind is last. */
const STREET_KINDS: StreetKind[] = ['footpath', 'residential', 'secondary', 'main'];

export const streets: Street[] = STREET_KINDS.flatMap((kind) =>
  Object.entries(STREET_PATHS[kind]).map(([name, path]) => ({
    name,
    kind,
    planPoints: listPathPoints(path),
  })),
);

/** In drawing order. */
export const areas: { kind: AreaKind; rectangle: Rectangle }[] = [
  { kind: 'park', rectangle: [-740, -350, -290, -40] },
  { kind: 'park', rectangle: [-1200, -1100, 170, -780] },
  { kind: 'park', rectangle: [-20, 530, 180, 740] },
  { kind: 'park', rectangle: [900, 260, 1120, 480] },
  { kind: 'wood', rectangle: [-2100, 480, -1380, 1400] },
  { kind: 'wood', rectangle: [1440, -280, 2200, 420] },
  { kind: 'wood', rectangle: [-600, 1330, 120, 1900] },
  { kind: 'wood', rectangle: [800, -2000, 1700, -1260] },
  { kind: 'grounds', rectangle: [480, 520, 860, 740] },
  { kind: 'grounds', rectangle: [560, -350, 860, -190] },
  { kind: 'pitch', rectangle: [730, 580, 840, 720] },
  { kind: 'water', rectangle: [-450, -150, -330, -80] },
  { kind: 'building', rectangle: [580, 540, 700, 580] },
  { kind: 'building', rectangle: [540, 540, 570, 660] },
  { kind: 'building', rectangle: [240, -440, 310, -390] },
  { kind: 'building', rectangle: [900, -790, 1000, -750] },
  { kind: 'building', rectangle: [-460, -830, -380, -780] },
  { kind: 'building', rectangle: [-250, 520, -200, 550] },
  { kind: 'building', rectangle: [640, -340, 770, -280] },
];

export const railwayPlanPoints = listPathPoints(
  '4000,-1500 2300,-1500 1610,-810 760,-810 420,-1150 420,-4000',
);

export const riverPlanPoints = listPathPoints('-4000,-950 4000,-950').map(([x, y]): Point => [
  x,
  y + 55 * Math.sin(x / 210),
]);
