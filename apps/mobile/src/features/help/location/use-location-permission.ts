import { useState } from 'react';
import type { LocationStatus } from '../../../platform/location';
import { usePlatform } from '../../../platform/platform-context';
import { useLocationStatus } from './use-location-status';

/** `background_refused` follows a request for background permission that changed nothing. */
type Step = LocationStatus | 'background_refused';

interface StepText {
  title: string;
  message: string;
  label: string;
}

interface LocationPermission extends StepText {
  step: Step;
  /** Shows the system's next dialog, or opens Settings if there is none. */
  runStep(): Promise<void>;
}

const OPEN_SETTINGS_LABEL = "Open the phone's settings";

const stepTexts: Record<Step, StepText> = {
  not_asked: {
    title: 'Step 1 of 2',
    message: 'Your phone will ask a question. Choose “While using the app”.',
    label: 'Show the question',
  },
  foreground_only: {
    title: 'Step 2 of 2',
    message:
      'Place alerts use your location when the app is closed. Choose “Always” or “All the time”.',
    label: 'Show the question',
  },
  background_refused: {
    title: 'Location only works while the app is open',
    message: 'In the settings, find Location. Choose “Always” or “All the time”.',
    label: OPEN_SETTINGS_LABEL,
  },
  denied: {
    title: 'This app cannot use your location',
    message: 'In the settings, find Location. Choose “Always” or “All the time”.',
    label: OPEN_SETTINGS_LABEL,
  },
  approximate: {
    title: 'Your location is not exact',
    message: 'In the settings, find Location. Turn on “Precise location”.',
    label: OPEN_SETTINGS_LABEL,
  },
  switched_off: {
    title: 'Location is off on this phone',
    message: "In the phone's main settings, search for Location. Turn it on.",
    label: OPEN_SETTINGS_LABEL,
  },
  always: {
    title: 'Location is on',
    message: 'You do not need to do anything else.',
    label: 'Done',
  },
};

/** Returns the next step towards background location, or null until the status has been read. */
export function useLocationPermission(): LocationPermission | null {
  const { location, linking } = usePlatform();
  const status = useLocationStatus();
  const [isBackgroundRefused, setIsBackgroundRefused] = useState(false);
  if (status === null) {
    return null;
  }
  const step = status === 'foreground_only' && isBackgroundRefused ? 'background_refused' : status;

  async function runStep(): Promise<void> {
    if (step === 'not_asked') {
      await location.requestForegroundPermission();
    } else if (step === 'foreground_only') {
      setIsBackgroundRefused((await location.requestBackgroundPermission()) !== 'always');
    } else {
      await linking.openSettings();
    }
  }

  return { step, ...stepTexts[step], runStep };
}
