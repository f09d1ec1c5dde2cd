import { ApiError } from '@lanyard/domain/api/callable';

export const OFFLINE_ERROR = new ApiError('network', 'device is offline');

interface QueryState {
  refetch(): Promise<unknown>;
  /** The latest failure. With the status `success`, the data is a saved or earlier copy. */
  error: unknown;
}

export type QueryResult<T> = QueryState &
  ({ status: 'loading' | 'error'; data: undefined } | { status: 'success'; data: T });

type CombinedData<Results> = {
  [Name in keyof Results]: Results[Name] extends QueryResult<infer T> ? Exclude<T, undefined> : never;
};

/** Succeeds when every result has data. The `data` object is new on each call; its members are stable. */
export function combineResults<Results extends Record<string, QueryResult<unknown>>>(
  resultsByName: Results,
): QueryResult<CombinedData<Results>> {
  const results = Object.values(resultsByName);
  const refetch = () => Promise.all(results.map((result) => result.refetch()));
  const failedResult = results.find((result) => result.status === 'error');

  if (failedResult) return { status: 'error', data: undefined, error: failedResult.error, refetch };
  if (results.some((result) => result.status === 'loading')) {
    return { status: 'loading', data: undefined, error: null, refetch };
  }
  const entries = Object.entries(resultsByName).map(([name, result]) => [name, result.data]);
  const error = results.find((result) => result.error)?.error ?? null;
  return { status: 'success', data: Object.fromEntries(entries) as CombinedData<Results>, error, refetch };
}

/** Replaces the data of a successful result with a value derived from it. */
export function withData<T>(result: QueryResult<unknown>, data: T | undefined): QueryResult<T> {
  const { error, refetch } = result;
  if (data !== undefined) return { status: 'success', data, error, refetch };
  return { status: result.status === 'error' ? 'error' : 'loading', data: undefined, error, refetch };
}
