import { MINUTE_MS, SECOND_MS } from '@cuebook/core/time';
import type { NotionSettings } from '@cuebook/functions/ports/notion';
import express, { type ErrorRequestHandler, type RequestHandler } from 'express';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { z, ZodError } from 'zod';
import { startHttpServer, type HttpServer } from '../httpServer';
import { createContentRoutes } from './contentRoutes';
import { CLIENT_ID, CLIENT_SECRET, createOauthRoutes } from './oauthRoutes';
import { MAX_BODY_SIZE_BYTES } from './requestSchemas';
import { renderNotionPage } from './webPages';
import { createWorkspace, getBlock, NotionError, type Workspace } from './workspace';

/** `lostResponse` applies the request and then closes the connection without an answer. */
type Fault = 'rateLimited' | 'serverError' | 'restricted' | 'lostResponse';

export interface NotionServerOptions {
  host: string;
  port: number;
  /** The address at which a browser reaches this server, when it differs from `host`. */
  publicUrl?: string;
  /** A JSON file that keeps the workspace from `stop` to the next start. */
  statePath?: string;
  rateLimit?: { requestCount: number; windowMs: number };
}

export interface NotionServer {
  url: string;
  workspace: Workspace;
  /** Tests assign `getFault`. Its parameter is like `PATCH /blocks/<id>/children`. */
  faults: { getFault(requestLine: string): Fault | undefined | Promise<Fault | undefined> };
  stop(): Promise<void>;
}

/** Three requests a second, averaged over a minute. */
const DEFAULT_RATE_LIMIT = { requestCount: 180, windowMs: MINUTE_MS };

/** The settings with which the functions use the stand-in at `apiUrl`. */
export function createNotionSettings(apiUrl: string, publicApiUrl: string): NotionSettings {
  return {
    apiUrl,
    publicApiUrl,
    clientId: CLIENT_ID,
    clientSecret: CLIENT_SECRET,
    // Expo Go and the browser preview have their own protocols.
    returnProtocols: ['cuebook:', 'exp:', 'http:'],
  };
}

function createRateLimiter({ requestCount, windowMs }: typeof DEFAULT_RATE_LIMIT): RequestHandler {
  let windowEndMs = 0;
  let usedCount = 0;
  return (_request, response, next) => {
    if (Date.now() >= windowEndMs) [windowEndMs, usedCount] = [Date.now() + windowMs, 0];
    usedCount += 1;
    if (usedCount <= requestCount) return next();
    response.set('Retry-After', String(Math.ceil((windowEndMs - Date.now()) / SECOND_MS)));
    throw new NotionError(429, 'rate_limited', `More than ${requestCount} requests in the window`);
  };
}

function createFaultInjector(faults: NotionServer['faults']): RequestHandler {
  return async (request, response, next) => {
    switch (await faults.getFault(`${request.method} ${request.path}`)) {
      case 'rateLimited':
        response.set('Retry-After', '0');
        throw new NotionError(429, 'rate_limited', 'Injected fault');
      case 'serverError':
        throw new NotionError(500, 'internal_server_error', 'Injected fault');
      case 'restricted':
        throw new NotionError(403, 'restricted_resource', 'Injected fault');
      case 'lostResponse':
        response.json = () => response.destroy();
    }
    next();
  };
}

/** The parsers of JSON and of multipart bodies fail with plain errors, as for an oversized body. */
const sendError: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  const { status, code } =
    error instanceof NotionError ? error : { status: 400, code: 'validation_error' };
  const message = error instanceof ZodError ? z.prettifyError(error) : error.message;
  response.status(status).json({ object: 'error', status, code, message });
};

/** The part of Notion's API that Cuebook uses, with its limits, its OAuth page and a page viewer. */
export async function startNotionServer(options: NotionServerOptions): Promise<NotionServer> {
  const { host, port, statePath } = options;
  const workspace: Workspace =
    statePath && existsSync(statePath)
      ? JSON.parse(await readFile(statePath, 'utf8'))
      : createWorkspace();
  const faults = { getFault: () => undefined };
  const app = express()
    .get('/pages/:id', (request, response) => {
      response.send(renderNotionPage(workspace, getBlock(workspace, request.params.id)));
    })
    .use('/v1', express.json({ limit: MAX_BODY_SIZE_BYTES }), createFaultInjector(faults))
    .use('/v1/oauth', createOauthRoutes(workspace))
    .use('/v1', createRateLimiter(options.rateLimit ?? DEFAULT_RATE_LIMIT))
    .use(
      '/v1',
      createContentRoutes(workspace, () => options.publicUrl ?? server.url),
    )
    .use(sendError);
  const server: HttpServer = await startHttpServer(app, { host, port });
  return {
    url: server.url,
    workspace,
    faults,
    async stop() {
      await server.stop();
      if (statePath) await writeFile(statePath, JSON.stringify(workspace));
    },
  };
}
