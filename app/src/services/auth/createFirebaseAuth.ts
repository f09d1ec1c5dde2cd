import { type Auth as FirebaseAuth, onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';

import { mapFirebaseError } from '../firebase/mapFirebaseError';
import { runWithTimeout } from '../firebase/runWithTimeout';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import type { Auth } from './Auth';

const USER_ID_KEY = 'auth/userId';
const SIGN_IN_TIMEOUT_MS = 15_000;

/**
 * The SDK reports a stored user only after it has tried to reload the account, which takes up to a
 * minute on a stalled connection. A copy of the user id in `storage` lets the app open at once.
 */
export function createFirebaseAuth(firebaseAuth: FirebaseAuth, storage: KeyValueStorage): Auth {
  /** Undefined until the copy or the SDK has answered. */
  const userIdStore = createStore<string | null | undefined>(() => undefined);

  // If the copy cannot be read or written, only the start is slower: the SDK still answers.
  const ignoreError = () => undefined;

  storage.getItem(USER_ID_KEY).then((storedUserId) => {
    if (storedUserId !== null && userIdStore.getState() === undefined) {
      userIdStore.setState(storedUserId, true);
    }
  }, ignoreError);

  function updateUserId(userId: string | null) {
    const write = userId ? storage.setItem(USER_ID_KEY, userId) : storage.removeItem(USER_ID_KEY);
    write.catch(ignoreError);
    userIdStore.setState(userId, true);
  }

  onAuthStateChanged(firebaseAuth, (user) => updateUserId(user?.uid ?? null));

  return {
    getUserId: () => userIdStore.getState() ?? null,

    subscribe(listener) {
      const currentUserId = userIdStore.getState();
      if (currentUserId !== undefined) listener(currentUserId);
      return userIdStore.subscribe((userId) => listener(userId ?? null));
    },

    async signInWithCustomToken(customToken) {
      try {
        const { user } = await runWithTimeout('signInWithCustomToken', SIGN_IN_TIMEOUT_MS, () =>
          signInWithCustomToken(firebaseAuth, customToken),
        );
        // The SDK's own notification is asynchronous; callers read the user id straight away.
        updateUserId(user.uid);
      } catch (error) {
        throw mapFirebaseError(error);
      }
    },

    async signOut() {
      await signOut(firebaseAuth);
      updateUserId(null);
    },
  };
}
