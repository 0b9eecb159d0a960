import { createClient } from '@daily-routine/client/create-client';
import type { ComponentType } from 'react';
import { App } from './App';
import type { Platform } from './platform/platform';
import { startRuntime } from './runtime/start-runtime';

/**
 * Starts the app on `platform` and returns its root component. The client and the runtime start
 * here, outside React, because a background wake mounts no UI.
 */
export function createApp(platform: Platform): ComponentType {
  const client = createClient(platform);
  startRuntime(platform, client);
  return function Root() {
    return <App platform={platform} client={client} />;
  };
}
