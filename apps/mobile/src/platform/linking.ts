/** Opens other apps. Each method resolves to false, and never rejects, if none could be opened. */
export interface Linking {
  /** A true result does not mean that the user placed the call. */
  openDialler(phoneNumber: string): Promise<boolean>;
  openTextMessage(phoneNumber: string, body: string): Promise<boolean>;
  openUrl(url: string): Promise<boolean>;
  /** Opens this app's page in the system's Settings. */
  openSettings(): Promise<boolean>;
}
