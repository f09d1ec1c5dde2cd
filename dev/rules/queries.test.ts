import { collection, getDocs, query, where, type QueryConstraint } from 'firebase/firestore';
import { expect, it } from 'vitest';

import { useRulesEnvironment, type Actor } from './rulesEnvironment';

const { listAllowedActors } = await useRulesEnvironment();

const ADMINS: Actor[] = ['admin', 'secondAdmin'];
const MEMBERS: Actor[] = ['worker', 'coworker', 'supervisor', 'otherSiteSupervisor', ...ADMINS];

const byOrganisation = where('orgId', '==', 'org1');
const byWorker = where('userId', '==', 'worker');
const bySite = where('siteId', 'in', ['site1']);
const bySites = (siteIds: string[]) => where('siteIds', 'array-contains-any', siteIds);

const CASES: [collectionName: string, scope: string, filters: QueryConstraint[], expectedActors: Actor[]][] =
  [
    ['memberships', 'an organisation', [byOrganisation], ADMINS],
    ['memberships', 'a site', [byOrganisation, bySites(['site1'])], ['supervisor', ...ADMINS]],
    ['memberships', 'sites of two supervisors', [byOrganisation, bySites(['site1', 'site2'])], ADMINS],
    ['memberships', 'a worker at every employer', [byWorker], ['worker']],
    ['siteCodes', 'an organisation', [byOrganisation], ADMINS],
    ['siteCodes', 'a site', [byOrganisation, bySite], ['supervisor', ...ADMINS]],
    ['modules', 'an organisation', [byOrganisation], ADMINS],
    ['modules', 'published status', [byOrganisation, where('status', '==', 'published')], MEMBERS],
    ['assignments', 'an organisation', [byOrganisation], MEMBERS],
    ['completions', 'an organisation', [byOrganisation], ADMINS],
    ['completions', 'a site', [byOrganisation, bySite], ['supervisor', ...ADMINS]],
    ['completions', 'a worker at every employer', [byWorker], ['worker']],
    ['attempts', 'a worker at every employer', [byWorker], ['worker']],
    ['auditEvents', 'an organisation', [byOrganisation], ADMINS],
    ['auditEvents', 'a site', [byOrganisation, bySites(['site1'])], ['supervisor', ...ADMINS]],
    ['passportShares', 'a worker', [byWorker], ['worker']],
  ];

it.each(CASES)('limits a query of %s for %s', async (collectionName, _scope, filters, expectedActors) => {
  const allowedActors = await listAllowedActors((db) =>
    getDocs(query(collection(db, collectionName), ...filters)),
  );

  expect(allowedActors).toEqual(expectedActors);
});
