export function SsoSettingsScreen() {
  return null;
}
