export function JoinSiteScreen() {
  return null;
}
