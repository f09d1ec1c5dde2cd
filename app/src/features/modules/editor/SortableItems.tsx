import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { playHaptic } from '../../../theme/haptics';
import { spacing } from '../../../theme/spacing';
import { useReducedMotion } from '../../../theme/useReducedMotion';
import { COLLAPSED_ITEM_HEIGHT } from './CollapsedItem';

/** Lets the list measure the expanded card, so that the scroll view is long enough to reach it. */
const SCROLL_DELAY_MS = 150;

interface SortableItemsProps {
  ids: string[];
  expandedId: string | null;
  scrollRef: AnimatedRef<ScrollView>;
  renderItem: (id: string, index: number) => ReactElement;
  onMove: (id: string, index: number) => void;
}

/** A list that is reordered by dragging. It scrolls its one expanded item into view. */
export function SortableItems({ ids, expandedId, scrollRef, renderItem, onMove }: SortableItemsProps) {
  const listOffset = useRef(0);
  const isMotionReduced = useReducedMotion();
  const expandedIndex = expandedId === null ? -1 : ids.indexOf(expandedId);

  const scrollToItem = useEffectEvent((index: number) => {
    const y = listOffset.current + (index - 1) * (COLLAPSED_ITEM_HEIGHT + spacing.md);
    scrollRef.current?.scrollTo({ y: index === 0 ? 0 : y - spacing.xs, animated: !isMotionReduced });
  });
  useEffect(() => {
    if (expandedIndex < 0) return;
    const timer = setTimeout(() => scrollToItem(expandedIndex), SCROLL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [expandedIndex]);

  return (
    <View onLayout={(event) => (listOffset.current = event.nativeEvent.layout.y)}>
      <Sortable.Grid
        data={ids}
        keyExtractor={(id) => id}
        renderItem={({ item, index }) => renderItem(item, index)}
        columns={1}
        rowGap={spacing.md}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.02}
        overDrag="vertical"
        itemsLayoutTransitionMode="reorder"
        scrollableRef={scrollRef}
        onDragStart={() => playHaptic('selection')}
        onDragEnd={({ key, fromIndex, toIndex }) => {
          if (toIndex !== fromIndex) onMove(key, toIndex);
        }}
      />
    </View>
  );
}
