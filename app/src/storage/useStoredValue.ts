import { useCallback, useEffect, useState } from 'react';
import type { z } from 'zod';
import type { JsonStorage } from './jsonStorage';

/**
 * Holds a preference in state and in storage. `value` is undefined when nothing is stored. A failed write
 * loses the preference at the next start, so this is not for a person's work.
 */
export function useStoredValue<T>(storage: JsonStorage, key: string, schema: z.ZodType<T>) {
  const [state, setState] = useState<{ value: T | undefined } | null>(null);

  useEffect(() => {
    void storage
      .read(key, schema)
      .catch(() => undefined)
      .then((value) => setState((current) => current ?? { value }));
  }, [storage, key, schema]);

  const setValue = useCallback(
    (value: T) => {
      setState({ value });
      storage.write(key, value).catch(() => undefined);
    },
    [storage, key],
  );

  return { isLoaded: state !== null, value: state?.value, setValue };
}
