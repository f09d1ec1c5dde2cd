import { submitCompletion, type CompletionSubmission } from '@lanyard/domain/api/records';
import { DEFAULT_TIME_ZONE } from '@lanyard/domain/dates';
import type { Attempt } from '@lanyard/domain/entities/attempt';
import type { Completion } from '@lanyard/domain/entities/completion';
import type { Membership } from '@lanyard/domain/entities/membership';
import type { ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import type { Organisation } from '@lanyard/domain/entities/organisation';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import { hashJson } from '@lanyard/domain/hash';
import {
  hashAttempt,
  hashCompletion,
  hashCompletionPersonalFields,
} from '@lanyard/domain/records/recordHashes';
import { resolveCompletionTime } from '@lanyard/domain/records/retention';
import type { Context } from '../../core/context';
import { createRefusal } from '../../core/feature';
import { createToken } from '../../core/random';
import { getModuleTitle } from './getModuleTitle';
import { readDocuments } from '../readDocuments';
import { signHash } from '../signing';

export type Workplace = Pick<Completion, 'siteId' | 'siteName' | 'timeZone' | 'crewName' | 'jobRoleName'>;

function resolveSiteId({ siteIds, pastSiteIds }: Membership, submittedSiteId: string | null): string | null {
  if (submittedSiteId === null) return siteIds.length === 1 ? siteIds[0]! : null;
  if ([...siteIds, ...pastSiteIds].includes(submittedSiteId)) return submittedSiteId;
  throw createRefusal(submitCompletion, 'site-not-joined', `caller never joined siteId "${submittedSiteId}"`);
}

export async function readWorkplace(
  { firestore, collections }: Context,
  membership: Membership,
  submittedSiteId: string | null,
): Promise<Workplace> {
  const siteId = resolveSiteId(membership, submittedSiteId);
  const [site, jobRole, ...crews] = await readDocuments(firestore, [
    siteId === null ? null : collections.sites.doc(siteId),
    membership.jobRoleId === null ? null : collections.jobRoles.doc(membership.jobRoleId),
    ...membership.crewIds.map((crewId) => collections.crews.doc(crewId)),
  ]);
  return {
    siteId,
    siteName: site?.name ?? null,
    timeZone: site?.timeZone ?? DEFAULT_TIME_ZONE,
    crewName: crews.find((crew) => crew?.siteId === siteId)?.name ?? null,
    jobRoleName: jobRole?.name ?? null,
  };
}

interface CompletionSources {
  submission: CompletionSubmission;
  attempt: Attempt;
  version: ModuleVersion;
  organisation: Organisation;
  membership: Membership;
  workplace: Workplace;
}

/** Takes the snapshot and signs its receipt. */
export async function createCompletion(
  context: Context,
  { submission, attempt, version, organisation, membership, workplace }: CompletionSources,
): Promise<Completion> {
  const times = { signedAt: submission.signedAt, receivedAt: context.getNow().toISOString() };
  const personalFields = {
    userId: membership.userId,
    workerName: membership.displayName,
    companyName: membership.companyName,
    location: submission.location,
    signatureHash: hashJson(submission.signature),
    salt: createToken(),
  };
  const snapshot: Omit<Completion, 'receipt' | 'status' | 'revocation'> = {
    id: submission.id,
    schemaVersion: SCHEMA_VERSION,
    orgId: organisation.id,
    organisationName: organisation.name,
    abn: organisation.abn,
    creatorEmailDomain: organisation.creatorEmailDomain,
    isSelfIssued: membership.role === 'admin',
    ...workplace,
    moduleId: version.moduleId,
    moduleVersionId: version.id,
    version: version.version,
    contentHash: version.contentHash,
    moduleTitle: getModuleTitle(version),
    localisedModuleTitle: getModuleTitle(version, attempt.language),
    pictureId: version.pictureId,
    language: attempt.language,
    translationState: version.translationStates[attempt.language] ?? 'source',
    attemptId: attempt.id,
    attemptHash: hashAttempt(attempt),
    scorePct: attempt.scorePct,
    declaration: submission.declaration,
    ...times,
    ...resolveCompletionTime({ ...times, publishedAt: version.publishedAt, timeZone: workplace.timeZone }),
    ...personalFields,
    personalHash: hashCompletionPersonalFields(personalFields),
  };
  const receipt = await signHash(context, 'lanyard-receipt', hashCompletion(snapshot));
  return { ...snapshot, receipt, status: 'verified', revocation: null };
}
