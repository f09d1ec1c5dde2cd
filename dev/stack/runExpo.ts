import { execa } from 'execa';

import { OFFLINE_EXPO_ENVIRONMENT, type Environment } from './environment';

/** Each Metro worker takes about 300 MB. */
const MAX_WORKER_COUNT = process.env.METRO_WORKERS || '2';

export function runExpo(projectDirectory: string, cliArguments: string[], environment: Environment = {}) {
  return execa('expo', [...cliArguments, '--max-workers', MAX_WORKER_COUNT], {
    cwd: projectDirectory,
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...OFFLINE_EXPO_ENVIRONMENT, EXPO_NO_TYPESCRIPT_SETUP: '1', BROWSER: 'none', ...environment },
  });
}
