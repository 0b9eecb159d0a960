import { colors } from '@daily-routine/design/tokens';
import { Map, Marker } from '@maplibre/maplibre-react-native';
import { render, screen } from '@testing-library/react-native';
import { NativeMapView } from './NativeMapView';

jest.mock('@maplibre/maplibre-react-native', () => ({
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
  Map: 'Map',
  Marker: 'Marker',
}));

const coordinates = { lat: 51.5, lng: -0.12 };

function renderMap() {
  const onPress = jest.fn();
  render(
    <NativeMapView
      tileUrl="https://tiles.example.test/{z}/{x}/{y}.png"
      palette={colors.light}
      accessibilityLabel="Map"
      bounds={[-0.13, 51.49, -0.11, 51.51]}
      markers={[{ id: 'position', kind: 'position', coordinates }]}
      isInteractive
      onPress={onPress}
    />,
  );
  return { onPress };
}

test('a marker is placed by longitude, then latitude', () => {
  renderMap();

  expect(screen.UNSAFE_getByType(Marker).props.lngLat).toEqual([-0.12, 51.5]);
});

test('a tap reports its coordinates', () => {
  const { onPress } = renderMap();

  screen.UNSAFE_getByType(Map).props.onPress({ nativeEvent: { lngLat: [-0.12, 51.5] } });

  expect(onPress).toHaveBeenCalledWith(coordinates);
});
