export function ModulePreviewScreen() {
  return null;
}
