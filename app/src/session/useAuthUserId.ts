import { useEffect, useState } from 'react';
import type { Auth } from '../services/auth/Auth';

/** Returns undefined until the stored session has been read, and null when signed out. */
export function useAuthUserId(auth: Auth): string | null | undefined {
  const [userId, setUserId] = useState<string | null>();
  useEffect(() => auth.subscribe(setUserId), [auth]);
  return userId;
}
