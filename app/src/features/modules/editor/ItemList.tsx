import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { ItemActions } from '../draft/itemActions';
import type { ItemCardProps } from './ItemCardProps';
import { SortableItems } from './SortableItems';
import type { ItemStageProps } from './stages';

const EMPTY_PICTURE_IDS = { steps: 'clipboard', quiz: 'light-bulb' } as const;

interface ItemListProps<Item> extends ItemStageProps {
  stage: 'steps' | 'quiz';
  ids: string[];
  actions: ItemActions<Item>;
  createItem: () => Item;
  ItemCard: ComponentType<ItemCardProps>;
}

/** The steps or the questions of a draft, of which one at a time is expanded. */
export function ItemList<Item extends { id: string }>({
  stage,
  ids,
  actions,
  createItem,
  ItemCard,
  initialItemId,
  scrollRef,
  ...cardProps
}: ItemListProps<Item>) {
  const { t } = useTranslation();
  const [expandedId, setExpandedId] = useState(initialItemId);

  function addItem() {
    const item = createItem();
    actions.insert(item, ids.length);
    setExpandedId(item.id);
  }
  const addAction = { label: t(`modules.${stage}.add`), icon: 'plus', onPress: addItem } as const;

  if (ids.length === 0) {
    return (
      <EmptyState
        compact
        pictureId={EMPTY_PICTURE_IDS[stage]}
        title={t(`modules.${stage}.emptyTitle`)}
        message={t(`modules.${stage}.emptyMessage`)}
        action={addAction}
      />
    );
  }
  return (
    <>
      <SortableItems
        ids={ids}
        expandedId={expandedId}
        scrollRef={scrollRef}
        onMove={actions.move}
        renderItem={(id, index) => (
          <ItemCard
            {...cardProps}
            id={id}
            index={index}
            count={ids.length}
            isExpanded={id === expandedId}
            onExpand={setExpandedId}
          />
        )}
      />
      {ids.length < actions.maxCount ? (
        <Button variant="text" {...addAction} />
      ) : (
        <AppText variant="caption" color="textMuted" align="center">
          {t(`modules.${stage}.full`)}
        </AppText>
      )}
    </>
  );
}
