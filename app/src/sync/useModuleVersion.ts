import type { ModuleVersion } from '@lanyard/domain/entities/moduleVersion';

import type { QueryResult } from '../data/queryResult';
import { useSync } from './SyncContext';
import { useLocalFirstQuery } from './useLocalFirstQuery';

/** Returns the stored copy, else the server's. Either has been checked against its `contentHash`. */
export function useModuleVersion(moduleVersionId: string): QueryResult<ModuleVersion> {
  const { versions } = useSync();
  return useLocalFirstQuery(['moduleVersion', moduleVersionId], () => versions.getVersion(moduleVersionId));
}
