import { resolveTxt } from 'node:dns/promises';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { parseSettings, type SecretName } from './core/settings';
import { createCloudFunctions } from './createCloudFunctions';
import { createHandlers, type Handlers } from './createHandlers';
import { fetchPublicUrl } from './sso/fetchPublicUrl';

const app = initializeApp();
let handlers: Handlers | undefined;

/** Cloud Functions exposes each declared secret as an environment variable. */
function getSecret(name: SecretName): string {
  const value = process.env[name];
  if (!value) throw new Error(`secret "${name}" is not set`);
  return value;
}

function getHandlers(): Handlers {
  handlers ??= createHandlers({
    firestore: getFirestore(app),
    auth: getAuth(app),
    settings: parseSettings(process.env),
    getSecret,
    getNow: () => new Date(),
    resolveTxt,
    fetchPublicUrl,
  });
  return handlers;
}

const { callables, schedules, web } = createCloudFunctions(getHandlers);

/** The build exports each property as a function of that name. */
export const cloudFunctions = { ...callables, ...schedules, web };
