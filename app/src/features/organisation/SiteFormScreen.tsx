export function SiteFormScreen() {
  return null;
}
