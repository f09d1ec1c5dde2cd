import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';

interface SelectButtonProps {
  visibleIds: string[];
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  onSelect: (ids: string[]) => void;
}

/** Starts a selection, then alternates between all of `visibleIds` and none. */
export function SelectButton({ visibleIds, selectedIds, onSelect }: SelectButtonProps) {
  const { t } = useTranslation();
  const canSelectAll = selectedIds !== null && !visibleIds.every((id) => selectedIds.has(id));
  const resetLabel = t(selectedIds ? 'people.list.selectNone' : 'people.list.select');

  return (
    <Button
      variant="text"
      compact
      label={canSelectAll ? t('people.list.selectAll') : resetLabel}
      onPress={() => onSelect(canSelectAll ? [...selectedIds, ...visibleIds] : [])}
    />
  );
}
