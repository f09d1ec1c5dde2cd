import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { createAssignment } from '@lanyard/domain/api/assignments';
import { createModule, publishModule } from '@lanyard/domain/api/modules';
import { DEFAULT_TIME_ZONE, getLocalDate } from '@lanyard/domain/dates';
import type { TargetType } from '@lanyard/domain/entities/assignment';
import { createMediaKey } from '@lanyard/domain/media/mediaKey';

import { uploadMedia } from '../stack/uploadMedia';
import { getPastInstant, type DemoApi } from './demoApi';
import type { UploadFile } from './demoModule';
import { DEMO_MODULES } from './modules';
import { SETUP_DAYS_AGO, type SeededOrganisation } from './seedOrganisation';

interface AssignmentPlan {
  targetType: TargetType;
  targetIds: string[];
  /** Negative for a date that has passed. */
  dueInDays?: number;
  validityMonths?: number;
}

/** Returns one plan for each demo module, in order, so that every kind of target and term appears. */
function planAssignments({ sites, jobRoleIds }: SeededOrganisation): AssignmentPlan[] {
  return [
    { targetType: 'site', targetIds: sites.map(({ siteId }) => siteId), validityMonths: 12 },
    { targetType: 'site', targetIds: [sites[0]!.siteId], dueInDays: 4 },
    { targetType: 'crew', targetIds: sites.map(({ crewIds }) => crewIds[0]!), dueInDays: -3 },
    { targetType: 'role', targetIds: jobRoleIds.slice(0, 2), dueInDays: 18, validityMonths: 24 },
  ];
}

/** Publishes the demo modules and assigns the first four. */
export async function seedTraining(api: DemoApi, organisation: SeededOrganisation): Promise<void> {
  const { orgId, adminId } = organisation;
  const callAs = api.createCallerAt(getPastInstant(SETUP_DAYS_AGO - 1));
  const plans = planAssignments(organisation);

  // Signed URLs use the real time, so an upload works with the clock set back.
  const uploadFile: UploadFile = async (filePath, mime) => {
    const key = createMediaKey(orgId, randomUUID());
    await uploadMedia(callAs, adminId, key, await openAsBlob(filePath, { type: mime }));
    return key;
  };

  async function assignVersion(
    moduleVersionId: string,
    { targetType, targetIds, dueInDays, validityMonths }: AssignmentPlan,
  ) {
    const dueDate =
      dueInDays === undefined ? null : getLocalDate(getPastInstant(-dueInDays), DEFAULT_TIME_ZONE);
    const terms = { orgId, moduleVersionId, targetType, dueDate, validityMonths: validityMonths ?? null };
    for (const targetId of targetIds) {
      await callAs(adminId, createAssignment, { ...terms, targetId, assignmentId: randomUUID() });
    }
  }

  for (const [index, demoModule] of DEMO_MODULES.entries()) {
    const content = await demoModule.buildContent(uploadFile);
    const { moduleId, draftHash } = await callAs(adminId, createModule, {
      orgId,
      moduleId: randomUUID(),
      content,
    });
    const { moduleVersionId } = await callAs(adminId, publishModule, {
      orgId,
      moduleId,
      draftHash,
      assignmentPolicy: 'keep',
    });
    const plan = plans[index];
    if (plan) await assignVersion(moduleVersionId, plan);
  }
}
