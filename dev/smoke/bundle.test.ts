import { lstatSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';

import { buildFunctions } from '../build/buildFunctions';
import { ROOT_DIRECTORY } from '../stack/paths';

const HEAVY_LIBRARIES = [
  '@cantoo/pdf-lib',
  '@myriaddreamin/typst-ts-node-compiler',
  'mammoth',
  'openai',
  'openid-client',
  'sharp',
  'tesseract.js',
  'unpdf',
];

const outputDirectory = path.join(ROOT_DIRECTORY, 'functions/.data/bundle');
const { outputs } = await buildFunctions(outputDirectory);
const readJson = (fileName: string) => JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8'));

/** Returns the packages that loading `outputPath` loads, without following dynamic imports. */
function listStaticImports(outputPath: string): string[] {
  return outputs[outputPath]!.imports.filter(({ kind }) => kind === 'import-statement').flatMap((item) =>
    item.external ? [item.path] : listStaticImports(item.path),
  );
}

describe('the functions bundle', () => {
  it('loads no heavy library on a cold start', () => {
    const specifiers = listStaticImports('functions/.data/bundle/lib/index.js');

    expect(HEAVY_LIBRARIES.filter((name) => specifiers.some((item) => item.startsWith(name)))).toEqual([]);
  });

  it('locks the version of every dependency', () => {
    const { dependencies } = readJson('package.json');
    const { packages } = readJson('package-lock.json');
    const lockedVersions = Object.keys(dependencies).map((name) => [
      name,
      packages[`node_modules/${name}`]?.version,
    ]);

    expect(Object.fromEntries(lockedVersions)).toEqual(dependencies);
  });

  it('locks no workspace and no package of the app', () => {
    const lockedPaths = Object.keys(readJson('package-lock.json').packages);

    expect(
      lockedPaths.filter((item) => /^(app|dev|domain|functions)\b|@lanyard|\/react-native$/.test(item)),
    ).toEqual([]);
  });

  it('contains the picture library as files, not as a link', () => {
    expect(lstatSync(path.join(outputDirectory, 'assets/pictures')).isDirectory()).toBe(true);
  });
});
