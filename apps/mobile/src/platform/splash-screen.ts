export interface SplashScreen {
  /** The splash screen stays visible from launch until this is called. */
  hide(): void;
}
