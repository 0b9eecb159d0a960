import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { ControlClient } from '../control-client';
import { Icon } from '../Icon';
import { Logo } from '../Logo';
import { createPreviewUrl, DEFAULT_DEVICE_NAME, type PreviewOptions } from '../preview-options';

interface PanelHeaderProps {
  options: PreviewOptions;
  controlClient: ControlClient;
}

export function PanelHeader({ options, controlClient }: PanelHeaderProps): ReactElement {
  const { portalUrl } = useStore(controlClient.store);
  const otherDeviceName =
    options.deviceName === DEFAULT_DEVICE_NAME ? 'parent' : DEFAULT_DEVICE_NAME;

  return (
    <header className="panel-header">
      <Logo size={44} />
      <div>
        <h1>Daily Routine</h1>
        <p>Preview of the {options.deviceName}'s phone</p>
      </div>
      <nav className="panel-row">
        <a
          className="panel-button"
          href={createPreviewUrl('device', otherDeviceName)}
          target="_blank"
        >
          <Icon name="device-mobile" /> Open the {otherDeviceName}'s phone
        </a>
        <a className="panel-button" href={options.controlUrl} target="_blank">
          <Icon name="envelope-simple" /> Mail inbox
        </a>
        <a className="panel-button" data-variant="primary" href={portalUrl} target="_blank">
          <Icon name="desktop" /> Portal
        </a>
      </nav>
    </header>
  );
}
