import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export async function withTemporaryDirectory<Result>(
  useDirectory: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), 'cuebook-'));
  try {
    return await useDirectory(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
