import { cp, readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseSettings } from '@lanyard/functions/src/core/settings';

import { ROOT_DIRECTORY } from '../stack/paths';
import { readEnvironmentFile } from '../stack/readEnvironmentFile';

const FUNCTIONS_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions');

/** Copies each `functions/.env.<project id>` to where the Firebase CLI reads it. Throws on an invalid one. */
export async function copyDeploymentSettings(outputDirectory: string): Promise<void> {
  const fileNames = (await readdir(FUNCTIONS_DIRECTORY)).filter((name) =>
    /^\.env\.(?!example$|local$)/.test(name),
  );
  for (const fileName of fileNames) {
    const filePath = path.join(FUNCTIONS_DIRECTORY, fileName);
    console.log(`Checking functions/${fileName}`);
    parseSettings(readEnvironmentFile(filePath));
    await cp(filePath, path.join(outputDirectory, fileName));
  }
}
