import { lookUpSiteCode } from '@lanyard/domain/api/organisation';
import type { Site } from '@lanyard/domain/entities/site';
import type { SiteModule } from '@lanyard/domain/organisation/siteModules';
import type { Query } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import { findDocument, getDocument, listDocuments } from '../core/documents';
import { defineHandler } from '../core/feature';
import { getMembershipReference, requireNotRemoved } from '../people/memberships';
import type { Group } from './groups';
import { resolveSiteCode } from './siteCodes';

async function listOptions<T extends Group>(query: Query<T, T>) {
  const groups = await listDocuments(query.where('archived', '==', false));
  return groups
    .map(({ id, name }) => ({ id, name }))
    .sort((first, second) => first.name.localeCompare(second.name));
}

async function listSiteModules(context: Context, site: Site): Promise<SiteModule[]> {
  const activeAssignments = context.collections.assignments
    .where('orgId', '==', site.orgId)
    .where('status', '==', 'active');
  const [siteAssignments, roleAssignments] = await Promise.all([
    listDocuments(activeAssignments.where('siteId', '==', site.id)),
    listDocuments(activeAssignments.where('targetType', '==', 'role')),
  ]);
  const assignments = [...siteAssignments, ...roleAssignments].sort((first, second) =>
    first.createdAt.localeCompare(second.createdAt),
  );
  const versionIds = [...new Set(assignments.map(({ moduleVersionId }) => moduleVersionId))];
  const versions = await Promise.all(
    versionIds.map((id) => getDocument(context.collections.moduleVersions.doc(id))),
  );

  return versions.map((version) => ({
    moduleId: version.moduleId,
    moduleVersionId: version.id,
    version: version.version,
    title: version.title,
    sourceLanguage: version.sourceLanguage,
    pictureId: version.pictureId,
    stepCount: version.steps.length,
    questionCount: version.questions.length,
    sizeBytes: version.media.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
    targets: assignments
      .filter(({ moduleVersionId }) => moduleVersionId === version.id)
      .map(({ targetType, targetId }) => ({ type: targetType, id: targetId })),
  }));
}

export const lookUpSiteCodeHandler = defineHandler(lookUpSiteCode, async ({ code }, context) => {
  const site = await resolveSiteCode(context, code);
  const [membership, organisation, crews, jobRoles, modules] = await Promise.all([
    findDocument(getMembershipReference(context, site.orgId, context.userId)),
    getDocument(context.collections.organisations.doc(site.orgId)),
    listOptions(context.collections.crews.where('siteId', '==', site.id)),
    listOptions(context.collections.jobRoles.where('orgId', '==', site.orgId)),
    listSiteModules(context, site),
  ]);
  requireNotRemoved(membership);

  return {
    organisation: {
      id: organisation.id,
      name: organisation.name,
      defaultLanguage: organisation.defaultLanguage,
    },
    site: { id: site.id, name: site.name },
    crews,
    jobRoles,
    modules,
    isJoined: membership?.siteIds.includes(site.id) ?? false,
    choices: {
      crewId: crews.find(({ id }) => membership?.crewIds.includes(id))?.id ?? null,
      jobRoleId: jobRoles.find(({ id }) => id === membership?.jobRoleId)?.id ?? null,
      companyName: membership?.companyName ?? null,
    },
  };
});
