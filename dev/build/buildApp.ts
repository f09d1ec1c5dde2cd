import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_ID } from '../stack/constants';
import type { Environment } from '../stack/environment';
import { ROOT_DIRECTORY } from '../stack/paths';
import { readEnvironmentFile } from '../stack/readEnvironmentFile';
import { runExpo } from '../stack/runExpo';
import { assertNoDevSources } from './findDevSources';

const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'app');
const PLATFORMS = ['ios', 'android'];

/** Exports the Hermes bundles to app/dist, and checks that they hold nothing from dev/. */
export async function buildApp(platforms = PLATFORMS): Promise<void> {
  const platformArguments = platforms.flatMap((platform) => ['--platform', platform]);
  await runExpo(APP_DIRECTORY, ['export', ...platformArguments, '--source-maps'], getBuildSettings());
  for (const platform of platforms) await verifyBundle(platform);
}

/** Without any setting the build only proves that the app compiles. A partial set fails in app.config.ts. */
function getBuildSettings(): Environment {
  const settings = { ...readEnvironmentFile(path.join(APP_DIRECTORY, '.env.local')), ...process.env };
  if (Object.keys(settings).some((name) => name.startsWith('EXPO_PUBLIC_'))) return settings;

  console.log('No EXPO_PUBLIC_ setting is set. Using app/.env.example: these bundles are not for release.');
  return readEnvironmentFile(path.join(APP_DIRECTORY, '.env.example'));
}

export async function findBundlePath(platform: string): Promise<string> {
  const directory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  const fileName = (await readdir(directory)).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`No Hermes bundle was written to ${directory}.`);
  return path.join(directory, fileName);
}

async function verifyBundle(platform: string) {
  const bundlePath = await findBundlePath(platform);
  const bytecode = await readFile(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  // The check below is void unless the source map names files from the repository root.
  if (!sources.includes('/app/src/App.tsx'))
    throw new Error(`The ${platform} source map lacks /app/src/App.tsx.`);
  assertNoDevSources(platform, sources);
  if (bytecode.includes(PROJECT_ID)) throw new Error(`The ${platform} bundle contains "${PROJECT_ID}".`);

  const sizeMb = (bytecode.length / 1e6).toFixed(1);
  console.log(`${platform}: ${sizeMb} MB of Hermes bytecode from ${sources.length} files, none from dev/.`);
}
