/** The Auth emulator accepts this JSON in place of a signed custom token. */
export function createTestToken(userId: string): string {
  return JSON.stringify({ uid: userId });
}
