import { randomUUID } from 'node:crypto';
import {
  createCrew,
  createJobRole,
  createOrganisation,
  createSite,
  joinSite,
} from '@lanyard/domain/api/organisation';
import { changeMemberRole } from '@lanyard/domain/api/people';

import { getPastInstant, type DemoApi } from './demoApi';
import type { DemoOrganisation } from './organisations';

/** Old enough for twelve-month training to have expired. */
export const SETUP_DAYS_AGO = 400;

export type SeededOrganisation = Awaited<ReturnType<typeof seedOrganisation>>;

/** Creates an organisation with its admin, supervisor, sites, crews and job roles. */
export async function seedOrganisation(api: DemoApi, definition: DemoOrganisation) {
  const { name, emailDomain } = definition;
  const instant = getPastInstant(SETUP_DAYS_AGO);
  const callAs = api.createCallerAt(instant);

  const adminId = await api.createAccount(definition.admin, `admin@${emailDomain}`, instant);
  const { orgId } = await callAs(adminId, createOrganisation, {
    name,
    abn: null,
    defaultLanguage: 'en',
    requestId: randomUUID(),
  });
  const buildRequest = (entityName: string) => ({ orgId, name: entityName, requestId: randomUUID() });

  const sites = [];
  for (const { name: siteName, timeZone, crewNames } of definition.sites) {
    const { siteId, code } = await callAs(adminId, createSite, { ...buildRequest(siteName), timeZone });
    const crewIds = [];
    for (const crewName of crewNames) {
      crewIds.push((await callAs(adminId, createCrew, { ...buildRequest(crewName), siteId })).crewId);
    }
    sites.push({ siteId, code, crewIds });
  }

  const jobRoleIds = [];
  for (const jobRoleName of definition.jobRoleNames) {
    jobRoleIds.push((await callAs(adminId, createJobRole, buildRequest(jobRoleName))).jobRoleId);
  }

  const { siteId, code } = sites[0]!;
  const supervisorId = await api.createAccount(definition.supervisor, `supervisor@${emailDomain}`, instant);
  await callAs(supervisorId, joinSite, { code });
  await callAs(adminId, changeMemberRole, {
    orgId,
    userId: supervisorId,
    role: 'supervisor',
    siteIds: [siteId],
  });

  return { orgId, adminId, supervisorId, sites, jobRoleIds };
}
