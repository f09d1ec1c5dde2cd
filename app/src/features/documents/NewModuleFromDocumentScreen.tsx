export function NewModuleFromDocumentScreen() {
  return null;
}
