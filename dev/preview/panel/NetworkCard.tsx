import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { NetworkMode } from '../../fakes/phone/network';
import type { FakesProps } from '../phone-actions';
import { Card, SegmentedControl } from './controls';

const modeLabels: Record<NetworkMode, string> = {
  online: 'Online',
  offline: 'Flight mode',
  no_internet: 'Wi-Fi, no internet',
};

export function NetworkCard({ fakes: { network } }: FakesProps): ReactElement {
  const { mode } = useStore(network.store);
  return (
    <Card icon="globe" title="Network">
      <SegmentedControl
        label="Connection"
        options={modeLabels}
        value={mode}
        onChange={network.setMode}
      />
    </Card>
  );
}
