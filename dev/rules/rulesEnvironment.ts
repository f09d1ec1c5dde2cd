import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { buildMembership } from '@lanyard/domain/testing/builders';
import { FirebaseError } from 'firebase/app';
import { doc, setDoc, setLogLevel, type Firestore } from 'firebase/firestore';
import { afterAll } from 'vitest';

import { LOOPBACK_HOST } from '../stack/constants';
import { ROOT_DIRECTORY } from '../stack/paths';
import { getTestPorts } from '../stack/ports';
import { createUniqueId } from '../testing/backend/fixtures';

/** An actor's name is also its user id. The documents under test belong to org1, site1 and `worker`. */
const ACTORS = [
  'signedOut',
  'stranger',
  'worker',
  'coworker',
  'supervisor',
  'otherSiteSupervisor',
  'admin',
  'secondAdmin',
  'removedAdmin',
  'otherOrganisationAdmin',
] as const;

export type Actor = (typeof ACTORS)[number];

const MEMBERSHIPS = [
  buildMembership({ userId: 'worker' }),
  buildMembership({ userId: 'coworker' }),
  buildMembership({ userId: 'supervisor', role: 'supervisor', supervisedSiteIds: ['site1'] }),
  buildMembership({ userId: 'otherSiteSupervisor', role: 'supervisor', supervisedSiteIds: ['site2'] }),
  buildMembership({ userId: 'admin', role: 'admin' }),
  buildMembership({ userId: 'secondAdmin', role: 'admin' }),
  buildMembership({ userId: 'removedAdmin', role: 'admin', status: 'removed' }),
  // The worker's second employer.
  buildMembership({ userId: 'otherOrganisationAdmin', orgId: 'org2', role: 'admin', siteIds: [] }),
  buildMembership({ userId: 'worker', orgId: 'org2', siteIds: ['site3'] }),
];

type Operation = (firestore: Firestore) => Promise<unknown>;

/** Loads firestore.rules into a database of this test file's own, with a membership for each actor. */
export async function useRulesEnvironment() {
  // The SDK logs every refused write.
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: createUniqueId('demo'),
    firestore: {
      host: LOOPBACK_HOST,
      port: getTestPorts('vitest').firestore,
      rules: readFileSync(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8'),
    },
  });
  afterAll(() => environment.cleanup());

  const databases = new Map(
    ACTORS.map((actor) => {
      const context =
        actor === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(actor);
      // The modular functions accept the compat instance that the library returns.
      return [actor, context.firestore() as unknown as Firestore];
    }),
  );

  function seedDocument(documentPath: string, data: object) {
    return environment.withSecurityRulesDisabled((context) =>
      setDoc(doc(context.firestore(), documentPath), data),
    );
  }

  async function isAllowed(actor: Actor, operation: Operation): Promise<boolean> {
    try {
      await operation(databases.get(actor)!);
      return true;
    } catch (error) {
      if (error instanceof FirebaseError && error.code === 'permission-denied') return false;
      throw error;
    }
  }

  /** Runs `operation` as every actor, and resolves with those whom the rules allowed. */
  async function listAllowedActors(operation: Operation): Promise<Actor[]> {
    const results = await Promise.all(ACTORS.map((actor) => isAllowed(actor, operation)));
    return ACTORS.filter((_actor, index) => results[index]);
  }

  await Promise.all(
    MEMBERSHIPS.map((membership) => seedDocument(`memberships/${membership.id}`, membership)),
  );
  return { seedDocument, isAllowed, listAllowedActors };
}
