export function RecordDetailScreen() {
  return null;
}
