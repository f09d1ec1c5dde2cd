import { createDirectory } from '@lanyard/domain/people/directory';
import { useMemo } from 'react';
import { useCrews, useJobRoles, useSites } from '../../../data/organisationQueries';
import { combineResults, withData } from '../../../data/queryResult';

export function useDirectory() {
  const result = combineResults({ sites: useSites(), crews: useCrews(), jobRoles: useJobRoles() });
  const { sites, crews, jobRoles } = result.data ?? {};
  const directory = useMemo(
    () => sites && crews && jobRoles && createDirectory(sites, crews, jobRoles),
    [sites, crews, jobRoles],
  );
  return withData(result, directory);
}
