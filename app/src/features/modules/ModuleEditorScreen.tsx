export function ModuleEditorScreen() {
  return null;
}
