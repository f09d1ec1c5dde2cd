import { addDaysToDate, addMonthsToDate, getLocalDate } from '../dates';
import type { Assignment } from '../entities/assignment';
import type { CompletionSummaryEntry, Membership } from '../entities/membership';
import type { Site } from '../entities/site';

const REFRESHER_NOTICE_DAYS = 30;

/** Covers a time zone's offset, and the days that clamping to a shorter month removes. */
const EXPIRY_MARGIN_DAYS = 5;

export type Trainee = Pick<Membership, 'status' | 'siteIds' | 'crewIds' | 'jobRoleId' | 'completionSummary'>;
export type TrainingSite = Pick<Site, 'id' | 'timeZone' | 'archived'>;

/** `refresherDue` is still valid, and expires within 30 days. */
export type RequirementStatus = 'complete' | 'refresherDue' | 'outstanding' | 'overdue';

/** One module that a member must hold, under the strictest terms of the assignments that ask for it. */
export interface Requirement {
  moduleId: string;
  moduleVersionId: string;
  version: number;
  status: RequirementStatus;
  /** The due date of outstanding training, or the last valid day of training that needs a refresher. */
  dueDate: string | null;
  /** The last valid day of `completion`, in the site's time zone. */
  validUntil: string | null;
  /** The latest completion of an accepted version. It may have expired. */
  completion: CompletionSummaryEntry | null;
  assignmentIds: string[];
  siteIds: string[];
}

export function isSatisfied(requirement: Pick<Requirement, 'status'>): boolean {
  return requirement.status === 'complete' || requirement.status === 'refresherDue';
}

export function isAssignedAtSite(assignment: Assignment, trainee: Trainee, siteId: string): boolean {
  if (assignment.status !== 'active') return false;
  switch (assignment.targetType) {
    case 'site':
      return assignment.targetId === siteId;
    case 'crew':
      return assignment.siteId === siteId && trainee.crewIds.includes(assignment.targetId);
    case 'role':
      return assignment.targetId === trainee.jobRoleId;
  }
}

/** Returns the last day on which a completion is valid. */
export function getValidUntil(completedAt: string, validityMonths: number, timeZone: string): string {
  return addMonthsToDate(getLocalDate(completedAt, timeZone), validityMonths);
}

function isAccepted(entry: CompletionSummaryEntry, assignment: Assignment): boolean {
  return entry.moduleId === assignment.moduleId && entry.version >= assignment.minVersion;
}

/**
 * Returns a test that passes only for a completion that satisfies `assignment` on `today`, in any time zone.
 * It fails near the expiry, where `evaluateAssignment` must decide, and so needs no time zone conversion.
 */
export function createValidityTest(assignment: Assignment, today: string) {
  const { validityMonths } = assignment;
  const earliestDate =
    validityMonths === null ? '' : addDaysToDate(addMonthsToDate(today, -validityMonths), EXPIRY_MARGIN_DAYS);
  return (entry: CompletionSummaryEntry) =>
    isAccepted(entry, assignment) && entry.completedAt >= earliestDate;
}

function findLatestCompletion(trainee: Trainee, assignment: Assignment): CompletionSummaryEntry | null {
  let latest: CompletionSummaryEntry | null = null;
  for (const entry of Object.values(trainee.completionSummary)) {
    if (!isAccepted(entry, assignment)) continue;
    if (latest === null || entry.completedAt > latest.completedAt) latest = entry;
  }
  return latest;
}

/** Evaluates one assignment at a site whose calendar date is `today`. */
export function evaluateAssignment(
  assignment: Assignment,
  trainee: Trainee,
  site: TrainingSite,
  today: string,
): Requirement {
  const completion = findLatestCompletion(trainee, assignment);
  const validUntil =
    completion && assignment.validityMonths !== null
      ? getValidUntil(completion.completedAt, assignment.validityMonths, site.timeZone)
      : null;
  return {
    moduleId: assignment.moduleId,
    moduleVersionId: assignment.moduleVersionId,
    version: assignment.version,
    ...getStatus(completion !== null, validUntil, assignment.dueDate, today),
    validUntil,
    completion,
    assignmentIds: [assignment.id],
    siteIds: [site.id],
  };
}

