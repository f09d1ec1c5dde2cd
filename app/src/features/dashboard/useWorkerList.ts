import {
  matchesFilter,
  selectWorkers,
  sortWorkers,
  type WorkerFilter,
} from '@lanyard/domain/dashboard/workerList';
import type { Scope } from '@lanyard/domain/dashboard/workerStatus';
import { createSearchMatcher } from '@lanyard/domain/search';
import { useDeferredValue, useMemo, useState } from 'react';
import { withData } from '../../data/queryResult';
import { useTrainingFigures } from './TrainingFiguresProvider';

/** `scope` must keep its identity between renders. */
export function useWorkerList(scope: Scope, initialFilter: WorkerFilter) {
  const { statuses } = useTrainingFigures();
  const [filter, setFilter] = useState(initialFilter);
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const { data } = statuses;

  const allWorkers = useMemo(
    () => data && sortWorkers(selectWorkers(data.workers, data.plan, scope)),
    [data, scope],
  );
  const workers = useMemo(() => {
    const matchesSearch = createSearchMatcher(deferredSearchText);
    return allWorkers?.filter(
      ({ clearance, member }) =>
        matchesFilter(clearance, filter) &&
        matchesSearch(`${member.displayName} ${member.companyName ?? ''}`),
    );
  }, [allWorkers, filter, deferredSearchText]);

  return {
    result: withData(statuses, workers),
    membersToRemind:
      workers?.filter(({ clearance }) => clearance !== 'cleared').map(({ member }) => member) ?? [],
    countWorkers: (countedFilter: WorkerFilter) =>
      allWorkers?.filter(({ clearance }) => matchesFilter(clearance, countedFilter)).length ?? 0,
    filter,
    setFilter,
    searchText,
    setSearchText,
  };
}

export type WorkerListState = ReturnType<typeof useWorkerList>;
