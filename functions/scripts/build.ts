import { build } from 'esbuild';
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import corePackage from '../../core/package.json';
import functionsPackage from '../package.json';
import { getBundleOptions } from './bundleFunctions';

function getPath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}

const { '@cuebook/core': _inlinedWorkspace, ...dependencies } = {
  ...corePackage.dependencies,
  ...functionsPackage.dependencies,
};
const deployedPackage = {
  name: 'cuebook-functions',
  private: true,
  type: 'module',
  main: 'index.js',
  engines: { node: '22' },
  dependencies,
};

await build(getBundleOptions(getPath('src/index.ts'), getPath('dist/index.js')));
await writeFile(getPath('dist/package.json'), `${JSON.stringify(deployedPackage, null, 2)}\n`);
console.log('Built functions/dist');
