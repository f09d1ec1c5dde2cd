import { createPassportShare } from '@lanyard/domain/api/passport';
import { MAX_SHARED_RECORD_COUNT, type PassportShare } from '@lanyard/domain/entities/passportShare';
import type { PassportEntry } from '@lanyard/domain/passport/passport';
import { useState } from 'react';
import { useCallable } from '../../../data/useCallable';
import { useRequestIdGetter } from '../../../data/useRequestId';

export function useShareForm(currentEntries: PassportEntry[], onCreated: (share: PassportShare) => void) {
  const getRequestId = useRequestIdGetter();
  const [isPicking, setIsPicking] = useState(false);
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const creation = useCallable(createPassportShare);

  const currentIds = currentEntries.map(({ completion }) => completion.id);
  const completionIds = isPicking ? currentIds.filter((id) => pickedIds.includes(id)) : currentIds;
  const isOverLimit = completionIds.length > MAX_SHARED_RECORD_COUNT;

  return {
    isPicking,
    setIsPicking,
    completionIds,
    isOverLimit,
    isValid: completionIds.length > 0 && !isOverLimit,
    isPending: creation.isPending,
    error: creation.error,

    togglePicked(completionId: string): void {
      setPickedIds((ids) =>
        ids.includes(completionId) ? ids.filter((id) => id !== completionId) : [...ids, completionId],
      );
    },

    createShare(): void {
      const requestId = getRequestId(completionIds);
      creation.mutate({ requestId, completionIds }, { onSuccess: ({ share }) => onCreated(share) });
    },
  };
}

export type ShareForm = ReturnType<typeof useShareForm>;
