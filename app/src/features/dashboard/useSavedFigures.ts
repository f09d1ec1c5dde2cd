import { figuresSchema, type Figures } from '@lanyard/domain/dashboard/figures';
import { useCallback } from 'react';
import { z } from 'zod';
import { useManagedOrganisation } from '../../session/SessionContext';
import { useUserStorage } from '../../session/UserScope';
import { CACHE_PREFIX } from '../../storage/jsonStorage';
import { useStoredValue } from '../../storage/useStoredValue';

const savedFiguresSchema = z.object({ figures: figuresSchema, updatedAt: z.string() });

/** `saved` is the copy that was on the device when the component mounted, so saving renders nothing again. */
export function useSavedFigures() {
  const storage = useUserStorage();
  const key = `${CACHE_PREFIX}figures/${useManagedOrganisation().orgId}`;
  const { value: saved } = useStoredValue(storage, key, savedFiguresSchema);

  const saveFigures = useCallback(
    (figures: Figures) => {
      // The figures are still shown when storage is full.
      storage.write(key, { figures, updatedAt: new Date().toISOString() }).catch(() => undefined);
    },
    [storage, key],
  );
  return { saved, saveFigures };
}
