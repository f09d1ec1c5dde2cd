export function VerifyPassportScreen() {
  return null;
}
