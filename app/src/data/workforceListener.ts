import { membershipSchema, type Membership } from '@lanyard/domain/entities/membership';
import type { DatabaseQuery, QueryFilter } from '../services/database/Database';
import type { Services } from '../services/Services';
import {
  subscribeToAllMemberships,
  subscribeToMemberships,
  type MembershipChanges,
} from './membershipSubscriptions';

const POLL_INTERVAL_MS = 30_000;

/** How long a change that the poll has seen may take to reach a healthy listener. */
const LISTENER_GRACE_MS = 3_000;

export interface WorkforceState {
  /** Undefined until the first complete snapshot. */
  members: Membership[] | undefined;
  isLive: boolean;
  error: unknown;
}

export interface WorkforceScope {
  orgId: string;
  /** Null for an admin, who sees every site. */
  siteIds: string[] | null;
}

function buildQuery({ orgId, siteIds }: WorkforceScope): DatabaseQuery {
  const where: QueryFilter[] = [['orgId', '==', orgId]];
  if (siteIds) where.push(['siteIds', 'array-contains-any', siteIds]);
  return { collection: 'memberships', where };
}

/** Keeps the memberships of `scope` in memory, and restarts a listener that has failed or stalled. */
export function startWorkforceListener(
  services: Pick<Services, 'api' | 'database'>,
  scope: WorkforceScope,
  onChange: (change: Partial<WorkforceState>) => void,
) {
  const query = buildQuery(scope);
  let members: Membership[] | undefined;
  let membersById = new Map<string, Membership>();
  let unsubscribe = () => {};
  let hasFailed = false;
  let isStopped = false;
  let graceTimer: ReturnType<typeof setTimeout> | undefined;

  function applyChanges({ written, removedIds, isFromCache }: MembershipChanges): void {
    for (const id of removedIds) membersById.delete(id);
    for (const member of written) membersById.set(member.id, member);
    // A new array has the whole workforce counted again.
    if (written.length > 0 || removedIds.length > 0) members = undefined;
    if (isFromCache) return onChange({ isLive: false });
    members ??= [...membersById.values()];
    onChange({ members, isLive: true, error: null });
  }

  function handleError(error: unknown): void {
    hasFailed = true;
    onChange({ isLive: false, error });
  }

  function restart(): void {
    unsubscribe();
    membersById = new Map();
    members = undefined;
    hasFailed = false;
    const observer = { onChanges: applyChanges, onError: handleError };
    // A worker can leave a supervisor's sites, which only a listener on the whole query reports.
    unsubscribe = scope.siteIds
      ? subscribeToMemberships(services.database, query, observer)
      : subscribeToAllMemberships(services, scope.orgId, observer);
  }

  /** Reads only the most recently changed membership. */
  async function poll(): Promise<void> {
    if (hasFailed) return restart();
    try {
      const [document] = await services.database.listDocuments({
        ...query,
        orderBy: [['updatedAt', 'desc']],
        limit: 1,
      });
      if (document === undefined || isStopped) return;
      const latest = membershipSchema.parse(document);
      graceTimer = setTimeout(() => {
        const hasLoaded = membersById.size > 0;
        if (hasLoaded && (membersById.get(latest.id)?.updatedAt ?? '') < latest.updatedAt) restart();
      }, LISTENER_GRACE_MS);
    } catch (error) {
      if (!isStopped) onChange({ error });
    }
  }

  restart();
  const pollTimer = setInterval(() => void poll(), POLL_INTERVAL_MS);

  return {
    poll,
    restartIfFailed(): void {
      if (hasFailed) restart();
    },
    stop(): void {
      isStopped = true;
      clearInterval(pollTimer);
      clearTimeout(graceTimer);
      unsubscribe();
    },
  };
}
