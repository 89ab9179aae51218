import express, { type ErrorRequestHandler, type Router } from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { ZodError } from 'zod';

export interface ListenAddress {
  host: string;
  port: number;
}

export interface ModelApi {
  /** Ends in `/v1`. */
  url: string;
  stop(): Promise<void>;
}

const sendError: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  response
    .status(error instanceof ZodError ? 400 : 500)
    .json({ error: { message: error.message } });
};

/** Serves `router` under `/v1`, with errors in the format of OpenAI's API. */
export async function startModelApi(router: Router, address: ListenAddress): Promise<ModelApi> {
  const server = express().use('/v1', router, sendError).listen(address.port, address.host);
  await once(server, 'listening');
  return {
    url: `http://${address.host}:${(server.address() as AddressInfo).port}/v1`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
