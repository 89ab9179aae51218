import { getMediaUrlsEndpoint } from '@cuebook/core/api/sources';
import { describe, expect, test } from 'vitest';
import { usePipelineServer } from '../support/pipelineServer';

const fixture = usePipelineServer();

describe('media URLs', () => {
  test('serve the objects in the order of the keys', async () => {
    const { client, context } = fixture;
    const mediaKeys = ['b', 'a'].map(
      (name) => `users/${client.userId}/sources/talk/images/${name}.jpg`,
    );
    for (const key of mediaKeys)
      await context.storage.putObject(key, Buffer.from(key), 'image/jpeg');

    const { urls } = await client.callApi(getMediaUrlsEndpoint, { mediaKeys });

    expect(await Promise.all(urls.map(async (url) => (await fetch(url)).text()))).toEqual(
      mediaKeys,
    );
  });

  test.each([
    'users/other/sources/talk/original',
    'users/{userId}/sources/talk/../../../other/sources/talk/original',
    'users/{userId}/sources/talk',
  ])('are refused for %s', async (pattern) => {
    const mediaKeys = [pattern.replace('{userId}', fixture.client.userId)];

    await expect(fixture.client.callApi(getMediaUrlsEndpoint, { mediaKeys })).rejects.toMatchObject(
      { code: 'not_found' },
    );
  });
});
