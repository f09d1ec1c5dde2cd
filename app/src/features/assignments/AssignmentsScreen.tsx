export function AssignmentsScreen() {
  return null;
}
