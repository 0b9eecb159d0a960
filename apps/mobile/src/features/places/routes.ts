import type { ScreenMap } from '../../navigation/types';
import { PlacesScreen } from './PlacesScreen';

export type PlacesParamList = {
  Places: undefined;
};

export const placesScreens: ScreenMap<PlacesParamList> = {
  Places: PlacesScreen,
};
