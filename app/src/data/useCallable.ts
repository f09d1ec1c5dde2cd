import type { Callable, RequestOf, ResponseOf } from '@lanyard/domain/api/callable';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';

const REFRESH_WAIT_MS = 2_000;

/**
 * Calls a function on the server. After a success every open query is refreshed, and the mutation waits
 * briefly for that, so the next screen already shows the change. Set `isReadOnly` for a call that changes
 * nothing that a query shows.
 */
export function useCallable<C extends Callable>(callable: C, { isReadOnly = false } = {}) {
  const { api } = useServices();
  const queryClient = useQueryClient();

  function refreshQueries(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, REFRESH_WAIT_MS);
      void queryClient.invalidateQueries().then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  return useMutation<ResponseOf<C>, Error, RequestOf<C>>({
    mutationFn: (request) => api.call(callable, request),
    onSuccess: isReadOnly ? undefined : refreshQueries,
  });
}
