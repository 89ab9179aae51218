import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

/** The groups named in a comma-separated `--only` value, or all of them. */
export function selectGroups<Group>(
  groups: Record<string, Group>,
  only: string | undefined,
): [string, Group][] {
  return (only?.split(',') ?? Object.keys(groups)).map((name) => {
    const group = groups[name];
    if (!group)
      throw new Error(
        `--only names the unknown group ${name}; the groups are ${Object.keys(groups).join(', ')}`,
      );
    return [name, group];
  });
}

export async function writeJsonFile(path: string, value: unknown): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, `${JSON.stringify(value, null, 2)}\n`);
}
