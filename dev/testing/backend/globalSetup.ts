import { LOOPBACK_HOST } from '../../stack/constants';
import { startEmulators } from '../../stack/emulators';
import { getTestPorts, isUsingDevStack } from '../../stack/ports';
import { SetupError } from '../../stack/SetupError';
import { isResponding } from '../../stack/waitUntil';

/** Vitest global setup: provides the Auth and Firestore emulators for one run. */
export default async function setUpEmulators() {
  const ports = getTestPorts('vitest');
  if (!isUsingDevStack()) return (await startEmulators({ ports })).stop;

  if (!(await isResponding(`http://${LOOPBACK_HOST}:${ports.firestore}`))) {
    throw new SetupError(
      `USE_DEV_STACK=1, but no emulator answers on port ${ports.firestore}. Run "npm run dev".`,
    );
  }
}
