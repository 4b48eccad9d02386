import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { registerCleanup } from './cleanups';

/** Serves `handleRequest` on a free loopback port until the current test ends. Returns its address. */
export async function startLoopbackServer(handleRequest: RequestListener): Promise<string> {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
