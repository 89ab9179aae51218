import { Router, type Request } from 'express';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { renderConsentPage } from './webPages';
import { NotionError, type Grant, type Workspace } from './workspace';

export const CLIENT_ID = 'cuebook-dev';
export const CLIENT_SECRET = 'cuebook-dev-secret';

const authorizationSchema = z.object({
  owner: z.literal('user'),
  response_type: z.literal('code'),
  client_id: z.literal(CLIENT_ID),
  redirect_uri: z.url({ protocol: /^https?$/ }),
  state: z.string(),
  /** Added by the links of the consent page. */
  decision: z.enum(['allow', 'cancel']).optional(),
});

const tokenRequestSchema = z.discriminatedUnion('grant_type', [
  z.object({
    grant_type: z.literal('authorization_code'),
    code: z.string(),
    redirect_uri: z.string(),
  }),
  z.object({ grant_type: z.literal('refresh_token'), refresh_token: z.string() }),
]);

function assertClientCredentials(request: Request): void {
  const credentials = Buffer.from(`${CLIENT_ID}:${CLIENT_SECRET}`).toString('base64');
  if (request.get('Authorization') !== `Basic ${credentials}`) {
    throw new NotionError(401, 'invalid_client', 'Client credentials are invalid');
  }
}

/** Codes and refresh tokens work once. Each authorization has its own bot user. */
export function createOauthRoutes(workspace: Workspace): Router {
  const router = Router();
  const redirectUriByCode = new Map<string, string>();

  function removeGrant(isMatch: (grant: Grant) => boolean): Grant {
    const grant = workspace.grants.find(isMatch);
    if (!grant) throw new NotionError(400, 'invalid_grant', 'Token is invalid');
    workspace.grants.splice(workspace.grants.indexOf(grant), 1);
    return grant;
  }

  /** Returns the bot ID. */
  function redeemGrant(body: z.infer<typeof tokenRequestSchema>): string {
    if (body.grant_type === 'refresh_token') {
      return removeGrant(({ refreshToken }) => refreshToken === body.refresh_token).botId;
    }
    if (redirectUriByCode.get(body.code) !== body.redirect_uri) {
      throw new NotionError(400, 'invalid_grant', 'Parameter code or redirect_uri is invalid');
    }
    redirectUriByCode.delete(body.code);
    return randomUUID();
  }

  router.get('/authorize', (request, response) => {
    const query = authorizationSchema.parse(request.query);
    if (!query.decision) return response.send(renderConsentPage(workspace, request.originalUrl));
    const url = new URL(query.redirect_uri);
    url.searchParams.set('state', query.state);
    if (query.decision === 'allow') {
      const code = randomUUID();
      redirectUriByCode.set(code, query.redirect_uri);
      url.searchParams.set('code', code);
    } else {
      url.searchParams.set('error', 'access_denied');
    }
    return response.redirect(url.href);
  });

  router.post('/token', (request, response) => {
    assertClientCredentials(request);
    const botId = redeemGrant(tokenRequestSchema.parse(request.body));
    const grant = {
      botId,
      accessToken: `ntn_${randomUUID()}`,
      refreshToken: `nrt_${randomUUID()}`,
    };
    workspace.grants.push(grant);
    response.json({
      token_type: 'bearer',
      access_token: grant.accessToken,
      refresh_token: grant.refreshToken,
      bot_id: botId,
      workspace_id: workspace.id,
      workspace_name: workspace.name,
    });
  });

  router.post('/revoke', (request, response) => {
    assertClientCredentials(request);
    const { token } = z.object({ token: z.string() }).parse(request.body);
    removeGrant(({ accessToken }) => accessToken === token);
    response.json({});
  });

  return router;
}
