import { formatLongDate } from '@daily-routine/client/format/dates';
import {
  addDays,
  addMilliseconds,
  convertToUtc,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '@daily-routine/domain/common/dates';
import { useState, type ReactElement } from 'react';
import type { ControlClient } from '../control-client';
import type { FakesProps } from '../phone-actions';
import { usePhoneTime } from '../use-phone-time';
import { Card } from './controls';

const durationsByLabel = {
  '+1 min': MINUTE_MS,
  '+10 min': 10 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
};

interface ClockCardProps extends FakesProps {
  controlClient: ControlClient;
}

/** The clock only moves forward, because the server does not reopen a day that it has closed. */
export function ClockCard({ fakes, controlClient }: ClockCardProps): ReactElement {
  const { now, today, timeZone, formatTimeOf } = usePhoneTime(fakes);
  const [targetTime, setTargetTime] = useState('07:45');

  function skipToTargetTime(): Promise<void> {
    const date = convertToUtc(today, targetTime, timeZone) > now ? today : addDays(today, 1);
    return controlClient.setServerTime(convertToUtc(date, targetTime, timeZone));
  }

  return (
    <Card
      icon="clock"
      title="Clock"
      accessory={
        <time dateTime={now}>
          {formatLongDate(today)}, {formatTimeOf(now)}
        </time>
      }
    >
      <div className="panel-row">
        {Object.entries(durationsByLabel).map(([label, durationMs]) => (
          <button
            key={label}
            className="panel-button"
            onClick={() =>
              controlClient.setServerTime(addMilliseconds(fakes.clock.getNow(), durationMs))
            }
          >
            {label}
          </button>
        ))}
      </div>
      <div className="panel-row">
        <input
          className="panel-input"
          type="time"
          aria-label="Time to skip to"
          value={targetTime}
          onChange={(event) => setTargetTime(event.target.value)}
        />
        <button className="panel-button" disabled={targetTime === ''} onClick={skipToTargetTime}>
          Skip to this time
        </button>
      </div>
    </Card>
  );
}
