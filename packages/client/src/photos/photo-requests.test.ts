import { expect, test, vi } from 'vitest';
import { createApiClient } from '../api/api-client';
import { NetworkError } from '../api/errors';
import { createRequestSender } from '../api/http';
import { downloadPhoto } from './photo-requests';

const jpegBytes = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);

function downloadWithBody(body: Uint8Array<ArrayBuffer>) {
  const headers = { 'content-length': String(jpegBytes.byteLength) };
  const network = {
    fetch: async () => new Response(body, { headers }),
    openSocket: vi.fn(),
    subscribeToStatus: vi.fn(),
  };
  return downloadPhoto(createApiClient(createRequestSender(network, '')), 'household', 'photo');
}

test('a complete download returns its bytes', async () => {
  expect(await downloadWithBody(jpegBytes)).toEqual(jpegBytes);
});

test('a truncated download is a network error', async () => {
  await expect(downloadWithBody(jpegBytes.slice(0, 2))).rejects.toThrow(NetworkError);
});
