import { CuebookError, type ErrorCode, type ErrorResponse } from '@cuebook/core/errors';
import express, { type ErrorRequestHandler, type Express, type Request } from 'express';
import { FirebaseAuthError } from 'firebase-admin/auth';
import type { ServerContext } from '../context';
import { logError } from './log';
import type { Caller, Route } from './serverModule';

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, number>> = {
  unauthenticated: 401,
  quota_exceeded: 402,
  podcast_limit_reached: 402,
  chat_limit_reached: 402,
  pro_required: 402,
  not_found: 404,
  not_ready: 409,
  file_size_exceeded: 413,
  rate_limited: 429,
  processing_failed: 500,
  site_blocked: 503,
  service_unavailable: 503,
};

const REJECTED_TOKEN_CODES = [
  'argument-error',
  'id-token-expired',
  'id-token-revoked',
  'user-disabled',
  'user-not-found',
];

async function authenticateCaller(context: ServerContext, request: Request): Promise<Caller> {
  const idToken = /^Bearer (.+)$/.exec(request.get('Authorization') ?? '')?.[1];
  if (!idToken)
    throw new CuebookError('unauthenticated', 'Authorization header has no bearer token');
  try {
    // Without the revocation check, a token outlives account deletion by up to an hour.
    const checkRevoked = true;
    return { userId: (await context.auth.verifyIdToken(idToken, checkRevoked)).uid };
  } catch (error) {
    if (
      error instanceof FirebaseAuthError &&
      REJECTED_TOKEN_CODES.some((code) => error.hasCode(code))
    ) {
      throw new CuebookError('unauthenticated', `ID token rejected: ${error.code}`);
    }
    throw error;
  }
}

/** Google's front end appends the peer address to X-Forwarded-For; earlier entries are client input. */
const TRUSTED_PROXY_COUNT = 1;

const sendError: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  const failure =
    error instanceof CuebookError
      ? error
      : new CuebookError('processing_failed', 'Unexpected server error');
  const status = STATUS_BY_ERROR_CODE[failure.code] ?? 400;
  if (status >= 500) logError('API request failed', error, { path: request.path });
  const body: ErrorResponse = {
    errorCode: failure.code,
    message: failure.message,
    userMessage: failure.userMessage,
  };
  response.status(status).json(body);
};

/** Cloud Functions parses the JSON body before this app runs. */
export function createApi(getContext: () => ServerContext, routes: Route[]): Express {
  const app = express().disable('x-powered-by').set('trust proxy', TRUSTED_PROXY_COUNT);
  for (const route of routes) {
    if (route.kind === 'redirect') {
      app.get(route.path, async (request, response) => {
        response.redirect(await route.handle(getContext(), request.query));
      });
      continue;
    }
    app.post(route.path, async (request, response) => {
      const context = getContext();
      const result =
        route.kind === 'anonymous'
          ? await route.handle(context, { ipAddress: request.ip ?? 'unknown' }, request.body)
          : await route.handle(context, await authenticateCaller(context, request), request.body);
      response.json(result);
    });
  }
  app.use((request) => {
    throw new CuebookError('not_found', `No route for ${request.method} ${request.path}`);
  });
  return app.use(sendError);
}
