import { z } from 'zod';
import { getLocalDate } from '../dates';
import type { Assignment } from '../entities/assignment';
import type { Completion } from '../entities/completion';
import { getValidUntil, isAssignedAtSite, type Trainee } from '../training/requirements';

/** What the issuer asks of a completion for it to count. */
export const recordTermsSchema = z.object({ minVersion: z.int(), validityMonths: z.int().nullable() });

export const recordStatusSchema = z.enum(['current', 'expired', 'redoRequired', 'revoked']);

export type RecordTerms = z.infer<typeof recordTermsSchema>;
export type RecordStatus = z.infer<typeof recordStatusSchema>;

export interface Standing {
  status: RecordStatus;
  /** The last valid day at the record's site. Null without an expiry, or when the record is void anyway. */
  validUntil: string | null;
}

export const OPEN_TERMS: RecordTerms = { minVersion: 1, validityMonths: null };

/**
 * Returns the assignments that the worker is held to now. Without any, it falls back to those of the record's
 * site, so that leaving an employer or archiving a module never makes an expired record current again.
 */
function selectAssignments(
  completion: Completion,
  trainee: Trainee | undefined,
  assignments: Assignment[],
): Assignment[] {
  const ofModule = assignments.filter(({ moduleId }) => moduleId === completion.moduleId);
  const assignedNow = ofModule.filter(
    (assignment) =>
      trainee?.status === 'active' && trainee.siteIds.some((id) => isAssignedAtSite(assignment, trainee, id)),
  );
  if (assignedNow.length > 0) return assignedNow;

  const atSite = ofModule.filter(({ siteId }) => siteId === null || siteId === completion.siteId);
  const candidates = atSite.length > 0 ? atSite : ofModule;
  const active = candidates.filter(({ status }) => status === 'active');
  if (active.length > 0) return active;
  return candidates.sort((first, second) => first.createdAt.localeCompare(second.createdAt)).slice(-1);
}

/** Returns the strictest terms that apply. `assignments` includes ended ones. */
export function resolveTerms(
  completion: Completion,
  trainee: Trainee | undefined,
  assignments: Assignment[],
): RecordTerms {
  const selected = selectAssignments(completion, trainee, assignments);
  const validities = selected.flatMap(({ validityMonths }) => validityMonths ?? []);
  return {
    minVersion: Math.max(OPEN_TERMS.minVersion, ...selected.map(({ minVersion }) => minVersion)),
    validityMonths: validities.length > 0 ? Math.min(...validities) : null,
  };
}

export function getStanding(completion: Completion, terms: RecordTerms, now: Date): Standing {
  if (completion.status === 'revoked') return { status: 'revoked', validUntil: null };
  if (completion.version < terms.minVersion) return { status: 'redoRequired', validUntil: null };
  if (terms.validityMonths === null) return { status: 'current', validUntil: null };

  const validUntil = getValidUntil(completion.completedAt, terms.validityMonths, completion.timeZone);
  const isExpired = getLocalDate(now, completion.timeZone) > validUntil;
  return { status: isExpired ? 'expired' : 'current', validUntil };
}
