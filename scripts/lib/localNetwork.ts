import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';
import { isOnLocalNetwork } from '@/lib/rules/settings';

const VIRTUAL_INTERFACE = /^(docker|br-|veth|vmnet|vboxnet|bridge|utun|tun)/;

/** This computer's address as a phone on the same network sees it. */
export const localNetworkAddress = (): string | undefined =>
  Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE.test(name) ? [] : addresses))
    .find(({ address }) => isOnLocalNetwork(address))?.address;

/** Makes a server that listens on loopback answer at this computer's network address too. Returns that URL. */
export async function shareOnLocalNetwork(loopbackUrl: string, address: string): Promise<string> {
  const { hostname, port } = new URL(loopbackUrl);
  const relay = createServer((phone) => pipeline(phone, connect(Number(port), hostname), phone, () => phone.destroy()));
  await once(relay.listen(Number(port), address), 'listening').catch((error: NodeJS.ErrnoException) => {
    // The official CLI already listens on every address.
    if (error.code !== 'EADDRINUSE') throw error;
  });
  return `http://${address}:${port}`;
}
