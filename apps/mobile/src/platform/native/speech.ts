import * as ExpoSpeech from 'expo-speech';
import type { Speech } from '../speech';

/** A little slower than the default of 1. */
const SPEECH_RATE = 0.9;

export const nativeSpeech: Speech = {
  async speak(text) {
    // `ExpoSpeech.speak` alone would queue `text` after the speech in progress.
    await ExpoSpeech.stop();
    await new Promise<void>((resolve) => {
      ExpoSpeech.speak(text, {
        language: 'en-GB',
        rate: SPEECH_RATE,
        // The app's own iOS audio session is muted by the silent switch.
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: () => resolve(),
      });
    });
  },
  stop: () => void ExpoSpeech.stop(),
};
