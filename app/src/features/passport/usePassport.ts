import { buildPassport, type Passport } from '@lanyard/domain/passport/passport';
import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { combineResults, withData, type QueryResult } from '../../data/queryResult';
import { useNow } from '../../data/useNow';
import { useMyCompletions } from '../../sync/useMyCompletions';
import { RECORD_CHECKS_QUERY_KEY, useRecordChecks } from './passportQueries';

/** Works from saved copies offline. Expiry is calculated on the phone, so it is right then too. */
export function usePassport(): QueryResult<Passport> {
  const queryClient = useQueryClient();
  const now = useNow();
  const completionsResult = useMyCompletions();
  const completions = completionsResult.data;
  const hasCompletions = completions !== undefined && completions.length > 0;
  const checksResult = useRecordChecks(hasCompletions);
  const checksById = checksResult.data;

  // A tab stays mounted, and an employer can change the terms meanwhile.
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: RECORD_CHECKS_QUERY_KEY, stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient]),
  );

  const passport = useMemo(() => {
    if (!completions || (hasCompletions && !checksById)) return undefined;
    return buildPassport(completions, checksById ?? {}, now);
  }, [completions, hasCompletions, checksById, now]);
  return withData(
    hasCompletions ? combineResults({ completionsResult, checksResult }) : completionsResult,
    passport,
  );
}
