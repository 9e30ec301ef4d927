import type { Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';

const EVERYWHERE = ['0.0.0.0', '::'];

function urlOf(host: string, port: number): string {
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

/** Where a browser on this computer finds the server. */
export function localUrl(server: Server): string {
  const { address, port } = (server.address() as AddressInfo | null) ?? { address: 'localhost', port: 80 };
  return urlOf(EVERYWHERE.includes(address) ? '127.0.0.1' : address, port);
}

/** Where a phone finds it. Null if it listens only on loopback. */
export function networkUrl(server: Server, publicUrl?: string): string | null {
  if (publicUrl) return publicUrl;
  const listening = server.address() as AddressInfo | null;
  if (!listening || /^(127\.|::1$)/.test(listening.address)) return null;
  if (!EVERYWHERE.includes(listening.address)) return urlOf(listening.address, listening.port);
  const outward = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return outward ? urlOf(outward.address, listening.port) : null;
}
