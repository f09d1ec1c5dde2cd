import type { Assignment } from '@lanyard/domain/entities/assignment';
import {
  buildAssignment,
  buildMembership,
  buildModuleVersion,
  buildOrganisation,
  buildSite,
} from '@lanyard/domain/testing/builders';
import { buildCompletion, buildCompletionSubmission } from '@lanyard/domain/testing/recordBuilders';

import type { CompletionItem } from '../outbox/outboxItem';
import { toStartedModule } from '../progress/moduleProgress';
import { buildProgress } from '../testing/syncFixture';
import { buildMyTraining, type TrainingSources } from './buildMyTraining';
import type { Employer } from './trainingPlan';

const NOW = '2026-03-10T01:00:00.000Z';
const version = buildModuleVersion();
const startedModule = toStartedModule(buildProgress(version));
const passedModule = { ...startedModule, isPassed: true };
const pendingItem: CompletionItem = {
  key: '0000000001-completion1',
  schemaVersion: 1,
  kind: 'completion',
  moduleVersion: version,
  request: buildCompletionSubmission(version, { signedAt: NOW }),
  queuedAt: NOW,
  serverErrorCount: 0,
  errorCode: null,
  isRefused: false,
};

function buildEmployer(assignments: Assignment[], fields: Partial<Employer> = {}): Employer {
  return {
    organisation: buildOrganisation(),
    sites: [buildSite()],
    crews: [],
    jobRoles: [],
    assignments,
    ...fields,
  };
}

function buildCompletedMembership(completedAt: string, completedVersion = 1) {
  const entry = { completionId: 'earlier', moduleId: 'module1', version: completedVersion, completedAt };
  return buildMembership({ completionSummary: { [`module1_v${completedVersion}`]: entry } });
}

type Scenario = Partial<TrainingSources> & { assignment?: Partial<Assignment> };

function buildTraining({ assignment, ...sources }: Scenario = {}) {
  return buildMyTraining({
    employers: [buildEmployer([buildAssignment(assignment)])],
    memberships: [buildMembership()],
    completions: [],
    completionItems: [],
    startedModules: [],
    now: new Date(NOW),
    ...sources,
  });
}

it.each<[string, Scenario]>([
  ['notStarted', {}],
  ['inProgress', { startedModules: [startedModule] }],
  ['readyToSign', { startedModules: [passedModule] }],
  ['pendingSync', { completionItems: [pendingItem] }],
  ['verified', { memberships: [buildCompletedMembership(NOW)] }],
  ['overdue', { assignment: { dueDate: '2026-03-09' } }],
  [
    'refresherDue',
    {
      assignment: { validityMonths: 12 },
      memberships: [buildCompletedMembership('2025-03-20T01:00:00.000Z')],
    },
  ],
  ['revoked', { completions: [buildCompletion({ status: 'revoked' })] }],
])('gives the status %s', (status, scenario) => {
  expect(buildTraining(scenario).items).toMatchObject([{ status }]);
});

it('counts an unsent completion towards clearance, and says so', () => {
  expect(buildTraining({ completionItems: [pendingItem] }).sites).toMatchObject([
    { remainingCount: 0, hasPendingSync: true },
  ]);
});

it('does not count a refused completion', () => {
  const { items, sites } = buildTraining({ completionItems: [{ ...pendingItem, isRefused: true }] });

  expect(items).toMatchObject([{ isCompleted: false, isRefused: true }]);
  expect(sites).toMatchObject([{ remainingCount: 1 }]);
});

it('shows an acknowledged completion as verified before the membership changes', () => {
  expect(buildTraining({ completions: [buildCompletion()] }).items).toMatchObject([{ status: 'verified' }]);
});

it('believes a newer membership over a saved completion', () => {
  const memberships = [buildMembership({ updatedAt: NOW })];

  expect(buildTraining({ completions: [buildCompletion()], memberships }).sites).toMatchObject([
    { remainingCount: 1 },
  ]);
});

it('still counts version 2 while version 1 waits in the outbox', () => {
  const { items } = buildTraining({
    assignment: { version: 2, minVersion: 2 },
    memberships: [buildCompletedMembership('2026-03-01T01:00:00.000Z', 2)],
    completionItems: [pendingItem],
  });

  expect(items).toMatchObject([{ status: 'verified' }]);
});

it('keeps a started module on its version', () => {
  const { items } = buildTraining({ assignment: { version: 2 }, startedModules: [startedModule] });

  expect(items).toMatchObject([{ versionId: 'module1_v1', status: 'inProgress' }]);
});

it('moves to the new version when the started one no longer counts', () => {
  const { items } = buildTraining({
    assignment: { version: 2, minVersion: 2 },
    startedModules: [startedModule],
  });

  expect(items).toMatchObject([{ versionId: 'module1_v2', status: 'notStarted' }]);
});

it('lists a completed module that is no longer assigned', () => {
  const { items } = buildTraining({
    employers: [buildEmployer([])],
    memberships: [buildCompletedMembership(NOW)],
  });

  expect(items).toMatchObject([{ versionId: 'module1_v1', status: 'verified', isAssigned: false }]);
});

it('orders the modules of all employers by urgency', () => {
  const otherEmployer = buildEmployer(
    [buildAssignment({ orgId: 'org2', moduleId: 'module2', targetId: 'site2', dueDate: '2026-03-08' })],
    { organisation: buildOrganisation({ id: 'org2' }), sites: [buildSite({ id: 'site2', orgId: 'org2' })] },
  );

  const { items, nextItem } = buildTraining({
    employers: [buildEmployer([buildAssignment()]), otherEmployer],
    memberships: [buildMembership(), buildMembership({ orgId: 'org2', siteIds: ['site2'] })],
  });

  expect(items.map(({ moduleId }) => moduleId)).toEqual(['module2', 'module1']);
  expect(nextItem).toMatchObject({ moduleId: 'module2', daysUntilDue: -2 });
});

it('lists nothing for an employer that removed the worker', () => {
  expect(buildTraining({ memberships: [buildMembership({ status: 'removed' })] })).toMatchObject({
    items: [],
    sites: [],
  });
});
