import { hashKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { QueryResult } from '../../data/queryResult';
import { subscribeWithRestart } from '../../data/subscribeWithRestart';
import { useSavedQuery } from '../../data/useSavedQuery';
import { useServices } from '../../services/ServicesContext';
import { useSession } from '../../session/SessionContext';
import {
  type Employer,
  fetchTrainingPlan,
  listAssignmentQueries,
  takesTraining,
  trainingPlanSchema,
} from './trainingPlan';

/** The key names no organisation, so joining one never hides the saved copy of the others. */
const QUERY_KEY = ['trainingPlan'];

/** Returns the user's employers, sites and assignments, refreshed whenever those assignments change. */
export function useTrainingPlan(): QueryResult<Employer[]> {
  const { database } = useServices();
  const { userId, memberships } = useSession();
  const queryClient = useQueryClient();
  const assignmentQueries = memberships.filter(takesTraining).flatMap(listAssignmentQueries);
  const scopeHash = hashKey(assignmentQueries);

  const subscribe = useEffectEvent(() => {
    const refresh = () => void queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    const unsubscribeFunctions = assignmentQueries.map((query) =>
      subscribeWithRestart(database, query, ({ isFromCache }) => !isFromCache && refresh(), refresh),
    );
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  });
  useEffect(() => subscribe(), [scopeHash]);

  return useSavedQuery({
    queryKey: QUERY_KEY,
    schema: trainingPlanSchema,
    queryFn: () => fetchTrainingPlan(database, userId),
  });
}
