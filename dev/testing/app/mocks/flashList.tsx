import { FlatList, type FlatListProps } from 'react-native';

/** FlashList renders no row until it has been measured, which never happens in a test. */
export function FlashList<Item>(props: FlatListProps<Item>) {
  return <FlatList initialNumToRender={50} {...props} />;
}
