import { attemptSchema, type Attempt } from '../entities/attempt';
import type { AuditEvent } from '../entities/auditEvent';
import { completionSchema, type Completion } from '../entities/completion';
import { calculateContentHash, type ModuleVersion } from '../entities/moduleVersion';
import type { Signature } from '../entities/signature';
import { hashJson } from '../hash';
import { createFindings, type Finding, type Problem } from './findings';
import { findPersonalFieldsProblem, isErased } from './personalFields';
import {
  ERASED_ATTEMPT_FIELDS,
  ERASED_COMPLETION_FIELDS,
  hashAttempt,
  hashAttemptPersonalFields,
  hashCompletion,
  hashCompletionPersonalFields,
  hashRevocation,
} from './recordHashes';
import { isCompletionRetained, isTimestampRetained } from './retention';
import { readSealedHash, type PublicKeys } from './seals';

// Records are passed as stored, unparsed: a tampered one need not match its type.

export interface VerificationOptions {
  publicKeys: PublicKeys;
  now: Date;
}

interface CompletionEvidence {
  signature: Signature | undefined;
  signedEvent: AuditEvent | undefined;
  revokedEvent: AuditEvent | undefined;
}

function isSignatureIntact(completion: Completion, signature: Signature | undefined): boolean {
  if (isErased(completion)) return signature === undefined;
  return (
    signature?.userId === completion.userId &&
    signature.orgId === completion.orgId &&
    hashJson(signature.content ?? {}) === completion.signatureHash
  );
}

function isStatusIntact(completion: Completion, revokedEvent: AuditEvent | undefined): boolean {
  const { status, revocation } = completion;
  if (!revokedEvent) return status === 'verified' && revocation === null;
  if (status !== 'revoked' || revocation === null) return false;
  // The revocation's hash is salted, so it cannot be recomputed after pseudonymisation.
  return isErased(completion)
    ? revocation.reason === null
    : hashRevocation(completion) === revokedEvent.payloadHash;
}

async function findCompletionProblem(
  completion: Completion,
  { signature, signedEvent, revokedEvent }: CompletionEvidence,
  { publicKeys, now }: VerificationOptions,
): Promise<Problem | null> {
  if (signedEvent?.orgId !== completion.orgId) return 'not-in-log';
  if (!completionSchema.safeParse(completion).success) return 'altered';

  const hash = hashCompletion(completion);
  const sealedHash = await readSealedHash('lanyard-receipt', completion.receipt, publicKeys);
  if (sealedHash === null) return 'seal-invalid';
  if (hash !== sealedHash) return 'altered';
  if (hash !== signedEvent.payloadHash) return 'not-in-log';

  const personalFieldsProblem = findPersonalFieldsProblem(completion, {
    erasedFields: ERASED_COMPLETION_FIELDS,
    matchesHash: hashCompletionPersonalFields(completion) === completion.personalHash,
    isRetained: isCompletionRetained(completion, now),
  });
  if (personalFieldsProblem) return personalFieldsProblem;
  if (!isSignatureIntact(completion, signature)) return 'signature-altered';
  return isStatusIntact(completion, revokedEvent) ? null : 'status-mismatch';
}

export async function verifyCompletion(
  completion: Completion,
  evidence: CompletionEvidence,
  options: VerificationOptions,
): Promise<Finding[]> {
  const problem = await findCompletionProblem(completion, evidence, options);
  return createFindings('completion', completion.id, problem, [
    completion.workerName,
    completion.moduleTitle,
  ]);
}

function findAttemptProblem(attempt: Attempt, event: AuditEvent | undefined, now: Date): Problem | null {
  if (event?.orgId !== attempt.orgId) return 'not-in-log';
  if (!attemptSchema.safeParse(attempt).success || hashAttempt(attempt) !== event.payloadHash)
    return 'altered';
  return findPersonalFieldsProblem(attempt, {
    erasedFields: ERASED_ATTEMPT_FIELDS,
    matchesHash: hashAttemptPersonalFields(attempt) === attempt.personalHash,
    isRetained: isTimestampRetained(attempt.receivedAt, now),
  });
}

export function getEventLabelParts(event: AuditEvent | undefined): unknown[] {
  return [event?.subject?.displayName, event?.details?.moduleTitle];
}

/** `event` is the attempt's `attempt.submitted` event. */
export function verifyAttempt(attempt: Attempt, event: AuditEvent | undefined, now: Date): Finding[] {
  return createFindings(
    'attempt',
    attempt.id,
    findAttemptProblem(attempt, event, now),
    getEventLabelParts(event),
  );
}

function findModuleVersionProblem(version: ModuleVersion, event: AuditEvent | undefined): Problem | null {
  if (event?.orgId !== version.orgId) return 'not-in-log';
  const hash = calculateContentHash(version);
  return hash === version.contentHash && hash === event.payloadHash ? null : 'altered';
}

/** `event` is the version's `module.published` event. */
export function verifyModuleVersion(version: ModuleVersion, event: AuditEvent | undefined): Finding[] {
  const problem = findModuleVersionProblem(version, event);
  return createFindings('moduleVersion', version.id, problem, getEventLabelParts(event));
}
