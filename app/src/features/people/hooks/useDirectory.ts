import { createDirectory } from '@lanyard/domain/people/directory';
import { useMemo } from 'react';
import { useCrews, useJobRoles, useSites } from '../../../data/organisationQueries';
import { combineResults, withData } from '../../../data/queryResult';

export function useDirectory() {
  const sites = useSites();
  const crews = useCrews();
  const jobRoles = useJobRoles();
  const directory = useMemo(
    () => sites.data && crews.data && jobRoles.data && createDirectory(sites.data, crews.data, jobRoles.data),
    [sites.data, crews.data, jobRoles.data],
  );
  return withData(combineResults({ sites, crews, jobRoles }), directory);
}
