export function InvitePeopleScreen() {
  return null;
}
