import { createMediaStore } from './mediaStore';

test('signs the URLs of simultaneous requests in one call', async () => {
  const api = {
    call: jest.fn(async (_endpoint, { mediaKeys }) => ({
      urls: mediaKeys.map((key) => `/${key}`),
    })),
  };
  const { getUrl } = createMediaStore({ api });
  expect(await Promise.all([getUrl('a'), getUrl('b')])).toEqual(['/a', '/b']);
  expect(api.call).toHaveBeenCalledTimes(1);
});