function getStatus(
  hasCompletion: boolean,
  validUntil: string | null,
  assignedDueDate: string | null,
  today: string,
): Pick<Requirement, 'status' | 'dueDate'> {
  if (hasCompletion && validUntil === null) return { status: 'complete', dueDate: null };
  if (validUntil !== null && today <= validUntil) {
    const isRefresherDue = addDaysToDate(today, REFRESHER_NOTICE_DAYS) >= validUntil;
    return isRefresherDue
      ? { status: 'refresherDue', dueDate: validUntil }
      : { status: 'complete', dueDate: null };
  }
  // Expired training was due on its last valid day, unless the assignment allows longer.
  const dueDate =
    [validUntil, assignedDueDate]
      .filter((date) => date !== null)
      .sort()
      .at(-1) ?? null;
  return { status: dueDate !== null && today > dueDate ? 'overdue' : 'outstanding', dueDate };
}

const STATUSES_BY_URGENCY: RequirementStatus[] = ['overdue', 'outstanding', 'refresherDue', 'complete'];
const LAST_DATE = '9999-12-31';

/** Orders by status, then by the earlier due date, then by the earlier expiry. */
export function compareUrgency(first: Requirement, second: Requirement): number {
  return (
    STATUSES_BY_URGENCY.indexOf(first.status) - STATUSES_BY_URGENCY.indexOf(second.status) ||
    compareDates(first.dueDate, second.dueDate) ||
    compareDates(first.validUntil, second.validUntil)
  );
}

function compareDates(first: string | null, second: string | null): number {
  return Date.parse(first ?? LAST_DATE) - Date.parse(second ?? LAST_DATE);
}

/** Keeps the more urgent terms, and the later version because it satisfies both. */
function mergeRequirements(first: Requirement, second: Requirement): Requirement {
  const stricter = compareUrgency(first, second) <= 0 ? first : second;
  const later = first.version >= second.version ? first : second;
  return {
    ...stricter,
    moduleVersionId: later.moduleVersionId,
    version: later.version,
    assignmentIds: [...new Set([...first.assignmentIds, ...second.assignmentIds])],
    siteIds: [...new Set([...first.siteIds, ...second.siteIds])],
  };
}

/** Merges requirements for the same module into one. */
export function mergeByModule(requirements: Requirement[]): Requirement[] {
  const requirementsByModuleId = new Map<string, Requirement>();
  for (const requirement of requirements) {
    const existing = requirementsByModuleId.get(requirement.moduleId);
    requirementsByModuleId.set(
      requirement.moduleId,
      existing ? mergeRequirements(existing, requirement) : requirement,
    );
  }
  return [...requirementsByModuleId.values()];
}

export function worksAtSite(trainee: Trainee, site: TrainingSite): boolean {
  return trainee.status === 'active' && !site.archived && trainee.siteIds.includes(site.id);
}

/** Returns what the member must hold to be cleared for one site. */
export function getSiteRequirements(
  trainee: Trainee,
  assignments: Assignment[],
  site: TrainingSite,
  now: Date,
): Requirement[] {
  if (!worksAtSite(trainee, site)) return [];
  const today = getLocalDate(now, site.timeZone);
  return mergeByModule(
    assignments
      .filter((assignment) => isAssignedAtSite(assignment, trainee, site.id))
      .map((assignment) => evaluateAssignment(assignment, trainee, site, today)),
  );
}

/** Returns the member's training across the sites of one organisation, most urgent first. */
export function getRequirements(
  trainee: Trainee,
  assignments: Assignment[],
  sites: TrainingSite[],
  now: Date,
): Requirement[] {
  const requirements = sites.flatMap((site) => getSiteRequirements(trainee, assignments, site, now));
  return mergeByModule(requirements).sort(compareUrgency);
}
