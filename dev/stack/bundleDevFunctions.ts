import { getBundleOptions } from '@cuebook/functions/scripts/bundleFunctions';
import { context, type BuildContext } from 'esbuild';
import { mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import functionsPackage from '../../functions/package.json';
import type { DevSettings } from '../server/devSettings';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from './paths';

/** Builds the dev entry into `directory`. The returned context can watch for changes, and must be disposed. */
export async function bundleDevFunctions(
  directory: string,
  settings: DevSettings,
): Promise<BuildContext> {
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  // npm leaves some of the functions' packages unhoisted, where a bundle under `dev/` would not find them.
  await symlink(
    join(ROOT_DIRECTORY, 'functions/node_modules'),
    join(directory, 'node_modules'),
    'junction',
  );
  await writeFile(join(directory, 'settings.json'), JSON.stringify(settings));
  await writeFile(
    join(directory, 'package.json'),
    JSON.stringify({
      type: 'module',
      main: 'index.js',
      dependencies: functionsPackage.dependencies,
      engines: { node: process.versions.node.split('.')[0] },
    }),
  );
  const buildContext = await context(
    getBundleOptions(join(DEV_DIRECTORY, 'server/index.ts'), join(directory, 'index.js')),
  );
  try {
    await buildContext.rebuild();
  } catch (error) {
    await buildContext.dispose();
    throw error;
  }
  return buildContext;
}
