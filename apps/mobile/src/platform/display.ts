export type ColorSchemePreference = 'system' | 'light' | 'dark';

export interface Display {
  /** Applies to what the system draws for the app, such as pickers, toasts and scroll bars. */
  setColorScheme(preference: ColorSchemePreference): void;
  /** Stops the screen from turning off by itself until the returned function is called. */
  keepAwake(): () => void;
}
