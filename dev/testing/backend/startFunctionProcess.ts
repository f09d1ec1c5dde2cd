import { execa } from 'execa';
import { UnsecuredJWT } from 'jose';

import { startHttpServer } from '../../servers/localServer';
import { createTokenCaller } from '../../stack/callFunction';
import { LOOPBACK_HOST } from '../../stack/constants';
import { DEV_DIRECTORY } from '../../stack/paths';
import { isResponding, waitUntil } from '../../stack/waitUntil';
import type { TestBackend } from './startTestBackend';

/** The Auth emulator's ID tokens are unsigned. It issues them for its default project only, so this builds one. */
async function createIdToken({ projectId, context }: TestBackend, uid: string): Promise<string> {
  await context.auth.importUsers([{ uid }]);
  return new UnsecuredJWT()
    .setSubject(uid)
    .setAudience(projectId)
    .setIssuer(`https://securetoken.google.com/${projectId}`)
    .setIssuedAt()
    .setExpirationTime('1h')
    .encode();
}

/** Serves the functions of `backend` over HTTP from a child process, so that a test can kill them in mid-request. */
export async function startFunctionProcess(backend: TestBackend, { isKilledBeforeCommit = false } = {}) {
  const { port, url, stop } = await startHttpServer({ host: LOOPBACK_HOST, port: 0 }, () => {});
  await stop();
  const preloadArguments = isKilledBeforeCommit ? ['--import', './testing/backend/killBeforeCommit.ts'] : [];
  const subprocess = execa(
    process.execPath,
    ['--import', 'tsx', ...preloadArguments, 'functionHost/main.ts'],
    {
      cwd: DEV_DIRECTORY,
      reject: false,
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...backend.environment,
        FUNCTIONS_PROJECT_ID: backend.projectId,
        FUNCTIONS_HOST: LOOPBACK_HOST,
        FUNCTIONS_PORT: String(port),
      },
    },
  );
  await waitUntil(() => isResponding(url), { description: 'the function process' });

  return {
    callAs: createTokenCaller(url, (userId) => createIdToken(backend, userId)),
    async kill() {
      subprocess.kill('SIGKILL');
      await subprocess;
    },
    /** After `isKilledBeforeCommit`, releases the dead process's locks, as Firestore does after a timeout. */
    async expireTransaction() {
      const transaction = (await subprocess).stdout.split('\n').at(-1);
      const databasePath = `projects/${backend.projectId}/databases/(default)`;
      const response = await fetch(
        `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${databasePath}/documents:rollback`,
        {
          method: 'POST',
          headers: { authorization: 'Bearer owner' },
          body: JSON.stringify({ transaction }),
        },
      );
      if (!response.ok)
        throw new Error(`rollback of transaction "${transaction}" returned ${response.status}`);
    },
  };
}
