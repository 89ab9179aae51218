import type { BuildOptions } from 'esbuild';

/** Inlines the workspaces, which are not deployed, and leaves npm packages to be installed. */
export function getBundleOptions(entryPath: string, outputPath: string): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    plugins: [
      {
        name: 'externalize-packages',
        setup(build) {
          build.onResolve({ filter: /^[^./]/ }, ({ path }) =>
            path.startsWith('@cuebook/') ? undefined : { path, external: true },
          );
        },
      },
    ],
  };
}
