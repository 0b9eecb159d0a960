import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { changeSystemSetting, type FakesProps } from '../phone-actions';
import { Card, SegmentedControl, Select } from './controls';

const statusLabels = { foreground: 'Foreground', background: 'Background' };
const clockFormatLabels = { h24: '24-hour clock', h12: '12-hour clock' };
const timeZoneLabels: Record<string, string> = {
  'Europe/London': 'London time',
  'Europe/Madrid': 'Madrid time',
  'America/New_York': 'New York time',
  'Australia/Sydney': 'Sydney time',
};

interface DeviceCardProps extends FakesProps {
  onRestart: () => void;
  onErase: () => void;
}

export function DeviceCard({ fakes, onRestart, onErase }: DeviceCardProps): ReactElement {
  const { status } = useStore(fakes.appState.store);
  const settings = useStore(fakes.deviceInfo.store);

  function changeSettings(changes: Partial<typeof settings>): void {
    changeSystemSetting(fakes, () => fakes.deviceInfo.store.setState(changes));
  }

  return (
    <Card
      icon="device-mobile"
      title="Device"
      accessory={
        <SegmentedControl
          label="App state"
          options={statusLabels}
          value={status}
          onChange={fakes.appState.setStatus}
        />
      }
    >
      <div className="panel-row">
        <button className="panel-button" onClick={onRestart}>
          Restart app
        </button>
        <button className="panel-button" onClick={() => fakes.backgroundTasks.wakeApp('periodic')}>
          Run background task
        </button>
        <button className="panel-button" data-variant="danger" onClick={onErase}>
          Erase
        </button>
      </div>
      <div className="panel-row">
        <Select
          label="Time zone"
          options={timeZoneLabels}
          value={settings.timeZone ?? ''}
          onChange={(timeZone) => changeSettings({ timeZone })}
        />
        <Select
          label="Time format"
          options={clockFormatLabels}
          value={settings.uses24HourClock ? 'h24' : 'h12'}
          onChange={(format) => changeSettings({ uses24HourClock: format === 'h24' })}
        />
      </div>
    </Card>
  );
}
