import express, { type ErrorRequestHandler, type Router } from 'express';
import { ZodError } from 'zod';
import { startHttpServer, type HttpServer, type ListenAddress } from './httpServer';

const sendError: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  response
    .status(error instanceof ZodError ? 400 : 500)
    .json({ error: { message: error.message } });
};

/** Serves `router` with errors in the format of OpenAI's API. The returned `url` ends in `/v1`. */
export async function startModelApi(router: Router, address: ListenAddress): Promise<HttpServer> {
  const server = await startHttpServer(express().use('/v1', router, sendError), address);
  return { ...server, url: `${server.url}/v1` };
}
