import { randomUUID } from 'expo-crypto';

/** Returns 48 random bits as hex. It is short because every translated text's key repeats it. */
export function createShortId(): string {
  return randomUUID().slice(-12);
}
