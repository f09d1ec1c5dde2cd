import { randomUUID } from 'node:crypto';
import type { Assignment } from '@lanyard/domain/entities/assignment';
import type { Crew } from '@lanyard/domain/entities/crew';
import type { JobRole } from '@lanyard/domain/entities/jobRole';
import type { Membership } from '@lanyard/domain/entities/membership';
import type { ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import type { Organisation } from '@lanyard/domain/entities/organisation';
import type { Site, SiteCode } from '@lanyard/domain/entities/site';
import type { User } from '@lanyard/domain/entities/user';
import { SITE_CODE_LENGTH } from '@lanyard/domain/siteCode';
import * as builders from '@lanyard/domain/testing/builders';
import { createCode } from '@lanyard/functions/src/core/random';
import type { Firestore } from 'firebase-admin/firestore';

export function createUniqueId(prefix: string): string {
  return `${prefix}-${randomUUID().slice(0, 8)}`;
}

/** Returns functions that write test data straight to Firestore, with unique ids and no audit events. */
export function createFixtures(getFirestore: () => Firestore) {
  async function saveDocument<Document extends { id: string }>(collection: string, document: Document) {
    await getFirestore().collection(collection).doc(document.id).set(document);
    return document;
  }

  function createUser(fields: Partial<User> = {}) {
    const id = fields.id ?? createUniqueId('user');
    return saveDocument('users', builders.buildUser({ id, email: `${id}@example.com`, ...fields }));
  }

  /** Creates a membership, and its user unless `fields.userId` names one. */
  async function createMember(orgId: string, fields: Partial<Membership> = {}) {
    const membership = builders.buildMembership({
      orgId,
      userId: createUniqueId('user'),
      siteIds: [],
      ...fields,
    });
    const { userId, displayName, preferredLanguage, siteIds, createdAt } = membership;
    if (!fields.userId) await createUser({ id: userId, displayName, preferredLanguage });
    const siteJoinedAt =
      fields.siteJoinedAt ?? Object.fromEntries(siteIds.map((siteId) => [siteId, createdAt]));
    return saveDocument('memberships', { ...membership, siteJoinedAt });
  }

  async function createSite(orgId: string, fields: Partial<Site> = {}) {
    const site = await saveDocument(
      'sites',
      builders.buildSite({ id: createUniqueId('site'), orgId, ...fields }),
    );
    const { id: siteCode } = await saveDocument<SiteCode>('siteCodes', {
      id: createCode(SITE_CODE_LENGTH),
      schemaVersion: 1,
      orgId,
      siteId: site.id,
      isActive: true,
      createdAt: site.codeRotatedAt,
    });
    return { site, siteCode };
  }

  function createCrew({ id: siteId, orgId }: Site, fields: Partial<Crew> = {}) {
    return saveDocument(
      'crews',
      builders.buildCrew({ id: createUniqueId('crew'), orgId, siteId, ...fields }),
    );
  }

  function createJobRole(orgId: string, fields: Partial<JobRole> = {}) {
    return saveDocument('jobRoles', builders.buildJobRole({ id: createUniqueId('role'), orgId, ...fields }));
  }

  /** Writes a version and its module. Pass `moduleId` and `version` to add a version to a module. */
  async function publishModule(orgId: string, fields: Partial<ModuleVersion> = {}) {
    const version = builders.buildModuleVersion({ orgId, moduleId: createUniqueId('module'), ...fields });
    const module = builders.buildModule({
      id: version.moduleId,
      orgId,
      title: version.title[version.sourceLanguage],
      pictureId: version.pictureId,
      currentVersion: version.version,
      languageCount: version.languages.length,
    });
    await saveDocument('modules', module);
    return saveDocument('moduleVersions', version);
  }

  /** Assigns a version to a site, unless `fields` names another target. */
  function assignModule(
    { orgId, moduleId, version }: ModuleVersion,
    siteId: string,
    fields: Partial<Assignment> = {},
  ) {
    const id = createUniqueId('assignment');
    const assignment = builders.buildAssignment({
      id,
      orgId,
      moduleId,
      version,
      targetId: siteId,
      ...fields,
    });
    return saveDocument('assignments', assignment);
  }

  /** Creates an organisation with one site, an admin, and a supervisor and a worker of that site. */
  async function createOrganisation(fields: Partial<Organisation> = {}) {
    const orgId = fields.id ?? createUniqueId('org');
    const { site, siteCode } = await createSite(orgId);
    const [organisation, admin, supervisor, worker] = await Promise.all([
      saveDocument('organisations', builders.buildOrganisation({ id: orgId, ...fields })),
      createMember(orgId, { role: 'admin', displayName: 'Alex Carter' }),
      createMember(orgId, { role: 'supervisor', displayName: 'Sam Okafor', supervisedSiteIds: [site.id] }),
      createMember(orgId, { siteIds: [site.id] }),
    ]);
    const userIds = { adminId: admin.userId, supervisorId: supervisor.userId, workerId: worker.userId };
    return { orgId, organisation, siteId: site.id, site, siteCode, ...userIds };
  }

  /** Like `createOrganisation`, with a published module assigned to the site. */
  async function createOrganisationWithTraining(versionFields: Partial<ModuleVersion> = {}) {
    const fixture = await createOrganisation();
    const moduleVersion = await publishModule(fixture.orgId, versionFields);
    return { ...fixture, moduleVersion, assignment: await assignModule(moduleVersion, fixture.siteId) };
  }

  return {
    saveDocument,
    createUser,
    createMember,
    createSite,
    createCrew,
    createJobRole,
    publishModule,
    assignModule,
    createOrganisation,
    createOrganisationWithTraining,
  };
}

export type Fixtures = ReturnType<typeof createFixtures>;
