import { createUniqueId } from '@lanyard/dev/testing/backend/fixtures';
import type { TestBackend } from '@lanyard/dev/testing/backend/startTestBackend';
import { buildTextPdf } from '@lanyard/dev/testing/documents/buildPdf';
import { uploadSourceDocument } from '@lanyard/dev/testing/documents/uploadSourceDocument';
import { buildMp4 } from '@lanyard/dev/testing/media/buildMp4';
import { createHandlerMediaStore, toBlob } from '@lanyard/dev/testing/media/createHandlerMediaStore';
import { createDraftModule } from '@lanyard/dev/testing/modules/createDraftModule';
import { createPassportShare } from '@lanyard/domain/api/passport';
import { saveSsoSettings, verifySsoDomain } from '@lanyard/domain/api/sso';
import { addTranslation, buildDraftContent } from '@lanyard/domain/testing/draftBuilders';
import { buildAttemptSubmission, buildCompletionSubmission } from '@lanyard/domain/testing/recordBuilders';
import type { RecordScenario } from '../../records/testing/recordScenario';

/** Stands for an id or a name that no earlier request has used, so that a request is never taken for a repeat. */
const UNIQUE = 'UNIQUE-VALUE';

export function fillUniqueValues(request: unknown): unknown {
  return JSON.parse(JSON.stringify(request).replaceAll(UNIQUE, () => createUniqueId('unique')));
}

/** Creates what the requests refer to. Whatever a request archives, ends or deletes is used by no other. */
async function createEntities(backend: TestBackend, scenario: RecordScenario) {
  const { fixtures, callAs } = backend;
  const { orgId, adminId, siteId, site, version } = scenario;
  const completion = await scenario.sign({}, adminId);
  const videoKey = `${orgId}/video`;
  await createHandlerMediaStore(backend, adminId).put(videoKey, toBlob(buildMp4(['avc1'])), 'video/mp4');
  const sso = {
    orgId,
    domain: 'employer.example',
    issuer: backend.servers.identityProvider.url,
    clientId: 'lanyard',
    clientSecret: 'secret',
  };
  await callAs(adminId, saveSsoSettings, sso);
  await callAs(adminId, verifySsoDomain, { orgId });
  const { share } = await callAs(adminId, createPassportShare, {
    requestId: 'share',
    completionIds: [completion.id],
  });

  return {
    sso,
    share,
    completionId: completion.id,
    videoKey,
    document: await uploadSourceDocument(backend, scenario, await buildTextPdf(1)),
    draft: await createDraftModule(backend, scenario),
    crewId: (await fixtures.createCrew(site)).id,
    jobRoleId: (await fixtures.createJobRole(orgId)).id,
    assignmentId: (await fixtures.assignModule(version, siteId)).id,
    spare: {
      ...(await fixtures.createSite(orgId, { name: 'Spare site' })),
      module: (await createDraftModule(backend, scenario)).request,
      deletableModule: (await createDraftModule(backend, scenario)).request,
      assignmentId: (await fixtures.assignModule(version, siteId)).id,
      userId: (await fixtures.createMember(orgId)).userId,
      completionId: (await scenario.sign({}, scenario.supervisorId)).id,
    },
  };
}

