import { afterEach, expect, test, vi } from 'vitest';
import { resolveShortLink } from './resolveShortLink';

const SHORT_URL = 'https://b23.tv/AbC123';

function mockResponses(...responses) {
  const fetchMock = vi.fn(async () => responses[fetchMock.mock.calls.length - 1]);
  vi.stubGlobal('fetch', fetchMock);
  return fetchMock;
}

const createRedirect = (location) => new Response(null, { status: 302, headers: { location } });

afterEach(() => vi.unstubAllGlobals());

test('returns the canonical URL of the target, with its part', async () => {
  mockResponses(
    createRedirect('/Next456'),
    createRedirect('https://m.bilibili.com/video/BV17x411w7KC?p=2&share_source=copy'),
  );
  expect(await resolveShortLink(SHORT_URL)).toBe('https://www.bilibili.com/video/BV17x411w7KC?p=2');
});

test('does not follow a redirect to another host', async () => {
  const fetchMock = mockResponses(createRedirect('https://example.org/video'));
  await expect(resolveShortLink(SHORT_URL)).rejects.toMatchObject({ code: 'unsupported_host' });
  expect(fetchMock.mock.calls).toEqual([
    [SHORT_URL, expect.objectContaining({ redirect: 'manual' })],
  ]);
});

test('names the cause when the target is a profile', async () => {
  mockResponses(createRedirect('https://space.bilibili.com/123'));
  await expect(resolveShortLink(SHORT_URL)).rejects.toMatchObject({
    userMessage: expect.stringContaining('channel'),
  });
});

test('stops a redirect loop after three requests', async () => {
  const fetchMock = mockResponses(...Array.from({ length: 9 }, () => createRedirect(SHORT_URL)));
  await expect(resolveShortLink(SHORT_URL)).rejects.toMatchObject({ code: 'source_unavailable' });
  expect(fetchMock).toHaveBeenCalledTimes(3);
});

test.each([
  [200, 'source_unavailable'],
  [404, 'source_unavailable'],
  [412, 'site_blocked'],
  [429, 'site_blocked'],
])('reports HTTP %i as %s', async (status, code) => {
  mockResponses(new Response('{}', { status }));
  await expect(resolveShortLink(SHORT_URL)).rejects.toMatchObject({ code });
});
