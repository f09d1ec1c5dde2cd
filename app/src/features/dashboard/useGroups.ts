import type { TargetType } from '@lanyard/domain/entities/assignment';
import { useCrews, useJobRoles, useSites } from '../../data/organisationQueries';
import { combineResults, withData, type QueryResult } from '../../data/queryResult';

export interface Group {
  id: string;
  name: string;
  /** The site of a crew, when the organisation has several. */
  siteName?: string;
}

export type Groups = Record<TargetType, Group[]>;

/** Returns the open sites, crews and job roles that the manager can see. */
export function useGroups(): QueryResult<Groups> {
  const result = combineResults({ sites: useSites(), crews: useCrews(), jobRoles: useJobRoles() });
  if (!result.data) return withData<Groups>(result, undefined);

  const sites = result.data.sites.filter((site) => !site.archived);
  const crews = result.data.crews.flatMap(({ id, name, siteId, archived }) => {
    const site = sites.find((candidate) => candidate.id === siteId);
    return site && !archived ? { id, name, siteName: sites.length > 1 ? site.name : undefined } : [];
  });
  return withData(result, {
    site: sites,
    crew: crews,
    role: result.data.jobRoles.filter((role) => !role.archived),
  });
}

export function getGroupLabel({ name, siteName }: Group): string {
  return siteName ? `${name}, ${siteName}` : name;
}
