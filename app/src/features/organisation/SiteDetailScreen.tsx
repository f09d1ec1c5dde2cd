export function SiteDetailScreen() {
  return null;
}
