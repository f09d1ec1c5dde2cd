import { randomUUID } from 'node:crypto';
import { duplicateModule } from '@lanyard/domain/api/modules';
import { invitePeople, removeMember } from '@lanyard/domain/api/people';
import { revokeCompletion } from '@lanyard/domain/api/records';
import type { Completion } from '@lanyard/domain/entities/completion';

import type { TestLogin } from '../servers/control/controlClient';
import { getPastInstant, type DemoApi } from './demoApi';
import { BUILDER, LOGISTICS_COMPANY, type DemoOrganisation } from './organisations';
import { seedPassportShare } from './seedPassportShare';
import { seedOrganisation, type SeededOrganisation } from './seedOrganisation';
import { seedTraining } from './seedTraining';
import { getJoinInstant, seedWorker } from './seedWorker';
import { BUILDER_WORKERS, LOGISTICS_WORKERS, TEST_WORKER, type DemoWorker } from './workers';

/** Creates the demo data through the real handlers, and resolves with the dev panel's test logins. */
export async function seedDemoData(api: DemoApi): Promise<TestLogin[]> {
  const builder = await seedEmployer(api, BUILDER, BUILDER_WORKERS);
  const logistics = await seedEmployer(api, LOGISTICS_COMPANY, LOGISTICS_WORKERS);

  const userId = await api.createAccount(TEST_WORKER, 'worker@example.com', getPastInstant(150));
  const testWorker = { ...TEST_WORKER, userId, siteIndex: 0 };
  const earlierCompletions = await seedWorker(
    api,
    logistics,
    { ...testWorker, progress: 'complete', daysAgo: 140 },
    0,
  );
  const recentCompletions = await seedWorker(
    api,
    builder,
    { ...testWorker, progress: 'partial', daysAgo: 6 },
    0,
  );
  await seedPassportShare(api, userId, [...earlierCompletions, ...recentCompletions]);
  await seedRecentChanges(api, builder, builder.completions);

  return [
    { label: 'Admin', description: `${BUILDER.admin.name}, ${BUILDER.name}`, userId: builder.adminId },
    {
      label: 'Supervisor',
      description: `${BUILDER.supervisor.name}, ${BUILDER.sites[0]!.name}`,
      userId: builder.supervisorId,
    },
    { label: 'Worker', description: `${TEST_WORKER.name}, records from two employers`, userId },
    {
      label: 'Second admin',
      description: `${LOGISTICS_COMPANY.admin.name}, ${LOGISTICS_COMPANY.name}`,
      userId: logistics.adminId,
    },
  ];
}

async function seedEmployer(api: DemoApi, definition: DemoOrganisation, workers: DemoWorker[]) {
  const organisation = await seedOrganisation(api, definition);
  await seedTraining(api, organisation);

  const supervisor = { ...definition.supervisor, userId: organisation.supervisorId };
  await seedWorker(api, organisation, { ...supervisor, siteIndex: 0, progress: 'complete', daysAgo: 200 }, 2);

  // One at a time: on the emulator, concurrent first sign-ins wait for each other's locks.
  const accounts = [];
  for (const [index, worker] of workers.entries()) {
    const email = `worker${index + 1}@${definition.emailDomain}`;
    accounts.push({
      ...worker,
      userId: await api.createAccount(worker, email, getJoinInstant(worker, index)),
    });
  }
  const completionLists = await Promise.all(
    accounts.map((worker, index) => seedWorker(api, organisation, worker, index)),
  );
  return { ...organisation, completions: completionLists.flat() };
}

/** Adds a revoked completion, a removed member, a pending invitation and a draft. */
async function seedRecentChanges(
  api: DemoApi,
  { orgId, adminId }: SeededOrganisation,
  completions: Completion[],
) {
  const callAs = api.createCallerAt(getPastInstant(2));
  const findCompletion = (workerName: string) => completions.find((item) => item.workerName === workerName)!;

  const { id: completionId, moduleId, moduleTitle } = findCompletion('Ella Robinson');
  await callAs(adminId, revokeCompletion, { orgId, completionId, reason: 'Signed for the wrong site.' });
  await callAs(adminId, removeMember, { orgId, userId: findCompletion('Mateo Gómez').userId! });
  await callAs(adminId, invitePeople, {
    orgId,
    emails: [`safety@${BUILDER.emailDomain}`],
    role: 'admin',
    siteIds: [],
  });
  await callAs(adminId, duplicateModule, {
    orgId,
    moduleId,
    newModuleId: randomUUID(),
    title: `${moduleTitle}: night works`,
  });
}
