import { getLocalDate } from '../dates';
import type { Assignment } from '../entities/assignment';
import type { Crew } from '../entities/crew';
import type { Membership } from '../entities/membership';
import type { Site } from '../entities/site';
import {
  evaluateAssignment,
  isAssignedAtSite,
  isSatisfied,
  worksAtSite,
  type Requirement,
} from '../training/requirements';

/** A group of workers. A null `id` is the workers who have no crew, or no job role. */
export type Scope =
  | { type: 'organisation' }
  | { type: 'site' | 'assignment'; id: string }
  | { type: 'crew' | 'role'; id: string | null };

export type Clearance = 'cleared' | 'toDo' | 'overdue';

export interface ScopeStatus {
  clearance: Clearance;
  outstandingModuleIds: string[];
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

function addRequirement(status: ScopeStatus, requirement: Requirement): void {
  if (isSatisfied(requirement)) return;
  if (status.clearance !== 'overdue')
    status.clearance = requirement.status === 'overdue' ? 'overdue' : 'toDo';
  if (!status.outstandingModuleIds.includes(requirement.moduleId))
    status.outstandingModuleIds.push(requirement.moduleId);
}

/** A crew's status counts only its own site; a role's and the organisation's count every site of the plan. */
export function getWorkerStatus(member: Membership, plan: TrainingPlan): WorkerStatus {
  const statusesByScopeKey = new Map<string, ScopeStatus>();

  function enterScope(scope: Scope): ScopeStatus {
    const key = getScopeKey(scope);
    const status = statusesByScopeKey.get(key) ?? { clearance: 'cleared', outstandingModuleIds: [] };
    statusesByScopeKey.set(key, status);
    return status;
  }

  for (const { site, today } of plan.sites) {
    if (!worksAtSite(member, site)) continue;
    const crew = plan.crews.find(({ id, siteId }) => siteId === site.id && member.crewIds.includes(id));
    const siteStatuses = [
      enterScope({ type: 'organisation' }),
      enterScope({ type: 'site', id: site.id }),
      enterScope({ type: 'crew', id: crew?.id ?? null }),
      enterScope({ type: 'role', id: member.jobRoleId }),
    ];
    for (const assignment of plan.assignments) {
      if (!isAssignedAtSite(assignment, member, site.id)) continue;
      const requirement = evaluateAssignment(assignment, member, site, today);
      addRequirement(enterScope({ type: 'assignment', id: assignment.id }), requirement);
      for (const status of siteStatuses) addRequirement(status, requirement);
    }
  }
  return { member, statusesByScopeKey };
}

/** Returns `getWorkerStatus` for one plan, which evaluates an unchanged membership only once. */
export function createStatusCalculator(plan: TrainingPlan): (member: Membership) => WorkerStatus {
  const statusesByMember = new WeakMap<Membership, WorkerStatus>();
  return (member) => {
    const status = statusesByMember.get(member) ?? getWorkerStatus(member, plan);
    statusesByMember.set(member, status);
    return status;
  };
}
