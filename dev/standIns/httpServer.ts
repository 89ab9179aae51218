import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface ListenAddress {
  host: string;
  /** 0 selects a free port. */
  port: number;
}

export interface HttpServer {
  url: string;
  /** Also ends the requests that are in progress. */
  stop(): Promise<void>;
}

export async function startHttpServer(
  handleRequest: RequestListener,
  { host, port }: ListenAddress = { host: '127.0.0.1', port: 0 },
): Promise<HttpServer> {
  const server = createServer(handleRequest).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
