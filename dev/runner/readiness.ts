import { setTimeout } from 'node:timers/promises';
import { LOOPBACK_HOST } from '../environment';
import type { DevPorts } from './ports';

const POLL_INTERVAL_MS = 250;

/** Resolves when every server answers and the preview's bundle is built. */
export async function waitUntilReady(ports: DevPorts): Promise<void> {
  // The inbox starts after the API, in the same process.
  await Promise.all([
    waitForPage(ports.inbox),
    waitForPage(ports.portal),
    buildPreview(ports.preview),
  ]);
}

/** Metro builds on the first request, which takes long enough to look like a broken page. */
async function buildPreview(port: number): Promise<void> {
  const html = await (await waitForPage(port)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  const response = await waitForPage(port, bundlePath);
  await response.arrayBuffer();
  if (!response.ok) {
    console.warn('The phone preview has a build error. Open its page for the details.');
  }
}

async function waitForPage(port: number, path = '/'): Promise<Response> {
  for (;;) {
    try {
      return await fetch(`http://${LOOPBACK_HOST}:${port}${path}`);
    } catch {
      await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
    }
  }
}
