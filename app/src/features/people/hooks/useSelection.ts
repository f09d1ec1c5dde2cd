import { useCallback, useState } from 'react';

/** `selectedIds` is null outside selection mode. Toggling an id enters that mode. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  const toggleId = useCallback((id: string) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);

  return {
    selectedIds,
    toggleId,
    selectIds: (ids: string[]) => setSelectedIds(new Set(ids)),
    endSelection: () => setSelectedIds(null),
  };
}
