export function AssignmentFormScreen() {
  return null;
}
