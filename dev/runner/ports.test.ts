import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { LOOPBACK_HOST } from '../environment';
import { assertPortsAvailable, getDevPorts } from './ports';

test('getDevPorts adds the offset to every port', () => {
  expect(getDevPorts('100')).toEqual({
    api: 3100,
    portal: 5273,
    preview: 8181,
    inbox: 8125,
    maps: 8126,
  });
});

test.each(['abc', '-1', '1.5', '60000'])('getDevPorts rejects the offset %s', (offsetText) => {
  expect(() => getDevPorts(offsetText)).toThrow('DEV_PORT_OFFSET must be an integer');
});

test('assertPortsAvailable names the port that is in use', async () => {
  const server = createServer().listen(0, LOOPBACK_HOST);
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  const result = assertPortsAvailable({ api: 0, portal: port, preview: 0, inbox: 0, maps: 0 });

  await expect(result).rejects.toThrow(`Port ${port} (portal) is in use.`);
});
