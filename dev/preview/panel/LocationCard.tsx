import { formatCount } from '@daily-routine/client/format/text';
import type { LocationStatus } from '@daily-routine/mobile/src/platform/location';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { landmarks } from '../../fakes/services/tomtom/landmarks';
import { changeSystemSetting, type FakesProps } from '../phone-actions';
import { Card, SegmentedControl, Select } from './controls';

const statusLabels: Record<LocationStatus, string> = {
  always: 'Always allowed',
  foreground_only: 'While using the app',
  approximate: 'Approximate only',
  not_asked: 'Not asked yet',
  denied: 'Denied',
  switched_off: 'Switched off',
};
const fixLabels = { fix: 'GPS fix', no_fix: 'No fix' };

const landmarkList = Object.values(landmarks);
const landmarkLabels = Object.fromEntries(landmarkList.map(({ name }) => [name, name]));

export function LocationCard({ fakes }: FakesProps): ReactElement {
  const { location } = fakes;
  const {
    status,
    coordinates: { lat, lng },
    hasFix,
  } = useStore(location.store);
  const { regions } = useStore(fakes.geofencing.store);
  const currentLandmark =
    landmarkList.find(({ coordinates }) => coordinates.lat === lat && coordinates.lng === lng) ??
    landmarks.home;

  function moveToLandmark(landmarkName: string): void {
    const landmark = landmarkList.find(({ name }) => name === landmarkName) ?? landmarks.home;
    location.moveTo(landmark.coordinates);
  }

  return (
    <Card
      icon="map-pin"
      title="Location"
      accessory={
        <Select
          label="Location permission"
          options={statusLabels}
          value={status}
          onChange={(value) => changeSystemSetting(fakes, () => location.setStatus(value))}
        />
      }
    >
      <div className="panel-row">
        <Select
          label="Position"
          options={landmarkLabels}
          value={currentLandmark.name}
          onChange={moveToLandmark}
        />
        <SegmentedControl
          label="Signal"
          options={fixLabels}
          value={hasFix ? 'fix' : 'no_fix'}
          onChange={(value) => location.store.setState({ hasFix: value === 'fix' })}
        />
      </div>
      <p>The app is watching {formatCount(regions.length, 'place')}.</p>
    </Card>
  );
}
