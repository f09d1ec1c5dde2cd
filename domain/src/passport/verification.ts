import { z } from 'zod';
import { DEFAULT_TIME_ZONE } from '../dates';
import type { Completion } from '../entities/completion';
import { dateSchema, timestampSchema } from '../fields';
import type { PictureId } from '../pictures/pictureLibrary';
import { groupBy } from '../collections';
import { getStanding, recordStatusSchema, type RecordTerms } from './standing';

const verifiedRecordSchema = z.object({
  moduleTitle: z.string(),
  pictureId: z.string().nullable(),
  completedDate: dateSchema,
  validUntil: dateSchema.nullable(),
  status: recordStatusSchema,
  isSelfIssued: z.boolean(),
  /** The name at signing, where it differs from the verification's `workerName`. */
  otherName: z.string().nullable(),
});

const issuerSchema = z.object({
  name: z.string(),
  abn: z.string().nullable(),
  creatorEmailDomain: z.string(),
  records: z.array(verifiedRecordSchema),
});

/** Everything that a verifier learns. It holds no id, score, answer, signature, address or location. */
export const verificationSchema = z.object({
  /** The name at the latest signing. Null when no record passed its check. */
  workerName: z.string().nullable(),
  hasProfileNameChanged: z.boolean(),
  issuers: z.array(issuerSchema),
  /** Records that are missing or failed their check. Nothing in them can be trusted, so nothing is shown. */
  unverifiedCount: z.int(),
  checkedAt: timestampSchema,
  expiresAt: timestampSchema,
  /** The zone of the latest record's site. */
  timeZone: z.string(),
});

export type VerifiedRecord = z.infer<typeof verifiedRecordSchema>;
export type Issuer = z.infer<typeof issuerSchema>;
export type Verification = z.infer<typeof verificationSchema>;

/** Tick characters, which could pass for the verified tick, and controls that reorder text. */
const MISLEADING_CHARACTER_PATTERN =
  /[\u2611\u2705\u2713\u2714\u{1F5F8}\u{1F5F9}]\uFE0F?|[\u202A-\u202E\u2066-\u2069]/gu;

const TICK_PICTURE_ID: PictureId = 'tick';

function removeMisleadingCharacters(text: string): string {
  return text.replace(MISLEADING_CHARACTER_PATTERN, '').trim();
}

function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

interface IntactRecord {
  completion: Completion;
  terms: RecordTerms;
}

interface VerificationSources {
  intactRecords: IntactRecord[];
  sharedCount: number;
  profileName: string;
  expiresAt: string;
  now: Date;
}

function describeRecord({ completion, terms }: IntactRecord, workerName: string, now: Date): VerifiedRecord {
  const signedName = completion.workerName ?? '';
  return {
    moduleTitle: removeMisleadingCharacters(completion.moduleTitle),
    pictureId: completion.pictureId === TICK_PICTURE_ID ? null : completion.pictureId,
    completedDate: completion.completedDate,
    ...getStanding(completion, terms, now),
    isSelfIssued: completion.isSelfIssued,
    otherName: isSameName(signedName, workerName) ? null : removeMisleadingCharacters(signedName),
  };
}

/** An organisation that changed its name or ABN is listed once for each, as it was at signing. */
function getIssuerKey({ completion }: IntactRecord): string {
  return JSON.stringify([completion.orgId, completion.organisationName, completion.abn]);
}

export function buildVerification(sources: VerificationSources): Verification {
  const { sharedCount, profileName, expiresAt, now } = sources;
  const records = [...sources.intactRecords].sort((first, second) =>
    second.completion.completedAt.localeCompare(first.completion.completedAt),
  );
  const latest = records[0]?.completion;
  const workerName = latest?.workerName ?? '';

  return {
    workerName: latest ? removeMisleadingCharacters(workerName) : null,
    hasProfileNameChanged: latest !== undefined && !isSameName(workerName, profileName),
    issuers: groupBy(records, getIssuerKey).map((group) => {
      const { organisationName, abn, creatorEmailDomain } = group[0].completion;
      return {
        name: removeMisleadingCharacters(organisationName),
        abn,
        creatorEmailDomain,
        records: group.map((record) => describeRecord(record, workerName, now)),
      };
    }),
    unverifiedCount: sharedCount - records.length,
    checkedAt: now.toISOString(),
    expiresAt,
    timeZone: latest?.timeZone ?? DEFAULT_TIME_ZONE,
  };
}

export interface VerificationSummary {
  /** `success` only when every record is current and all were signed under one name. */
  tone: 'success' | 'warning' | 'danger';
  currentCount: number;
  totalCount: number;
  selfIssuedCount: number;
  hasSeveralNames: boolean;
}

export function summariseVerification({ issuers, unverifiedCount }: Verification): VerificationSummary {
  const records = issuers.flatMap((issuer) => issuer.records);
  const currentCount = records.filter(({ status }) => status === 'current').length;
  const totalCount = records.length + unverifiedCount;
  const hasSeveralNames = records.some(({ otherName }) => otherName !== null);
  const toneWithCurrentRecords = currentCount === totalCount && !hasSeveralNames ? 'success' : 'warning';
  return {
    tone: currentCount === 0 ? 'danger' : toneWithCurrentRecords,
    currentCount,
    totalCount,
    selfIssuedCount: records.filter(({ isSelfIssued }) => isSelfIssued).length,
    hasSeveralNames,
  };
}
