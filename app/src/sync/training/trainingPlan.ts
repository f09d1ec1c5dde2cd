import { z } from 'zod';

import { assignmentSchema } from '@lanyard/domain/entities/assignment';
import { crewSchema } from '@lanyard/domain/entities/crew';
import { jobRoleSchema } from '@lanyard/domain/entities/jobRole';
import { type Membership, membershipSchema } from '@lanyard/domain/entities/membership';
import { organisationSchema } from '@lanyard/domain/entities/organisation';
import { siteSchema } from '@lanyard/domain/entities/site';

import type { Database, DatabaseQuery } from '../../services/database/Database';

/** Firestore's limit on the values of an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;

/** The part of one organisation that concerns the user. */
const employerSchema = z.object({
  organisation: organisationSchema,
  sites: z.array(siteSchema),
  crews: z.array(crewSchema),
  jobRoles: z.array(jobRoleSchema),
  assignments: z.array(assignmentSchema),
});

export const trainingPlanSchema = z.array(employerSchema);

export type Employer = z.infer<typeof employerSchema>;

export function takesTraining(membership: Membership): boolean {
  return membership.status === 'active' && membership.siteIds.length > 0;
}

/** Returns the queries for the active assignments that target the member. */
export function listAssignmentQueries(membership: Membership): DatabaseQuery[] {
  const { orgId, siteIds, crewIds, jobRoleId } = membership;
  const targetIds = [...siteIds, ...crewIds, ...(jobRoleId ? [jobRoleId] : [])];
  const queries: DatabaseQuery[] = [];
  for (let index = 0; index < targetIds.length; index += MAX_FILTER_VALUE_COUNT) {
    queries.push({
      collection: 'assignments',
      where: [
        ['orgId', '==', orgId],
        ['status', '==', 'active'],
        ['targetId', 'in', targetIds.slice(index, index + MAX_FILTER_VALUE_COUNT)],
      ],
    });
  }
  return queries;
}

async function fetchEmployer(database: Database, membership: Membership) {
  const getDocuments = (collection: string, ids: string[]) =>
    Promise.all(ids.map((id) => database.getDocument(collection, id)));
  const [organisation, sites, crews, jobRoles, assignmentPages] = await Promise.all([
    database.getDocument('organisations', membership.orgId),
    getDocuments('sites', membership.siteIds),
    getDocuments('crews', membership.crewIds),
    getDocuments('jobRoles', membership.jobRoleId ? [membership.jobRoleId] : []),
    Promise.all(listAssignmentQueries(membership).map((query) => database.listDocuments(query))),
  ]);
  return { organisation, sites, crews, jobRoles, assignments: assignmentPages.flat() };
}

/** Reads the memberships again, so that a refresh straight after joining includes the new site. */
export async function fetchTrainingPlan(database: Database, userId: string): Promise<unknown> {
  const documents = await database.listDocuments({
    collection: 'memberships',
    where: [['userId', '==', userId]],
  });
  const memberships = z.array(membershipSchema).parse(documents).filter(takesTraining);
  return Promise.all(memberships.map((membership) => fetchEmployer(database, membership)));
}
