import type { Speech } from '@daily-routine/mobile/src/platform/speech';

/** Records each text in `fakeSpeech`, and also speaks it if the browser has a voice. */
export function createAudibleSpeech(fakeSpeech: Speech): Speech {
  return {
    async speak(text) {
      await fakeSpeech.speak(text);
      speechSynthesis.cancel();
      await new Promise((resolve) => {
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.lang = 'en-GB';
        utterance.onend = resolve;
        utterance.onerror = resolve;
        speechSynthesis.speak(utterance);
      });
    },
    stop: () => speechSynthesis.cancel(),
  };
}
