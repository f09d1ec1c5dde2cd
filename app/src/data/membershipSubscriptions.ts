import type { ApiError } from '@lanyard/domain/api/callable';
import { listMemberships } from '@lanyard/domain/api/workforce';
import { unpackMemberships } from '@lanyard/domain/dashboard/packedMemberships';
import { membershipSchema, type Membership } from '@lanyard/domain/entities/membership';
import type { ApiClient } from '../services/api/ApiClient';
import type { Database, DatabaseQuery } from '../services/database/Database';
import type { Services } from '../services/Services';

export interface MembershipChanges {
  written: Membership[];
  removedIds: string[];
  isFromCache: boolean;
}

export interface MembershipObserver {
  onChanges(changes: MembershipChanges): void;
  onError(error: ApiError): void;
}

/** Returns the function that unsubscribes. */
export function subscribeToMemberships(
  database: Database,
  query: DatabaseQuery,
  { onChanges, onError }: MembershipObserver,
): () => void {
  return database.subscribeToQuery(
    query,
    ({ changes, isFromCache }) =>
      onChanges({
        written: changes.flatMap(({ type, document }) =>
          type === 'removed' ? [] : membershipSchema.parse(document),
        ),
        removedIds: changes.flatMap(({ type, id }) => (type === 'removed' ? id : [])),
        isFromCache,
      }),
    onError,
  );
}

async function readAllMemberships(api: ApiClient, orgId: string) {
  let page = await api.call(listMemberships, { orgId, cursor: null });
  const { completeUntil } = page;
  let memberships = unpackMemberships(page.memberships);
  while (page.nextCursor !== null) {
    page = await api.call(listMemberships, { orgId, cursor: page.nextCursor });
    memberships = memberships.concat(unpackMemberships(page.memberships));
  }
  return { memberships, completeUntil };
}

/**
 * For an admin. A listener would take many seconds to build its first snapshot of thousands of documents, so
 * this reads them through a callable and listens only for those written since. Every write must set
 * `updatedAt`, and the deletion of a membership that has not changed since the read goes unreported.
 */
export function subscribeToAllMemberships(
  { api, database }: Pick<Services, 'api' | 'database'>,
  orgId: string,
  observer: MembershipObserver,
): () => void {
  let unsubscribe = () => {};
  let isStopped = false;

  readAllMemberships(api, orgId).then(
    ({ memberships, completeUntil }) => {
      if (isStopped) return;
      observer.onChanges({ written: memberships, removedIds: [], isFromCache: false });
      const query: DatabaseQuery = {
        collection: 'memberships',
        where: [
          ['orgId', '==', orgId],
          ['updatedAt', '>=', completeUntil],
        ],
        orderBy: [['updatedAt', 'desc']],
      };
      unsubscribe = subscribeToMemberships(database, query, observer);
    },
    (error: ApiError) => {
      if (!isStopped) observer.onError(error);
    },
  );

  return () => {
    isStopped = true;
    unsubscribe();
  };
}
