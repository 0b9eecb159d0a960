import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { FakePlatform } from '../fakes/phone/platform';
import type { ControlClient } from './control-client';
import { PhoneFrame } from './frame/PhoneFrame';
import { AccountsCard } from './panel/AccountsCard';
import { ActivityCard } from './panel/ActivityCard';
import { DeviceCard } from './panel/DeviceCard';
import { ClockCard } from './panel/ClockCard';
import { LocationCard } from './panel/LocationCard';
import { NetworkCard } from './panel/NetworkCard';
import { NfcCard } from './panel/NfcCard';
import { NotificationsCard } from './panel/NotificationsCard';
import { PanelHeader } from './panel/PanelHeader';
import { autofillInput } from './panel/autofill-input';
import { browserStorage, eraseDevice } from '../fakes/device-storage';
import { FAKES_EXPOSED_EVENT } from './phone/exposed-fakes';
import type { PreviewOptions } from './preview-options';
import './panel/panel.css';

interface PreviewPageProps {
  options: PreviewOptions;
  controlClient: ControlClient;
}

export function PreviewPage({ options, controlClient }: PreviewPageProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [fakes, setFakes] = useState<FakePlatform>();

  // Each restart of the app creates new fakes.
  useEffect(() => {
    const updateFakes = (): void => setFakes(iframeRef.current?.contentWindow?.phoneFakes);
    window.addEventListener(FAKES_EXPOSED_EVENT, updateFakes);
    return () => window.removeEventListener(FAKES_EXPOSED_EVENT, updateFakes);
  }, []);

  function restartApp(): void {
    iframeRef.current?.contentWindow?.location.reload();
  }

  function erasePhone(): void {
    if (
      window.confirm('Erase this phone? It signs out and loses any changes that have not synced.')
    ) {
      eraseDevice(browserStorage, options.deviceName);
      restartApp();
    }
  }

  return (
    <div className="preview-page">
      <link rel="stylesheet" precedence="default" href={`${options.controlUrl}/theme.css`} />
      <link rel="icon" href={`${options.controlUrl}/logo.svg`} />
      <PhoneFrame iframeRef={iframeRef} fakes={fakes} />
      <main className="panel">
        <PanelHeader options={options} controlClient={controlClient} />
        {fakes !== undefined && (
          <div className="panel-columns">
            <div>
              <AccountsCard
                controlClient={controlClient}
                onAutofill={(field, text) => autofillInput(iframeRef.current, field, text)}
              />
              <ClockCard fakes={fakes} controlClient={controlClient} />
              <DeviceCard fakes={fakes} onRestart={restartApp} onErase={erasePhone} />
            </div>
            <div>
              <NetworkCard fakes={fakes} />
              <NfcCard fakes={fakes} />
              <LocationCard fakes={fakes} />
              <NotificationsCard fakes={fakes} />
              <ActivityCard fakes={fakes} />
            </div>
          </div>
        )}
      </main>
    </div>
  );
}
