import { afterAll, afterEach } from 'vitest';

import { getTestPorts } from '../../stack/ports';
import { assertQueriesIndexed } from './indexCoverage';
import { startTestBackend, type TestBackend } from './startTestBackend';

/**
 * Call once at the top of a test file: `const backend = await useTestBackend()`. The file has a database
 * of its own. Its documents persist between tests; the clock, faults, inbox and settings are reset.
 */
export async function useTestBackend(): Promise<TestBackend> {
  const backend = await startTestBackend(getTestPorts('vitest'));

  afterEach(async () => {
    backend.clock.reset();
    backend.inbox.clear();
    backend.setSettings();
    await backend.servers.clearFaults();
  });
  afterAll(() => assertQueriesIndexed(backend.projectId).finally(backend.stop));

  return backend;
}
