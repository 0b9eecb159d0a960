import type { ScreenMap } from '../../navigation/types';
import { PlaceEditorScreen } from './PlaceEditorScreen';
import { PlacesScreen } from './PlacesScreen';

export type PlacesParamList = {
  Places: undefined;
  PlaceEditor: { placeId: string } | undefined;
};

export const placesScreens: ScreenMap<PlacesParamList> = {
  Places: PlacesScreen,
  PlaceEditor: PlaceEditorScreen,
};
