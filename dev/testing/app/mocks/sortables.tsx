import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

interface GridProps<Item> {
  data: Item[];
  keyExtractor?: (item: Item) => string;
  renderItem: (info: { item: Item; index: number }) => ReactNode;
}

function Grid<Item>({ data, keyExtractor, renderItem }: GridProps<Item>) {
  return data.map((item, index) => (
    <Fragment key={keyExtractor?.(item) ?? index}>{renderItem({ item, index })}</Fragment>
  ));
}

/** Dragging needs layout, so tests reorder through the accessible move actions. */
export default { Grid, Handle: View, Layer: View };
