import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

interface ExpandableListProps<T> {
  items: T[];
  pageSize: number;
  renderItem: (item: T) => ReactNode;
}

/** Renders the first items only, and doubles their number on request. */
export function ExpandableList<T>({ items, pageSize, renderItem }: ExpandableListProps<T>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(pageSize);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          variant="text"
          compact
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </>
  );
}
