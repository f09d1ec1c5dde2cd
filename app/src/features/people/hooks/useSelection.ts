import { useCallback, useState } from 'react';
import { useScreenHardwareBack } from '../../../navigation/useScreenHardwareBack';

/** `selectedIds` is null outside selection mode. Toggling an id enters that mode, and Android's back button ends it. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  const toggleId = useCallback((id: string) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);

  const endSelection = () => setSelectedIds(null);
  useScreenHardwareBack(selectedIds ? endSelection : undefined);

  return {
    selectedIds,
    toggleId,
    selectIds: (ids: string[]) => setSelectedIds(new Set(ids)),
    endSelection,
  };
}
