export function AssignmentDetailScreen() {
  return null;
}
