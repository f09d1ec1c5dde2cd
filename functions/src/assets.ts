import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

/**
 * Returns the path of a file or directory in `functions/assets/`. The build copies that directory to the
 * same location relative to the bundle, so this module must stay directly inside `src/`.
 */
export function getAssetPath(relativePath: string): string {
  return fileURLToPath(new URL(`../assets/${relativePath}`, import.meta.url));
}

/** Returns the path of a file of an npm dependency, such as a font. Deployment installs every dependency. */
export function getPackageFilePath(specifier: string): string {
  return createRequire(import.meta.url).resolve(specifier);
}
