import { FlatList, type FlatListProps } from 'react-native';

/** Outlasts a test, so that the list sets no state from a timer. */
const BATCHING_PERIOD_MS = 600_000;

/** FlashList renders no row until it has been measured, which never happens in a test. */
export function FlashList<Item>(props: FlatListProps<Item>) {
  return <FlatList initialNumToRender={50} updateCellsBatchingPeriod={BATCHING_PERIOD_MS} {...props} />;
}
