export const DEFAULT_DEVICE_NAME = 'child';

export interface PreviewOptions {
  /** Each name is an independent phone with its own storage. */
  deviceName: string;
  /** True for the document that runs the app. The preview page shows it in an iframe. */
  isFrameless: boolean;
  controlUrl: string;
}

export function parsePreviewOptions(queryString: string): PreviewOptions {
  const query = new URLSearchParams(queryString);
  return {
    deviceName: query.get('device') ?? DEFAULT_DEVICE_NAME,
    isFrameless: query.has('frameless'),
    controlUrl: `http://localhost:${Number(query.get('controlPort') ?? process.env.EXPO_PUBLIC_CONTROL_PORT)}`,
  };
}

/** Returns the current URL with the query parameter `name` set to `value`. */
export function createPreviewUrl(name: 'device' | 'frameless', value = ''): string {
  const url = new URL(window.location.href);
  url.searchParams.set(name, value);
  return url.href;
}
