export interface Speech {
  /** Interrupts any speech in progress. Resolves when `text` ends, is stopped or fails. */
  speak(text: string): Promise<void>;
  stop(): void;
}
