import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build, type Metafile } from 'esbuild';
import { execa } from 'execa';

import { ROOT_DIRECTORY } from '../stack/paths';

interface Lockfile {
  packages: Record<string, { version?: string; link?: boolean; dependencies?: Record<string, string> }>;
}

/**
 * Writes a deployable package to `outputDirectory`. Deployment does not understand workspaces, so
 * domain/ is inlined and the npm dependencies get a package.json and a lockfile of their own.
 */
export async function buildFunctions(outputDirectory: string): Promise<Metafile> {
  const lockfilePath = path.join(ROOT_DIRECTORY, 'package-lock.json');
  const lockfile: Lockfile = JSON.parse(await readFile(lockfilePath, 'utf8'));
  const packages = flattenWorkspaces(lockfile);
  const dependencies = getPinnedDependencies(lockfile, packages);

  await rm(outputDirectory, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ['functions/src/index.ts'],
    outdir: path.join(outputDirectory, 'lib'),
    bundle: true,
    // A dynamic import becomes its own file, so a cold start loads no library that it does not need.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    metafile: true,
  });
  await cp(path.join(ROOT_DIRECTORY, 'functions/assets'), path.join(outputDirectory, 'assets'), {
    dereference: true,
    recursive: true,
  });

  // An ES module cannot export names that are known only at run time.
  const entrySource = "module.exports = require('./lib/index.js').cloudFunctions;\n";
  await writeFile(path.join(outputDirectory, 'index.cjs'), entrySource);

  const manifest = {
    name: 'lanyard-functions',
    private: true,
    type: 'module',
    main: 'index.cjs',
    engines: { node: '24' },
    dependencies,
  };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  // npm prunes the repository's lockfile to these dependencies, so deployment installs the tested versions.
  await writeFile(path.join(outputDirectory, 'package-lock.json'), JSON.stringify({ ...lockfile, packages }));
  await execa('npm', [
    'install',
    '--package-lock-only',
    '--prefer-offline',
    '--no-audit',
    '--prefix',
    outputDirectory,
  ]);
  return metafile;
}

/** Returns the locked packages without the workspaces, which some npm versions would not prune. */
function flattenWorkspaces({ packages }: Lockfile): Lockfile['packages'] {
  const listPackages = (prefix: string) =>
    Object.entries(packages)
      .filter(([packagePath, { link }]) => packagePath.startsWith(`${prefix}node_modules/`) && !link)
      .map(([packagePath, entry]) => [packagePath.slice(prefix.length), entry]);
  return Object.fromEntries([...listPackages(''), ...listPackages('functions/')]);
}

function getPinnedDependencies(lockfile: Lockfile, packages: Lockfile['packages']): Record<string, string> {
  const { domain, functions } = lockfile.packages;
  return Object.fromEntries(
    Object.keys({ ...domain?.dependencies, ...functions?.dependencies })
      .filter((name) => !name.startsWith('@lanyard/'))
      .map((name) => [name, packages[`node_modules/${name}`]!.version!]),
  );
}
