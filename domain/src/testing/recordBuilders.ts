import type { AttemptSubmission, CompletionSubmission } from '../api/records';
import type { Attempt } from '../entities/attempt';
import type { AuditEvent, PersonReference } from '../entities/auditEvent';
import type { Completion } from '../entities/completion';
import type { ModuleVersion } from '../entities/moduleVersion';
import type { DrawnSignature, Signature } from '../entities/signature';
import { hashJson } from '../hash';
import {
  hashAttempt,
  hashAttemptPersonalFields,
  hashCompletionPersonalFields,
  hashPerson,
} from '../records/recordHashes';
import { resolveCompletionTime } from '../records/retention';
import { buildAnswers, buildModuleVersion, buildQuestions } from './builders';

const SIGNED_AT = '2026-03-02T01:00:00.000Z';

/** A looping scrawl. Each `variant` has a different shape. */
export function buildDrawnSignature(variant = 0): DrawnSignature {
  const loopCount = 5 + (variant % 4);
  const points = Array.from({ length: 120 }, (_, index) => {
    const progress = index / 119;
    const angle = progress * loopCount * 2 * Math.PI;
    const amplitude = 14 + 34 * (1 - progress) ** 2 + 9 * Math.sin(angle / 2.7 + variant);
    return [50 + 220 * progress + 15 * Math.cos(angle), 78 - 14 * progress + amplitude * Math.sin(angle)];
  });
  return {
    type: 'drawn',
    width: 320,
    height: 160,
    strokes: [{ points: points.flat().map(Math.round) }, { points: [70, 130, 170, 116, 280, 108] }],
  };
}

/** Answers the first `correctCount` questions correctly: all of them by default. */
export function buildAttemptSubmission(
  version: ModuleVersion,
  { correctCount, ...fields }: Partial<AttemptSubmission> & { correctCount?: number } = {},
): AttemptSubmission {
  const finishedAt = fields.finishedAt ?? new Date().toISOString();
  return {
    id: crypto.randomUUID(),
    orgId: version.orgId,
    moduleVersionId: version.id,
    contentHash: version.contentHash,
    language: version.sourceLanguage,
    startedAt: new Date(Date.parse(finishedAt) - 240_000).toISOString(),
    finishedAt,
    deviceOffline: false,
    answers: buildAnswers(version.questions, { correctCount }),
    ...fields,
  };
}

/** A passed attempt, signed now. */
export function buildCompletionSubmission(
  version: ModuleVersion,
  fields: Partial<CompletionSubmission> = {},
): CompletionSubmission {
  const signedAt = fields.signedAt ?? new Date().toISOString();
  return {
    id: crypto.randomUUID(),
    attempt: buildAttemptSubmission(version, { finishedAt: signedAt }),
    siteId: null,
    declaration: 'I understood this induction',
    signature: buildDrawnSignature(),
    signedAt,
    location: null,
    ...fields,
  };
}

export function buildAttempt(fields: Partial<Attempt> = {}): Attempt {
  const attempt: Omit<Attempt, 'personalHash'> = {
    id: 'attempt1',
    schemaVersion: 1,
    orgId: 'org1',
    moduleId: 'module1',
    moduleVersionId: 'module1_v1',
    language: 'en',
    startedAt: '2026-03-02T00:55:00.000Z',
    finishedAt: '2026-03-02T00:59:00.000Z',
    receivedAt: SIGNED_AT,
    deviceOffline: false,
    answers: buildAnswers(buildQuestions(5)),
    scorePct: 100,
    passed: true,
    incorrectQuestionIds: [],
    isFirstAttempt: true,
    userId: 'user1',
    salt: 'attempt-salt',
    ...fields,
  };
  return { personalHash: hashAttemptPersonalFields(attempt), ...attempt };
}

/** Its `receipt` does not verify: submit a completion where that matters. */
export function buildCompletion(fields: Partial<Completion> = {}): Completion {
  const { moduleId = 'module1', version = 1, timeZone = 'Australia/Sydney' } = fields;
  const signedAt = fields.signedAt ?? fields.completedAt ?? SIGNED_AT;
  const moduleVersion = buildModuleVersion({ moduleId, version });
  const completion: Omit<Completion, 'personalHash'> = {
    id: 'completion1',
    schemaVersion: 1,
    orgId: 'org1',
    organisationName: 'Southbank Constructions',
    abn: null,
    creatorEmailDomain: 'example.com',
    isSelfIssued: false,
    siteId: 'site1',
    siteName: 'Harbour Tower',
    timeZone,
    crewName: null,
    jobRoleName: null,
    moduleId,
    moduleVersionId: moduleVersion.id,
    version,
    contentHash: moduleVersion.contentHash,
    moduleTitle: 'Working at heights',
    localisedModuleTitle: fields.moduleTitle ?? 'Working at heights',
    pictureId: 'ladder',
    language: 'en',
    translationState: 'source',
    attemptId: 'attempt1',
    attemptHash: hashAttempt(buildAttempt()),
    scorePct: 100,
    declaration: 'I understood this induction',
    signedAt,
    receivedAt: signedAt,
    ...resolveCompletionTime({ signedAt, receivedAt: signedAt, publishedAt: signedAt, timeZone }),
    userId: 'user1',
    workerName: 'Minh Nguyễn',
    companyName: null,
    location: null,
    signatureHash: hashJson(buildDrawnSignature()),
    salt: 'completion-salt',
    receipt: 'unsigned',
    status: 'verified',
    revocation:
      fields.status === 'revoked' ? { revokedAt: signedAt, reason: 'Signed by someone else' } : null,
    ...fields,
  };
  return { personalHash: hashCompletionPersonalFields(completion), ...completion };
}

export function buildSignature(fields: Partial<Signature> = {}): Signature {
  return {
    id: 'completion1',
    schemaVersion: 1,
    orgId: 'org1',
    userId: 'user1',
    content: buildDrawnSignature(),
    ...fields,
  };
}

export function buildPersonReference(displayName = 'Minh Nguyễn', userId = 'user1'): PersonReference {
  const fields = { userId, displayName, salt: 'person-salt' };
  return { ...fields, hash: hashPerson(fields) };
}

export function buildAuditEvent(fields: Partial<AuditEvent> = {}): AuditEvent {
  const { details = { moduleTitle: 'Working at heights', pictureId: 'ladder', scorePct: 100 } } = fields;
  return {
    id: 'event1',
    schemaVersion: 1,
    orgId: 'org1',
    type: 'completion.signed',
    entityId: 'completion1',
    at: SIGNED_AT,
    actor: buildPersonReference(),
    subject: buildPersonReference(),
    siteIds: ['site1'],
    details,
    payloadHash: hashJson(details),
    checkpointId: null,
    ...fields,
  };
}
