import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startTemporaryStorage } from '../../standIns/storage/temporaryStorage';
import { createTestS3Storage } from '../support/testS3Storage';

/** S3's minimum for every part but the last. */
const PART_SIZE_BYTES = 5 * 1024 ** 2;

const connectToS3 = () => ({ storage: createTestS3Storage(), stop() {} });

const IMPLEMENTATIONS = [
  { name: 'disk', start: startTemporaryStorage },
  ...(process.env.STORAGE_TEST_URL ? [{ name: 'S3', start: connectToS3 }] : []),
];

async function fetchBytes(url, init) {
  return Buffer.from(await (await fetch(url, init)).arrayBuffer());
}

describe.each(IMPLEMENTATIONS)('ObjectStorage contract: $name', ({ start }) => {
  let server, storage, prefix, key;

  beforeAll(async () => {
    server = await start();
    storage = server.storage;
  });
  afterAll(() => server.stop());
  beforeEach(() => {
    prefix = `users/${randomUUID()}/`;
    key = `${prefix}media/original`;
  });
  afterEach(() => storage.deletePrefix(prefix));

  const putText = (objectKey, text) => storage.putObject(objectKey, Buffer.from(text), 'audio/wav');

  async function putPart(upload, partNumber, body, sizeBytes = body.length) {
    const url = await storage.signPartUrl(upload, { partNumber, sizeBytes }, 60);
    const headers = { 'Content-Type': 'application/octet-stream' };
    return (await fetch(url, { method: 'PUT', headers, body })).status;
  }

  test('returns the bytes and the size of a stored object', async () => {
    await putText(key, 'hello');

    expect(Buffer.from(await storage.getObject(key)).toString()).toBe('hello');
    expect(await storage.getObjectSize(key)).toBe(5);
  });

  test('stores an empty object', async () => {
    await putText(key, '');

    expect(await storage.getObject(key)).toHaveLength(0);
    expect(await storage.getObjectSize(key)).toBe(0);
  });

  test('reports a missing object', async () => {
    expect(await storage.getObjectSize(key)).toBeNull();
    await expect(storage.getObject(key)).rejects.toThrow();
  });

  test('stores a stream of unknown length that spans several parts', async () => {
    const chunks = [randomBytes(PART_SIZE_BYTES), randomBytes(PART_SIZE_BYTES), randomBytes(7)];

    await storage.putObject(key, Readable.from(chunks), 'video/mp4');

    expect(Buffer.concat(chunks).equals(await storage.getObject(key))).toBe(true);
  });

  test('stores nothing when the stream fails', async () => {
    async function* generateChunks() {
      yield randomBytes(PART_SIZE_BYTES + 1);
      throw new Error('Download failed');
    }

    await expect(
      storage.putObject(key, Readable.from(generateChunks()), 'video/mp4'),
    ).rejects.toThrow('Download failed');

    expect(await storage.getObjectSize(key)).toBeNull();
  });

  test('serves a byte range at a signed URL', async () => {
    await putText(key, '0123456789');

    const response = await fetch(await storage.signReadUrl(key, 60), {
      headers: { Range: 'bytes=2-4' },
    });

    expect(response.status).toBe(206);
    expect(response.headers.get('Content-Range')).toBe('bytes 2-4/10');
    expect(await response.text()).toBe('234');
  });

  test('serves the content type that the URL names', async () => {
    await putText(key, 'hello');

    const response = await fetch(await storage.signReadUrl(key, 60, 'video/mp4'));

    expect(response.headers.get('Content-Type')).toBe('video/mp4');
    expect(await response.text()).toBe('hello');
  });

  test('refuses an unsigned read', async () => {
    await putText(key, 'hello');
    const [unsignedUrl] = (await storage.signReadUrl(key, 60)).split('?');

    expect((await fetch(unsignedUrl)).status).toBe(403);
  });

  test("refuses a read with another key's signature", async () => {
    await putText(key, 'hello');
    const url = await storage.signReadUrl(`${key}-other`, 60);

    expect((await fetch(url.replace('original-other', 'original'))).status).toBe(403);
  });

  test('refuses an expired URL', async () => {
    await putText(key, 'hello');
    const url = await storage.signReadUrl(key, 1);

    await expect
      .poll(async () => (await fetch(url)).status, { interval: 250, timeout: 30_000 })
      .toBe(403);
  });

  test('joins parts by number, whatever their order of arrival', async () => {
    const parts = [randomBytes(PART_SIZE_BYTES), randomBytes(100)];
    const upload = await storage.createUpload(key, 'video/mp4');
    await putPart(upload, 2, parts[1]);
    await putPart(upload, 1, parts[0]);

    await storage.completeUpload(upload);

    const url = await storage.signReadUrl(key, 60);
    expect(Buffer.concat(parts).equals(await fetchBytes(url))).toBe(true);
    expect(
      (await fetch(url, { headers: { Range: 'bytes=0-0' } })).headers.get('Content-Type'),
    ).toBe('video/mp4');
  });

  test('counts a part that is sent twice once', async () => {
    const upload = await storage.createUpload(key, 'video/mp4');
    await putPart(upload, 1, Buffer.from('abc'));
    await putPart(upload, 1, Buffer.from('abc'));

    expect(await storage.listParts(upload)).toEqual([{ partNumber: 1, sizeBytes: 3 }]);
    await storage.completeUpload(upload);
    expect(Buffer.from(await storage.getObject(key)).toString()).toBe('abc');
  });

  test('refuses a part that is larger than its URL allows', async () => {
    const upload = await storage.createUpload(key, 'video/mp4');

    expect(await putPart(upload, 1, randomBytes(11), 10)).toBe(403);
    expect(await storage.listParts(upload)).toEqual([]);
  });

  test('has no object until the upload is complete', async () => {
    const upload = await storage.createUpload(key, 'video/mp4');
    await putPart(upload, 1, randomBytes(10));

    expect(await storage.getObjectSize(key)).toBeNull();
    expect(await storage.listKeys(prefix)).toEqual([key]);
  });

  test('discards an aborted upload, also when aborted twice', async () => {
    const upload = await storage.createUpload(key, 'video/mp4');
    await putPart(upload, 1, randomBytes(10));

    await storage.abortUpload(upload);
    await storage.abortUpload(upload);

    expect(await putPart(upload, 2, randomBytes(10))).toBe(404);
    expect(await storage.listKeys(prefix)).toEqual([]);
  });

  test('deletes the objects and uploads under a prefix and no others', async () => {
    await putText(key, 'deleted');
    await storage.createUpload(`${prefix}media/unfinished`, 'video/mp4');
    await putText(`${prefix}media2/original`, 'kept');
    const url = await storage.signReadUrl(key, 60);

    await storage.deletePrefix(`${prefix}media/`);

    expect(await storage.listKeys(prefix)).toEqual([`${prefix}media2/original`]);
    expect((await fetch(url)).status).toBe(404);
  });
});

describe('disk storage faults', () => {
  let server;

  beforeEach(async () => {
    server = await startTemporaryStorage();
  });
  afterEach(() => server.stop());

  async function createPartUrl(sizeBytes) {
    const upload = await server.storage.createUpload('media/original', 'video/mp4');
    return {
      upload,
      url: await server.storage.signPartUrl(upload, { partNumber: 1, sizeBytes }, 60),
    };
  }

  test('keeps no byte of a part whose connection drops', async () => {
    const { upload, url } = await createPartUrl(200_000);
    server.faults.dropAfterBytes = 100_000;

    await expect(fetch(url, { method: 'PUT', body: randomBytes(200_000) })).rejects.toThrow();

    expect(await server.storage.listParts(upload)).toEqual([]);
  });

  test('answers with the refusal status, which a browser may read', async () => {
    const { url } = await createPartUrl(1);
    server.faults.refusalStatus = 507;

    const response = await fetch(url, { method: 'PUT', body: randomBytes(1) });

    expect(response.status).toBe(507);
    expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
  });
});
