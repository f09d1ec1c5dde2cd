import type { Auth as FirebaseAuth } from 'firebase/auth';
import { type Functions, httpsCallable } from 'firebase/functions';

import { ApiError, type Callable, type ResponseOf } from '@lanyard/domain/api/callable';

import { mapFirebaseError } from '../firebase/mapFirebaseError';
import { runWithTimeout } from '../firebase/runWithTimeout';
import type { ApiClient, CallOptions } from './ApiClient';

export function createFirebaseApiClient(functions: Functions, firebaseAuth: FirebaseAuth): ApiClient {
  async function prepareCredentials(expectedUserId: string | undefined) {
    await firebaseAuth.authStateReady();
    // Left to itself, the callable client ignores a failed refresh and sends without a token.
    await firebaseAuth.currentUser?.getIdToken();
    if (expectedUserId !== undefined && firebaseAuth.currentUser?.uid !== expectedUserId) {
      throw new ApiError('unauthenticated', 'expectedUserId is not the signed-in user');
    }
  }

  return {
    async call<C extends Callable>(callable: C, request: unknown, options: CallOptions = {}) {
      const { timeoutMs = callable.timeoutMs, expectedUserId } = options;
      try {
        return await runWithTimeout(callable.name, timeoutMs, async (signal) => {
          await prepareCredentials(expectedUserId);
          if (signal.aborted) throw new ApiError('timeout', 'Token refresh exceeded timeoutMs');
          const { data } = await httpsCallable(functions, callable.name, { timeout: timeoutMs })(request);
          return callable.response.parse(data) as ResponseOf<C>;
        });
      } catch (error) {
        throw mapFirebaseError(error);
      }
    },
  };
}
