import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buildMembership } from '@lanyard/domain/testing/builders';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { beforeAll, describe, expect, it } from 'vitest';

import { ROOT_DIRECTORY } from '../stack/paths';
import { useRulesEnvironment, type Actor } from './rulesEnvironment';

const { seedDocument, listAllowedActors } = await useRulesEnvironment();

const ADMINS: Actor[] = ['admin', 'secondAdmin'];
const MEMBERS: Actor[] = ['worker', 'coworker', 'supervisor', 'otherSiteSupervisor', ...ADMINS];
const orgId = 'org1';
const workerRecord = { orgId, userId: 'worker', siteId: 'site1' };

const CASES: [documentPath: string, data: object, expectedReaders: Actor[]][] = [
  ['users/worker', { displayName: 'Minh' }, ['worker']],
  ['organisations/org1', { name: 'Southbank' }, MEMBERS],
  ['memberships/org1_worker', buildMembership({ userId: 'worker' }), ['worker', 'supervisor', ...ADMINS]],
  ['sites/site1', { orgId }, MEMBERS],
  ['siteCodes/K7M4XP', { orgId, siteId: 'site1' }, ['supervisor', ...ADMINS]],
  ['crews/crew1', { orgId, siteId: 'site1' }, MEMBERS],
  ['jobRoles/role1', { orgId }, MEMBERS],
  ['invitations/invitation1', { orgId }, ADMINS],
  ['sourceDocuments/document1', { orgId }, ADMINS],
  ['modules/published', { orgId, status: 'published' }, MEMBERS],
  ['modules/draft', { orgId, status: 'draft' }, ADMINS],
  ['moduleDrafts/module1', { orgId, ownerId: 'admin' }, ADMINS],
  ['moduleVersions/module1_v1', { orgId }, MEMBERS],
  ['assignments/assignment1', { orgId }, MEMBERS],
  ['attempts/attempt1', workerRecord, ['worker', ...ADMINS]],
  ['completions/completion1', workerRecord, ['worker', 'supervisor', ...ADMINS]],
  [
    'completions/otherEmployer',
    { ...workerRecord, orgId: 'org2', siteId: 'site3' },
    ['worker', 'otherOrganisationAdmin'],
  ],
  [
    'completions/ofRemovedMember',
    { ...workerRecord, userId: 'removedAdmin' },
    ['supervisor', ...ADMINS, 'removedAdmin'],
  ],
  ['signatures/signature1', workerRecord, ['worker', ...ADMINS]],
  ['auditEvents/event1', { orgId, siteIds: ['site1'] }, ['supervisor', ...ADMINS]],
  ['auditEvents/withoutSite', { orgId, siteIds: [] }, ADMINS],
  ['checkpoints/checkpoint1', { orgId }, ADMINS],
  ['passportShares/share1', { userId: 'worker' }, ['worker']],
  // Collections that the rules do not name.
  ['accountLocks/document1', workerRecord, []],
  ['deletionRequests/document1', workerRecord, []],
  ['mediaFiles/document1', workerRecord, []],
  ['ssoConnections/document1', workerRecord, []],
  ['ssoIdentities/document1', workerRecord, []],
  ['ssoRequests/document1', workerRecord, []],
  ['rateLimits/counter1', workerRecord, []],
  ['signInRequests/request1', workerRecord, []],
];

describe.each(CASES)('%s', (documentPath, data, expectedReaders) => {
  const collectionName = path.posix.dirname(documentPath);

  beforeAll(() => seedDocument(documentPath, data));

  it(`is read only by: ${expectedReaders.join(', ') || 'nobody'}`, async () => {
    expect(await listAllowedActors((db) => getDoc(doc(db, documentPath)))).toEqual(expectedReaders);
  });

  it('cannot be listed without a filter', async () => {
    expect(await listAllowedActors((db) => getDocs(collection(db, collectionName)))).toEqual([]);
  });

  it('cannot be created', async () => {
    expect(await listAllowedActors((db) => setDoc(doc(db, collectionName, 'stranger'), data))).toEqual([]);
  });

  it('cannot be updated', async () => {
    expect(await listAllowedActors((db) => updateDoc(doc(db, documentPath), { role: 'admin' }))).toEqual([]);
  });

  it('cannot be deleted', async () => {
    expect(await listAllowedActors((db) => deleteDoc(doc(db, documentPath)))).toEqual([]);
  });
});

it('has a case for every collection in firestore.rules', () => {
  const rules = readFileSync(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8');
  const ruleCollections = [...rules.matchAll(/match \/(\w+)\/\{\w+\} \{/g)].map((match) => match[1]);

  expect(CASES.map(([documentPath]) => path.posix.dirname(documentPath))).toEqual(
    expect.arrayContaining(ruleCollections),
  );
});
