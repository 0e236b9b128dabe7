import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getLoopbackUrl, LOOPBACK_HOST } from '../ports';

export interface LoopbackServer {
  url: string;
  port: number;
  close(): Promise<void>;
}

/** Serves `listener` over HTTP. A `requestedPort` of 0 selects an ephemeral port. */
export async function listenOnLoopback(
  listener: RequestListener,
  requestedPort = 0,
): Promise<LoopbackServer> {
  const server = createServer(listener).listen(requestedPort, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: getLoopbackUrl(port),
    port,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
