import { assignmentSchema } from '@lanyard/domain/entities/assignment';
import { crewSchema } from '@lanyard/domain/entities/crew';
import { jobRoleSchema } from '@lanyard/domain/entities/jobRole';
import { canManageSite } from '@lanyard/domain/entities/membership';
import { moduleSchema } from '@lanyard/domain/entities/module';
import { organisationSchema } from '@lanyard/domain/entities/organisation';
import { siteSchema } from '@lanyard/domain/entities/site';
import { useMemo } from 'react';
import type { z } from 'zod';
import type { QueryFilter } from '../services/database/Database';
import { useManagedOrganisation } from '../session/SessionContext';
import { withData, type QueryResult } from './queryResult';
import { useDocument, useDocuments } from './useDocuments';

// Live lists of the organisation whose admin tabs are open. Archived entries are included.

function useOrganisationDocuments<T>(collection: string, schema: z.ZodType<T>, filters: QueryFilter[] = []) {
  const { orgId } = useManagedOrganisation();
  return useDocuments({ collection, where: [['orgId', '==', orgId], ...filters] }, schema, { isLive: true });
}

function useSortedByName<T extends { name: string }>(result: QueryResult<T[]>): QueryResult<T[]> {
  const { data } = result;
  return withData(
    result,
    useMemo(() => data && [...data].sort((first, second) => first.name.localeCompare(second.name)), [data]),
  );
}

export function useOrganisation() {
  const { orgId } = useManagedOrganisation();
  const result = useDocument('organisations', orgId, organisationSchema);
  return withData(result, result.data ?? undefined);
}

/** A supervisor gets only the sites that they supervise. */
export function useSites() {
  const { membership } = useManagedOrganisation();
  const result = useSortedByName(useOrganisationDocuments('sites', siteSchema));
  const { data } = result;
  return withData(
    result,
    useMemo(() => data?.filter((site) => canManageSite(membership, site.id)), [data, membership]),
  );
}

export function useCrews() {
  return useSortedByName(useOrganisationDocuments('crews', crewSchema));
}

export function useJobRoles() {
  return useSortedByName(useOrganisationDocuments('jobRoles', jobRoleSchema));
}

/** Active assignments only. */
export function useAssignments() {
  return useOrganisationDocuments('assignments', assignmentSchema, [['status', '==', 'active']]);
}

/** A supervisor gets only published modules. */
export function useModules() {
  const { isAdmin } = useManagedOrganisation();
  return useOrganisationDocuments('modules', moduleSchema, isAdmin ? [] : [['status', '==', 'published']]);
}
