export function PendingItemsScreen() {
  return null;
}
