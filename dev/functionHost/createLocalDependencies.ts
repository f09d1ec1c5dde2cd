import type { Dependencies } from '@lanyard/functions/src/core/context';
import { parseSettings } from '@lanyard/functions/src/core/settings';
import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { LOOPBACK_HOST } from '../stack/constants';
import type { Environment } from '../stack/environment';
import { createFakeTxtResolver } from './createFakeTxtResolver';

/** Builds the handlers' dependencies from `environment`, which holds the result of `getLocalSettings`. */
export function createLocalDependencies(
  app: App,
  environment: Environment,
  getNow = () => new Date(),
): Dependencies {
  const firestore = getFirestore(app);
  const settings = parseSettings(environment);
  const localHosts = [LOOPBACK_HOST, new URL(settings.publicOrigin).hostname];
  return {
    firestore,
    auth: getAuth(app),
    settings,
    getSecret: (name) => environment[name] ?? '',
    getNow,
    resolveTxt: createFakeTxtResolver(firestore),
    async fetchPublicUrl(input, init) {
      const request = new Request(input, init);
      const { hostname } = new URL(request.url);
      if (!localHosts.includes(hostname)) throw new Error(`host "${hostname}" is not a local server`);
      return fetch(request);
    },
  };
}