/** Returns a well-formed request of the scenario's admin for each callable, by name. */
export async function createSampleRequests(
  backend: TestBackend,
  scenario: RecordScenario,
): Promise<Record<string, object>> {
  const { orgId, adminId, workerId, siteId, siteCode, version } = scenario;
  const { sso, share, completionId, videoKey, document, draft, crewId, jobRoleId, assignmentId, spare } =
    await createEntities(backend, scenario);
  const named = { orgId, requestId: UNIQUE, name: UNIQUE };
  const organisation = { ...named, abn: '51 824 753 556', defaultLanguage: 'en' };
  const site = { ...named, siteId, timeZone: 'Australia/Perth' };
  const terms = {
    orgId,
    moduleVersionId: version.id,
    minVersion: 1,
    dueDate: '2030-01-01',
    validityMonths: 12,
  };
  const filters = {
    siteId,
    fromDate: '2020-01-01',
    toDate: '2090-01-01',
    moduleId: version.moduleId,
    userId: null,
  };
  const attempt = buildAttemptSubmission(version, { id: UNIQUE });
  const email = `${UNIQUE}@employer.example`;
  const { sourceDocumentId } = document;

  return {
    generateDraft: { orgId, sourceDocumentId, excludedPageNumbers: [2], language: 'en' },
    translateDraft: {
      orgId,
      sourceLanguage: 'en',
      targetLanguage: 'vi',
      texts: [{ key: 'title', text: 'Stop' }],
    },
    createAssignment: { ...terms, assignmentId: UNIQUE, targetType: 'crew', targetId: crewId },
    updateAssignment: { ...terms, assignmentId },
    endAssignment: { orgId, assignmentId: spare.assignmentId },
    getQuizResults: { orgId, moduleVersionId: version.id },
    requestMagicLink: { email, language: 'en' },
    redeemMagicLink: { token: 'unknown' },
    redeemSignInCode: { requestToken: 'unknown', code: 'ABCD EFGH' },
    extractDocumentText: document.request,
    createMediaUpload: { key: `${orgId}/${UNIQUE}`, mime: 'video/mp4', sizeBytes: 100 },
    finaliseMediaUpload: { key: videoKey },
    getMediaUrls: { orgId, keys: [videoKey] },
    deleteMedia: { key: videoKey },
    createModule: { orgId, moduleId: UNIQUE, content: addTranslation(buildDraftContent(), 'vi') },
    duplicateModule: { ...draft.request, newModuleId: UNIQUE, title: 'Copy' },
    publishModule: { ...draft.request, draftHash: draft.getDraftHash(), assignmentPolicy: 'move' },
    refreshModuleSummary: draft.request,
    transferDraftOwnership: { ...draft.request, ownerId: adminId },
    archiveModule: spare.module,
    restoreModule: spare.module,
    deleteModule: spare.deletableModule,
    createOrganisation: organisation,
    updateOrganisation: organisation,
    createSite: site,
    updateSite: site,
    regenerateSiteCode: { orgId, siteId: spare.site.id, code: spare.siteCode },
    createSitePoster: { orgId, siteId },
    createCrew: { ...named, siteId },
    renameCrew: { ...named, crewId },
    createJobRole: named,
    renameJobRole: { ...named, jobRoleId },
    setArchived: { orgId, entityType: 'site', entityId: spare.site.id, archived: true },
    lookUpSiteCode: { code: siteCode },
    joinSite: { code: siteCode, crewId, jobRoleId, companyName: 'Apex Labour' },
    checkPassport: {},
    createPassportShare: { requestId: UNIQUE, completionIds: [completionId] },
    revokePassportShare: { shareId: share.id },
    verifyPassport: { token: share.token },
    createCertificate: { completionId },
    updateMembers: { orgId, userIds: [workerId], change: { type: 'setCrew', siteId, crewId } },
    changeMemberRole: { orgId, userId: spare.userId, role: 'supervisor', siteIds: [siteId] },
    removeMember: { orgId, userId: spare.userId },
    reinstateMember: { orgId, userId: spare.userId },
    invitePeople: { orgId, emails: [email], role: 'worker', siteIds: [siteId] },
    withdrawInvitation: { orgId, invitationId: 'unknown' },
    acceptInvitations: {},
    updateProfile: { displayName: 'Alex Carter', preferredLanguage: 'en' },
    exportMyData: {},
    previewDeletion: {},
    deleteAccount: {},
    submitAttempt: attempt,
    submitCompletion: buildCompletionSubmission(version, {
      id: UNIQUE,
      attempt,
      location: { lat: -33.9, lng: 151.2 },
    }),
    submitRecords: {
      records: [
        { kind: 'attempt', request: attempt },
        { kind: 'completion', request: buildCompletionSubmission(version, { id: UNIQUE, attempt }) },
      ],
    },
    revokeCompletion: { orgId, completionId: spare.completionId, reason: 'Signed by someone else' },
    getRecordDetail: { orgId, completionId },
    startIntegrityCheck: { orgId },
    continueIntegrityCheck: { orgId, cursor: { phase: 'log', afterId: null } },
    listMemberships: { orgId, cursor: null },
    remindWorkers: { orgId, userIds: [workerId] },
    previewReport: { orgId, filters },
    listFormerNames: { orgId },
    exportReport: { orgId, filters, format: 'csv' },
    getSsoSettings: { orgId },
    saveSsoSettings: sso,
    verifySsoDomain: { orgId },
    removeSsoSettings: { orgId },
    startSsoSignIn: { email },
    finishSsoSignIn: {
      requestToken: 'unknown',
      callbackUrl: 'lanyard://sso?code=1',
      state: 'state',
      codeVerifier: 'v'.repeat(43),
      language: 'en',
    },
  };
}
