import { membershipSchema, type Membership } from '@lanyard/domain/entities/membership';
import type { BulkQuery, Database } from '../services/database/Database';
import { subscribeToLargeQuery, type QueryChanges } from './subscribeToLargeQuery';

const POLL_INTERVAL_MS = 30_000;

/** How long a change that the poll has seen may take to reach a healthy listener. */
const LISTENER_GRACE_MS = 3_000;

export interface WorkforceState {
  /** Undefined until the first complete snapshot. */
  members: Membership[] | undefined;
  isLive: boolean;
  error: unknown;
}

/** Keeps the memberships of `query` in memory, and restarts a listener that has failed or stalled. */
export function startWorkforceListener(
  database: Database,
  { isLarge, ...query }: BulkQuery & { isLarge?: boolean },
  onChange: (change: Partial<WorkforceState>) => void,
) {
  let membersById = new Map<string, Membership>();
  let unsubscribe = () => {};
  let hasFailed = false;
  let isStopped = false;
  let graceTimer: ReturnType<typeof setTimeout> | undefined;

  function applySnapshot({ changes, isFromCache }: QueryChanges): void {
    for (const change of changes) {
      if (change.type === 'removed') membersById.delete(change.id);
      else membersById.set(change.id, membershipSchema.parse(change.document));
    }
    onChange(
      isFromCache ? { isLive: false } : { members: [...membersById.values()], isLive: true, error: null },
    );
  }

  function handleError(error: unknown): void {
    hasFailed = true;
    onChange({ isLive: false, error });
  }

  function restart(): void {
    unsubscribe();
    membersById = new Map();
    hasFailed = false;
    unsubscribe = isLarge
      ? subscribeToLargeQuery(database, query, applySnapshot, handleError)
      : database.subscribeToQuery(query, applySnapshot, handleError);
  }

  /** Reads only the most recently changed membership. */
  async function poll(): Promise<void> {
    if (hasFailed) return restart();
    try {
      const [document] = await database.listDocuments({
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
