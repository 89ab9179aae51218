import { SERVER_MODULES } from '@cuebook/functions/modules/serverModules';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';

const routes = SERVER_MODULES.flatMap((module) => module.routes ?? []);
const authenticatedRoutes = routes.filter(({ kind }) => kind === 'authenticated');

let server;
beforeAll(async () => {
  server = await startTestServer(SERVER_MODULES);
});
afterAll(() => server.stop());

function callEveryRoute(callApi) {
  return Promise.all(
    authenticatedRoutes.map((route) => callApi(route).catch((error) => error.code)),
  );
}

test('only sign-in and browser redirects work without a token', () => {
  const paths = routes.filter(({ kind }) => kind !== 'authenticated').map(({ path }) => path);

  expect(paths.filter((path) => !/^\/(sign-in\/|notion\/callback$|open$)/.test(path))).toEqual([]);
});

test.each([
  ['no token', {}],
  ['a malformed token', { Authorization: 'Bearer abc' }],
])('every other route refuses %s', async (_description, headers) => {
  const errorCodes = await callEveryRoute((route) => server.callApi(route, {}, headers));

  expect(new Set(errorCodes)).toEqual(new Set(['unauthenticated']));
});

test('every route refuses a body that is not its request object', async () => {
  const account = await server.createAccount();

  const errorCodes = await callEveryRoute((route) => account.callApi(route, []));

  expect(new Set(errorCodes)).toEqual(new Set(['invalid_request']));
});
