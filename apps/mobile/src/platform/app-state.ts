/**
 * iOS's `inactive` state (a permission dialog, the NFC sheet, Control Centre) counts as
 * `foreground`. Android reports `background` while a permission dialog or photo picker is open.
 */
export type AppStatus = 'foreground' | 'background';

export interface AppState {
  getStatus(): AppStatus;
  /** Calls `listener` on each change of status. Returns the unsubscribe function. */
  subscribe(listener: (status: AppStatus) => void): () => void;
}
