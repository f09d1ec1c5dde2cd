import { FakeStorage } from '@lanyard/dev/testing/app/FakeStorage';
import { deleteApp, getApps } from 'firebase/app';

import { createFirebaseApiClient } from '../api/createFirebaseApiClient';
import { createEncryptedPersistence } from '../auth/createEncryptedPersistence';
import { createFirebaseAuth } from '../auth/createFirebaseAuth';
import { initialiseFirebase } from '../firebase/initialiseFirebase';

type Endpoint = 'signInWithCustomToken' | 'lookup' | 'token' | 'getGreeting';
type Responder = () => Promise<Response>;

export const USER_ID = 'user-1';

export const createResponder =
  (body: object, status = 200): Responder =>
  async () =>
    ({ ok: status < 300, status, json: async () => body }) as Response;
export const failRequest: Responder = () => Promise.reject(new TypeError('Network request failed'));
export const stallRequest: Responder = () => new Promise(() => undefined);

/** Runs the real Firebase SDK against a replacement for `fetch` that answers from `responders`. */
export function createFirebaseFixture() {
  const storage = new FakeStorage();
  const requestedEndpoints: Endpoint[] = [];
  const idToken = `e30.${btoa(JSON.stringify({ iat: 1, exp: 3601 }))}.signature`;
  const responders: Record<Endpoint, Responder> = {
    signInWithCustomToken: createResponder({ idToken, refreshToken: 'refresh', expiresIn: '3600' }),
    lookup: createResponder({ users: [{ localId: USER_ID }] }),
    token: createResponder({ access_token: idToken, refresh_token: 'refresh', expires_in: '3600' }),
    getGreeting: createResponder({ result: { greeting: 'Hello' } }),
  };

  globalThis.fetch = (url) => {
    const endpoint = /(\w+)(\?.*)?$/.exec(String(url))?.[1] as Endpoint;
    requestedEndpoints.push(endpoint);
    return responders[endpoint]();
  };

  /** Ends the previous run of the app, if any, and starts another on the same storage. */
  async function startApp() {
    await Promise.all(getApps().map(deleteApp));
    const firebase = initialiseFirebase(
      { projectId: 'demo-lanyard', apiKey: 'demo-api-key' },
      createEncryptedPersistence(storage),
    );
    return {
      auth: createFirebaseAuth(firebase.auth, storage),
      api: createFirebaseApiClient(firebase.functions, firebase.auth),
    };
  }

  async function startSignedInApp() {
    const app = await startApp();
    await app.auth.signInWithCustomToken('custom-token');
    return app;
  }

  return { storage, responders, requestedEndpoints, startApp, startSignedInApp };
}

/** Needs Jest's fake timers. */
export function expireIdToken() {
  jest.setSystemTime(Date.now() + 2 * 60 * 60 * 1000);
}
