import { updateProfile } from '@lanyard/domain/api/profile';
import { DAY_MS } from '@lanyard/domain/dates';
import { createCollections } from '@lanyard/functions/src/core/collections';
import { createHandlers } from '@lanyard/functions/src/createHandlers';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createInProcessCaller } from '../functionHost/createInProcessCaller';
import { createLocalDependencies } from '../functionHost/createLocalDependencies';
import { startMailServer } from '../servers/mail/startMailServer';
import type { CallAs } from '../stack/callFunction';
import { LOOPBACK_HOST, PROJECT_ID } from '../stack/constants';
import { signUp } from '../stack/signUp';
import type { DemoPerson } from './organisations';

export type DemoApi = Awaited<ReturnType<typeof startDemoApi>>;

export function getPastInstant(daysAgo: number): Date {
  return new Date(Date.now() - daysAgo * DAY_MS);
}

/** Runs the real handlers in this process, with a clock that can be set back to give the demo a history. */
export async function startDemoApi() {
  const app = initializeApp({ projectId: PROJECT_ID });
  // A mail server of its own keeps the seed's mail out of the inbox, and away from a real SMTP_URL.
  const mailServer = await startMailServer({ host: LOOPBACK_HOST, port: 0 });
  const environment = { ...process.env, SMTP_URL: mailServer.url };

  function createCallerAt(instant: Date): CallAs {
    const handlers = createHandlers(createLocalDependencies(app, environment, () => instant));
    return createInProcessCaller(() => handlers);
  }

  /** Resolves with the new user's id. */
  async function createAccount(
    { name, language }: DemoPerson,
    email: string,
    instant: Date,
  ): Promise<string> {
    const callAs = createCallerAt(instant);
    const { userId } = await signUp(callAs, mailServer.inbox, email);
    await callAs(userId, updateProfile, { displayName: name, preferredLanguage: language });
    return userId;
  }

  return {
    collections: createCollections(getFirestore(app)),
    createCallerAt,
    createAccount,
    stop: mailServer.stop,
  };
}
