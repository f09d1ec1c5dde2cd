import { joinSite } from '@lanyard/domain/api/organisation';
import { MINUTE_MS } from '@lanyard/domain/dates';
import type { Completion } from '@lanyard/domain/entities/completion';
import { getMembershipId } from '@lanyard/domain/entities/membership';
import { isAssignedAtSite } from '@lanyard/domain/training/requirements';

import { getPastInstant, type DemoApi } from './demoApi';
import type { SeededOrganisation } from './seedOrganisation';
import { takeTraining } from './takeTraining';
import type { DemoWorker, Progress } from './workers';

const COMPANY_NAMES = [null, 'Ironbark Labour Hire', null, 'Coastline Trades'];
const MODULE_COUNT_BY_PROGRESS: Record<Progress, number> = {
  complete: Infinity,
  retried: Infinity,
  partial: 1,
  notStarted: 0,
};

function pickCyclically<Item>(items: Item[], index: number): Item {
  return items[index % items.length]!;
}

/** Returns a time that leaves room for the training before now. `index` spreads workers over the day. */
export function getJoinInstant({ daysAgo }: DemoWorker, index: number): Date {
  return new Date(getPastInstant(daysAgo).getTime() - (45 + index * 7) * MINUTE_MS);
}

/** Joins the worker's site and takes their training. `index` selects the crew, job role and company. */
export async function seedWorker(
  api: DemoApi,
  { orgId, sites, jobRoleIds }: SeededOrganisation,
  worker: DemoWorker & { userId: string },
  index: number,
): Promise<Completion[]> {
  const { userId, language, progress } = worker;
  const { siteId, code, crewIds } = sites[worker.siteIndex]!;
  const joinedAt = getJoinInstant(worker, index);
  await api.createCallerAt(joinedAt)(userId, joinSite, {
    code,
    crewId: pickCyclically(crewIds, index),
    jobRoleId: pickCyclically(jobRoleIds, index),
    companyName: pickCyclically(COMPANY_NAMES, index),
  });

  const versions = await listAssignedVersions(api, orgId, userId, siteId);
  const completions = [];
  for (const [versionIndex, version] of versions.slice(0, MODULE_COUNT_BY_PROGRESS[progress]).entries()) {
    const signedAt = new Date(joinedAt.getTime() + (versionIndex + 1) * 9 * MINUTE_MS);
    const hasFailedAttempt = progress === 'retried';
    completions.push(
      await takeTraining(api, { userId, siteId, language, version, signedAt, hasFailedAttempt }),
    );
  }
  return completions;
}

/** Resolves with the versions in the order of the demo modules. */
async function listAssignedVersions({ collections }: DemoApi, orgId: string, userId: string, siteId: string) {
  const membership = (await collections.memberships.doc(getMembershipId(orgId, userId)).get()).data()!;
  const { docs } = await collections.assignments.where('orgId', '==', orgId).get();
  const versionIds = docs
    .sort((first, second) => first.createTime.toMillis() - second.createTime.toMillis())
    .map((snapshot) => snapshot.data())
    .filter((assignment) => isAssignedAtSite(assignment, membership, siteId))
    .map(({ moduleVersionId }) => moduleVersionId);
  return Promise.all(versionIds.map(async (id) => (await collections.moduleVersions.doc(id).get()).data()!));
}
