export function ModuleDetailScreen() {
  return null;
}
