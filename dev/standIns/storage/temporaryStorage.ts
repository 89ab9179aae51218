import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startStorageServer, type StorageServer } from './storageServer';

/** A storage server on a free loopback port, for tests and benchmarks. `stop` deletes its files. */
export async function startTemporaryStorage(): Promise<StorageServer> {
  const directory = await mkdtemp(join(tmpdir(), 'cuebook-storage-'));
  const server = await startStorageServer({
    host: '127.0.0.1',
    port: 0,
    directory,
    secret: randomUUID(),
  });
  return {
    ...server,
    async stop() {
      await server.stop();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
