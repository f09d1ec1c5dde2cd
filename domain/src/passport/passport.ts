import { z } from 'zod';
import type { Completion } from '../entities/completion';
import { groupBy } from '../collections';
import { getStanding, OPEN_TERMS, recordTermsSchema, type RecordStatus } from './standing';

/** What only the server can tell about a completion. */
export const recordCheckSchema = z.object({ isIntact: z.boolean(), terms: recordTermsSchema });

export type RecordCheck = z.infer<typeof recordCheckSchema>;

/** `replaced` would be current, but a later completion of the same module stands for it. */
export type EntryStatus = RecordStatus | 'replaced' | 'unverified';

export interface PassportEntry {
  completion: Completion;
  status: EntryStatus;
  validUntil: string | null;
}

export interface Passport {
  /** Newest first. */
  currentEntries: PassportEntry[];
  /** `currentEntries` by organisation. */
  groups: { orgId: string; organisationName: string; entries: PassportEntry[] }[];
  otherEntries: PassportEntry[];
}

/** The server has just accepted a completion that it has not reported on yet. */
const NEW_RECORD_CHECK: RecordCheck = { isIntact: true, terms: OPEN_TERMS };

function compareNewestFirst(first: PassportEntry, second: PassportEntry): number {
  return second.completion.completedAt.localeCompare(first.completion.completedAt);
}

function isReplacedBy({ completion }: PassportEntry, { completion: other, status }: PassportEntry): boolean {
  if (status !== 'current' || other.moduleId !== completion.moduleId) return false;
  return other.version === completion.version
    ? other.completedAt > completion.completedAt
    : other.version > completion.version;
}

export function buildPassport(
  completions: Completion[],
  checksById: Record<string, RecordCheck>,
  now: Date,
): Passport {
  const checkedEntries = completions.map((completion): PassportEntry => {
    const { isIntact, terms } = checksById[completion.id] ?? NEW_RECORD_CHECK;
    return isIntact
      ? { completion, ...getStanding(completion, terms, now) }
      : { completion, status: 'unverified', validUntil: null };
  });
  const entries = checkedEntries
    .map((entry): PassportEntry => {
      const isReplaced =
        entry.status === 'current' && checkedEntries.some((other) => isReplacedBy(entry, other));
      return isReplaced ? { ...entry, status: 'replaced' } : entry;
    })
    .sort(compareNewestFirst);

  const currentEntries = entries.filter(({ status }) => status === 'current');
  return {
    currentEntries,
    groups: groupBy(currentEntries, ({ completion }) => completion.orgId).map((group) => {
      const { orgId, organisationName } = group[0].completion;
      return { orgId, organisationName, entries: group };
    }),
    otherEntries: entries.filter(({ status }) => status !== 'current'),
  };
}
