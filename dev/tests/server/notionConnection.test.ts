import {
  completeNotionAuthorizationEndpoint,
  disconnectNotionEndpoint,
  getNotionConnectionEndpoint,
  listNotionPagesEndpoint,
  sendToNotionEndpoint,
  setNotionParentEndpoint,
  startNotionAuthorizationEndpoint,
} from '@cuebook/core/api/notion';
import { COMPLETE_EXPORT_OPTIONS } from '@cuebook/core/export/options';
import { getUserPath } from '@cuebook/core/paths';
import { MINUTE_MS } from '@cuebook/core/time';
import { disconnectNotion } from '@cuebook/functions/modules/notion/disconnectNotion';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { authorizeNotion, connectNotion } from '../support/exportFixtures';
import { setUpNotionTests } from '../support/notionTestServer';

const fixture = setUpNotionTests();

function callApi(endpoint, request) {
  return fixture.account.callApi(endpoint, request);
}

async function getState() {
  return (await callApi(getNotionConnectionEndpoint)).state;
}

function listPages(query = '') {
  return callApi(listNotionPagesEndpoint, { query });
}

describe('authorization', () => {
  test('connects the workspace and marks the user', async () => {
    const callback = await authorizeNotion(fixture.account);
    expect(await callApi(completeNotionAuthorizationEndpoint, callback)).toEqual({
      state: 'connected',
      workspaceName: 'Test workspace',
      parentPage: null,
    });
    expect((await fixture.account.readUser()).noteToolConnected).toBe(true);
  });

  test('returns to the app without a code when the user declines', async () => {
    expect(await authorizeNotion(fixture.account, 'cancel')).toEqual({ state: expect.any(String) });
  });

  test('refuses a state that was already used, even with a new code', async () => {
    const first = await authorizeNotion(fixture.account);
    const second = await authorizeNotion(fixture.account);
    await callApi(completeNotionAuthorizationEndpoint, first);
    await expect(
      callApi(completeNotionAuthorizationEndpoint, { state: first.state, code: second.code }),
    ).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('refuses a state after 15 minutes', async () => {
    const callback = await authorizeNotion(fixture.account);
    fixture.server.context.getNowMs = () => Date.now() + 15 * MINUTE_MS;
    await expect(callApi(completeNotionAuthorizationEndpoint, callback)).rejects.toMatchObject({
      userMessage: expect.stringContaining('expired'),
    });
  });

  test('refuses the state of another account', async () => {
    const otherAccount = await fixture.server.createAccount({ plan: 'pro' });
    const callback = await authorizeNotion(otherAccount);
    await expect(callApi(completeNotionAuthorizationEndpoint, callback)).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  test('refuses a code that Notion did not issue', async () => {
    const { state } = await authorizeNotion(fixture.account);
    await expect(
      callApi(completeNotionAuthorizationEndpoint, { state, code: 'invented' }),
    ).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('refuses to return to a web page', async () => {
    await expect(
      callApi(startNotionAuthorizationEndpoint, { returnUrl: 'https://example.com/' }),
    ).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('is reported as unavailable without an integration', async () => {
    fixture.server.context.notion = null;
    expect(await getState()).toBe('unavailable');
  });
});

test.each([
  [startNotionAuthorizationEndpoint, { returnUrl: 'cuebook://notion' }],
  [completeNotionAuthorizationEndpoint, { code: 'code', state: 'state' }],
  [listNotionPagesEndpoint, { query: '' }],
  [setNotionParentEndpoint, { pageId: 'page' }],
  [sendToNotionEndpoint, { sourceId: 'source', options: COMPLETE_EXPORT_OPTIONS }],
])('refuses $path to a connected account that is now Free', async (endpoint, request) => {
  await connectNotion(fixture.account);
  await fixture.server.context.firestore
    .doc(getUserPath(fixture.account.userId))
    .update({ plan: 'free' });
  await expect(callApi(endpoint, request)).rejects.toMatchObject({ code: 'pro_required' });
});

describe('parent page', () => {
  test('is found by its title', async () => {
    await connectNotion(fixture.account);
    expect((await listPages(' research ')).pages).toEqual([
      { id: expect.any(String), title: 'Research', emoji: '🔬' },
    ]);
  });

  test('stays chosen after reconnecting to the same workspace', async () => {
    const parentPage = await connectNotion(fixture.account);
    const callback = await authorizeNotion(fixture.account);
    expect(await callApi(completeNotionAuthorizationEndpoint, callback)).toMatchObject({
      parentPage,
    });
  });

  test('must be shared with Cuebook', async () => {
    await connectNotion(fixture.account);
    await expect(callApi(setNotionParentEndpoint, { pageId: randomUUID() })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('tokens', () => {
  test('are refreshed each time that they expire', async () => {
    await connectNotion(fixture.account);
    for (let expiryCount = 0; expiryCount < 2; expiryCount += 1) {
      fixture.notion.workspace.grants[0].accessToken = null;
      expect((await listPages()).pages).toHaveLength(4);
    }
  });

  test('that the user revoked in Notion ask for a reconnection', async () => {
    await connectNotion(fixture.account);
    fixture.notion.workspace.grants.length = 0;
    await expect(listPages()).rejects.toMatchObject({
      userMessage: expect.stringContaining('Reconnect'),
    });
    expect(await getState()).toBe('revoked');
  });

  test('are kept while Notion is down', async () => {
    await connectNotion(fixture.account);
    fixture.notion.faults.getFault = (line) =>
      line === 'POST /search' ? 'serverError' : undefined;
    await expect(listPages()).rejects.toMatchObject({
      userMessage: expect.stringContaining("can't reach Notion"),
    });
    expect(await getState()).toBe('connected');
  });
});

describe('disconnecting', () => {
  test('revokes the token and forgets it', async () => {
    await connectNotion(fixture.account);
    expect((await callApi(disconnectNotionEndpoint)).state).toBe('disconnected');
    expect(fixture.notion.workspace.grants).toEqual([]);
    expect((await fixture.account.readUser()).noteToolConnected).toBe(false);
  });

  test('succeeds when the token is already revoked', async () => {
    await connectNotion(fixture.account);
    fixture.notion.workspace.grants.length = 0;
    expect((await callApi(disconnectNotionEndpoint)).state).toBe('disconnected');
  });

  test('keeps the token for a retry when Notion is down', async () => {
    await connectNotion(fixture.account);
    fixture.notion.faults.getFault = () => 'serverError';
    await expect(callApi(disconnectNotionEndpoint)).rejects.toMatchObject({
      code: 'service_unavailable',
    });
    expect(await getState()).toBe('connected');
  });

  test('a deleted account leaves no document of it', async () => {
    const { context } = fixture.server;
    const { userId } = fixture.account;
    await connectNotion(fixture.account);
    await authorizeNotion(fixture.account);
    await context.firestore.doc(getUserPath(userId)).delete();
    await disconnectNotion(context, userId);
    for (const collection of ['notionConnections', 'notionStates']) {
      const query = context.firestore.collection(collection).where('userId', '==', userId);
      expect((await query.get()).size).toBe(0);
    }
    expect(await fixture.account.readUser()).toBeUndefined();
  });
});
