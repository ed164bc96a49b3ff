import type { AddressInfo, Server } from 'node:net';
import { startHttpServer } from '../environment/network';
import { getLoopbackUrl, LOOPBACK_HOST } from '../environment/ports';
import { startPortForwarder } from './startPortForwarder';

let target: Awaited<ReturnType<typeof startHttpServer>>;
let forwarder: Server;

beforeEach(async () => {
  target = await startHttpServer((_, response) => response.end('reply'));
});

afterEach(async () => {
  forwarder.close();
  await target.stop();
});

/** Sends a request from loopback, through a forwarder for `clientAddress`. */
async function fetchForwardedText(clientAddress: string): Promise<string> {
  forwarder = await startPortForwarder({
    listenHost: LOOPBACK_HOST,
    listenPort: 0,
    clientAddress,
    targetPort: target.port,
  });
  const { port } = forwarder.address() as AddressInfo;
  const response = await fetch(getLoopbackUrl(port));
  return response.text();
}

it('forwards a request of the allowed client', async () => {
  expect(await fetchForwardedText(LOOPBACK_HOST)).toBe('reply');
});

it('closes the connection of any other client', async () => {
  await expect(fetchForwardedText('192.0.2.1')).rejects.toThrow('fetch failed');
});
