import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { createCollections, type Collections } from './collections';
import type { SecretName, Settings } from './settings';

/** What an entry point supplies. */
export interface Dependencies {
  firestore: Firestore;
  auth: Auth;
  settings: Settings;
  getSecret(name: SecretName): string;
  getNow(): Date;
  /** Behaves as `resolveTxt` of `node:dns/promises`. */
  resolveTxt(hostname: string): Promise<string[][]>;
  /** Fetches an address that a user supplied. In production it reaches only public https hosts. */
  fetchPublicUrl: typeof fetch;
}

export interface Context extends Dependencies {
  collections: Collections;
}

export interface UserContext extends Context {
  userId: string;
}

/** A deployed function receives only the secrets that it declares, so every entry point enforces that. */
export function createContext(
  dependencies: Dependencies,
  functionName: string,
  secrets: SecretName[],
): Context {
  return {
    ...dependencies,
    collections: createCollections(dependencies.firestore),
    getSecret(name) {
      if (!secrets.includes(name))
        throw new Error(`secret "${name}" is not declared by function "${functionName}"`);
      return dependencies.getSecret(name);
    },
  };
}
