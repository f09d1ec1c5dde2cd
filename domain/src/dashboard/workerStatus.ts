import { getLocalDate } from '../dates';
import type { Assignment, TargetType } from '../entities/assignment';
import type { Crew } from '../entities/crew';
import type { Membership } from '../entities/membership';
import type { Site } from '../entities/site';
import {
  createValidityTest,
  evaluateAssignment,
  isAssignedAtSite,
  isSatisfied,
  worksAtSite,
  type Requirement,
} from '../training/requirements';

/** A group of workers. A null `id` is the workers who have no crew, or no job role. */
export type Scope = { type: 'organisation' } | { type: TargetType | 'assignment'; id: string | null };

export type Clearance = 'cleared' | 'toDo' | 'overdue';

export interface ScopeStatus {
  readonly clearance: Clearance;
  readonly outstandingModuleIds: readonly string[];
}

export interface WorkerStatus {
  member: Membership;
  /** Has an entry for each scope that the worker is in. */
  statusesByScopeKey: Map<string, ScopeStatus>;
}

export interface TrainingPlan {
  assignments: Assignment[];
  crews: Crew[];
  /** Each site with its current calendar date. */
  sites: { site: Site; today: string }[];
}

export function getScopeKey(scope: Scope): string {
  return scope.type === 'organisation' ? scope.type : `${scope.type}:${scope.id ?? ''}`;
}

export function getSiteDates(sites: Site[], now: Date): TrainingPlan['sites'] {
  return sites.map((site) => ({ site, today: getLocalDate(now, site.timeZone) }));
}

/** Most statuses are this one, so they share it. */
const CLEARED: ScopeStatus = { clearance: 'cleared', outstandingModuleIds: [] };

function addOutstanding(
  status: ScopeStatus,
  { moduleId, status: requirementStatus }: Requirement,
): ScopeStatus {
  const { clearance, outstandingModuleIds: moduleIds } = status;
  return {
    clearance: clearance === 'overdue' || requirementStatus === 'overdue' ? 'overdue' : 'toDo',
    outstandingModuleIds: moduleIds.includes(moduleId) ? moduleIds : [...moduleIds, moduleId],
  };
}

/** What is the same for all of a site's workers, so that a worker's cost does not grow with the other sites. */
function createSitePlans({ sites, crews, assignments }: TrainingPlan) {
  return sites.map(({ site, today }) => ({
    site,
    today,
    crews: crews.filter(({ siteId }) => siteId === site.id),
    terms: assignments
      .filter(({ siteId }) => siteId === null || siteId === site.id)
      .map((assignment) => ({
        assignment,
        scopeKey: getScopeKey({ type: 'assignment', id: assignment.id }),
        isClearlyValid: createValidityTest(assignment, today),
      })),
  }));
}

/** A crew's status counts only its own site; a role's and the organisation's count every site of the plan. */
function getWorkerStatus(member: Membership, sitePlans: ReturnType<typeof createSitePlans>): WorkerStatus {
  const statusesByScopeKey = new Map<string, ScopeStatus>();
  const completions = Object.values(member.completionSummary);

  function enterScope(key: string): void {
    if (!statusesByScopeKey.has(key)) statusesByScopeKey.set(key, CLEARED);
  }

  for (const { site, today, crews, terms } of sitePlans) {
    if (!worksAtSite(member, site)) continue;
    const crew = crews.find(({ id }) => member.crewIds.includes(id));
    const siteScopeKeys = [
      getScopeKey({ type: 'organisation' }),
      getScopeKey({ type: 'site', id: site.id }),
      getScopeKey({ type: 'crew', id: crew?.id ?? null }),
      getScopeKey({ type: 'role', id: member.jobRoleId }),
    ];
    siteScopeKeys.forEach(enterScope);
    for (const { assignment, scopeKey, isClearlyValid } of terms) {
      if (!isAssignedAtSite(assignment, member, site.id)) continue;
      enterScope(scopeKey);
      if (completions.some(isClearlyValid)) continue;
      const requirement = evaluateAssignment(assignment, member, site, today);
      if (isSatisfied(requirement)) continue;
      for (const key of [scopeKey, ...siteScopeKeys]) {
        statusesByScopeKey.set(key, addOutstanding(statusesByScopeKey.get(key)!, requirement));
      }
    }
  }
  return { member, statusesByScopeKey };
}

/** Returns the function that evaluates a member against `plan`. It evaluates an unchanged membership only once. */
export function createStatusCalculator(plan: TrainingPlan): (member: Membership) => WorkerStatus {
  const sitePlans = createSitePlans(plan);
  const statusesByMember = new WeakMap<Membership, WorkerStatus>();
  return (member) => {
    const status = statusesByMember.get(member) ?? getWorkerStatus(member, sitePlans);
    statusesByMember.set(member, status);
    return status;
  };
}
