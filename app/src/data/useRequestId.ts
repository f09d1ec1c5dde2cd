import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns one id for the life of a form, so that saving again after a lost response creates nothing twice. */
export function useRequestId(): string {
  const [requestId] = useState(() => randomUUID());
  return requestId;
}
