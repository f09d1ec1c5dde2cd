import { DAY_MS, getLocalDate } from '../dates';
import type { Membership } from '../entities/membership';
import { sortByText } from '../search';
import {
  getScopeKey,
  type Clearance,
  type Scope,
  type ScopeStatus,
  type TrainingPlan,
  type WorkerStatus,
} from './workerStatus';

export type WorkerFilter = Clearance | 'notCleared' | 'all';

export interface ListedWorker extends ScopeStatus {
  member: Membership;
  hasJoinedToday: boolean;
}

const CLEARANCE_ORDER: Clearance[] = ['overdue', 'toDo', 'cleared'];

export function matchesFilter(clearance: Clearance, filter: WorkerFilter): boolean {
  return filter === 'all' || filter === clearance || (filter === 'notCleared' && clearance !== 'cleared');
}

function hasJoinedToday(member: Membership, sites: TrainingPlan['sites']): boolean {
  return sites.some(({ site, today }) => {
    const joinedAt = member.siteJoinedAt[site.id];
    // Comparing instants first spares a time zone conversion for all but recent joiners.
    if (joinedAt === undefined || Date.parse(joinedAt) < Date.parse(today) - DAY_MS) return false;
    return getLocalDate(joinedAt, site.timeZone) === today;
  });
}

/** Returns the workers whom the figures of `scope` count, in no particular order. */
export function selectWorkers(workers: WorkerStatus[], plan: TrainingPlan, scope: Scope): ListedWorker[] {
  const scopeKey = getScopeKey(scope);
  const sites = scope.type === 'site' ? plan.sites.filter(({ site }) => site.id === scope.id) : plan.sites;

  return workers
    .filter(({ statusesByScopeKey }) => statusesByScopeKey.has(scopeKey))
    .map(({ member, statusesByScopeKey }) => ({
      ...statusesByScopeKey.get(scopeKey)!,
      member,
      hasJoinedToday: hasJoinedToday(member, sites),
    }));
}

/** Today's joiners come first, then the most urgent, then by name. */
export function sortWorkers(workers: ListedWorker[]): ListedWorker[] {
  return sortByText(workers, ({ member }) => member.displayName).sort(
    (first, second) =>
      Number(second.hasJoinedToday) - Number(first.hasJoinedToday) ||
      CLEARANCE_ORDER.indexOf(first.clearance) - CLEARANCE_ORDER.indexOf(second.clearance),
  );
}
