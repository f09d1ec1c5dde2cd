import { indexById } from '../collections';
import type { Crew } from '../entities/crew';
import type { JobRole } from '../entities/jobRole';
import type { Membership } from '../entities/membership';
import type { Site } from '../entities/site';

/** The unarchived sites, crews and job roles in a manager's scope. */
export interface Directory {
  sites: Site[];
  crews: Crew[];
  jobRoles: JobRole[];
  sitesById: Map<string, Site>;
  crewsById: Map<string, Crew>;
  jobRolesById: Map<string, JobRole>;
  siteIdsWithCrews: Set<string>;
}

export interface SitePlacement {
  site: Site;
  crew: Crew | undefined;
  /** The site has crews and the member is in none, as after answering "Not sure". */
  isCrewUnknown: boolean;
}

export interface Placement {
  sites: SitePlacement[];
  jobRole: JobRole | undefined;
  isJobRoleUnknown: boolean;
}

export function createDirectory(allSites: Site[], allCrews: Crew[], allJobRoles: JobRole[]): Directory {
  const sites = allSites.filter(({ archived }) => !archived);
  const sitesById = indexById(sites);
  const crews = allCrews.filter(({ archived, siteId }) => !archived && sitesById.has(siteId));
  const jobRoles = allJobRoles.filter(({ archived }) => !archived);
  return {
    sites,
    crews,
    jobRoles,
    sitesById,
    crewsById: indexById(crews),
    jobRolesById: indexById(jobRoles),
    siteIdsWithCrews: new Set(crews.map(({ siteId }) => siteId)),
  };
}

/** Resolves a member's ids. An archived site, crew or job role counts as none. */
export function getPlacement(member: Membership, directory: Directory): Placement {
  const crews = member.crewIds.map((id) => directory.crewsById.get(id));
  const sites = member.siteIds.flatMap((siteId) => {
    const site = directory.sitesById.get(siteId);
    const crew = crews.find((candidate) => candidate?.siteId === siteId);
    return site ? [{ site, crew, isCrewUnknown: !crew && directory.siteIdsWithCrews.has(siteId) }] : [];
  });
  const jobRole = member.jobRoleId === null ? undefined : directory.jobRolesById.get(member.jobRoleId);
  return { sites, jobRole, isJobRoleUnknown: !jobRole && sites.length > 0 && directory.jobRoles.length > 0 };
}

export function hasUnknownCrew({ sites }: Placement): boolean {
  return sites.some(({ isCrewUnknown }) => isCrewUnknown);
}

/** Counts the active members of each site, crew and job role, by its id. */
export function countMembersByGroupId(members: Membership[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { status, siteIds, crewIds, jobRoleId } of members) {
    if (status !== 'active') continue;
    for (const id of [...siteIds, ...crewIds, jobRoleId]) {
      if (id !== null) counts.set(id, (counts.get(id) ?? 0) + 1);
    }
  }
  return counts;
}

/** Leaves out the sites that are archived or outside the directory's scope. */
export function joinSiteNames(siteIds: string[], directory: Directory): string {
  return siteIds.flatMap((id) => directory.sitesById.get(id)?.name ?? []).join(', ');
}
