import { PROJECT_ID } from '@lanyard/dev/stack/constants';
import { getEmulatorEnvironment } from '@lanyard/dev/stack/environment';
import { assertQueriesIndexed } from '@lanyard/dev/testing/backend/indexCoverage';

import { ports } from './addresses';

/** Checks every query that the app and the functions made during the run. */
export default async function checkIndexCoverage() {
  Object.assign(process.env, getEmulatorEnvironment(ports));
  await assertQueriesIndexed(PROJECT_ID);
}
