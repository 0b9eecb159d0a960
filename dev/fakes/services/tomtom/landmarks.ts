import type { Coordinates } from '@daily-routine/domain/maps/schemas';
import { convertToCoordinates, warpPoint, type Point } from './town-grid';

export const TOWN_NAME = 'Millbrook';

interface Landmark {
  name: string;
  address: string;
  coordinates: Coordinates;
}

function createLandmark(name: string, streetAddress: string, planPoint: Point): Landmark {
  return {
    name,
    address: `${streetAddress}, ${TOWN_NAME}`,
    coordinates: convertToCoordinates(warpPoint(planPoint)),
  };
}

/** The landmarks that the map labels and that address search finds by name. */
export const publicLandmarks = {
  school: createLandmark('Oakfield School', '2 School Lane', [640, 560]),
  park: createLandmark('Mill Park', 'Park Road', [-520, -170]),
  library: createLandmark('Millbrook Library', '31 High Street', [270, -410]),
  station: createLandmark('Millbrook Station', '1 Station Road', [930, -770]),
  pool: createLandmark('Riverside Swimming Pool', '8 River Walk', [-420, -800]),
  surgery: createLandmark('Elm Tree Surgery', '12 Church Street', [-230, 520]),
  supermarket: createLandmark('Greenway Supermarket', '70 High Street', [700, -320]),
};

/** Locations in the fictional town, for the demo seed, the preview's position control and tests. */
export const landmarks = {
  ...publicLandmarks,
  home: createLandmark('Home', '14 Orchard Road', [0, 0]),
  grandparents: createLandmark("Grandma's house", '5 Willow Drive', [-1010, 780]),
  /** A street corner about 10 minutes' walk from home, outside every other landmark's geofence. */
  millLane: createLandmark('Mill Lane', 'Mill Lane', [-270, -520]),
};
