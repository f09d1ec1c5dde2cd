import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import type { Environment } from './environment';

/** Returns the variables of a dotenv file, or none when the file does not exist. */
export function readEnvironmentFile(filePath: string): Environment {
  return existsSync(filePath) ? { ...parseEnv(readFileSync(filePath, 'utf8')) } : {};
}
