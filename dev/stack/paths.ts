import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
/** Ignored by git. Holds the data of `npm run dev`, logs and generated configuration. */
export const DATA_DIRECTORY = path.join(DEV_DIRECTORY, '.data');
