import { isShareActive, type PassportShare } from '@lanyard/domain/entities/passportShare';
import { withData, type QueryResult } from '../../../data/queryResult';
import { useNow } from '../../../data/useNow';
import { useShares } from '../passportQueries';

/** Returns the links that still work, newest first. */
export function useActiveShares(): QueryResult<PassportShare[]> {
  const now = useNow();
  const result = useShares();
  const activeShares = result.data
    ?.filter((share) => isShareActive(share, now))
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
  return withData(result, activeShares);
}
