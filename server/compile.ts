import { writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { build, type BuildOptions, type Plugin } from 'esbuild';
import manifest from './package.json' with { type: 'json' };
import type { Fingerprints } from './src/platform/derivations';

const BUNDLING = {
  absWorkingDir: import.meta.dirname,
  entryNames: '[name]',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@mohar/')),
} satisfies BuildOptions;

/** Rules store the ids of messages, so new wording calls for no rebuild. */
const withoutCatalogues: Plugin = {
  name: 'without-catalogues',
  setup: (bundler) =>
    bundler.onResolve({ filter: /^\.\/[a-z]{2}$/ }, ({ path, resolveDir }) =>
      basename(resolveDir) === 'wording' ? { path, external: true } : undefined,
    ),
};

/** Hashes each `derive-*.ts` with all the code that it imports, so that no change to a rule can go unnoticed. */
export async function fingerprintRules(plugins: Plugin[] = []): Promise<Fingerprints> {
  const { outputFiles } = await build({
    ...BUNDLING,
    entryPoints: ['src/**/derive-*.ts'],
    outdir: '.',
    write: false,
    minify: true,
    plugins: [withoutCatalogues, ...plugins],
  });
  return Object.fromEntries(outputFiles.map(({ path, hash }) => [basename(path, '.js'), hash]));
}

/** Compiles a program into one folder, with the tasks that it runs in other processes and its rules' fingerprints. */
export async function compile(program: string, outdir: string): Promise<void> {
  await build({
    ...BUNDLING,
    entryPoints: [program, 'src/platform/task-host.ts', 'src/**/*.task.ts'],
    outdir,
    splitting: true,
    sourcemap: true,
  });
  await writeFile(join(outdir, 'fingerprints.json'), JSON.stringify(await fingerprintRules()));
}
