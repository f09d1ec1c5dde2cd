import { ApiError } from '@lanyard/domain/api/callable';
import type { Crew } from '@lanyard/domain/entities/crew';
import type { Site } from '@lanyard/domain/entities/site';
import { getNameKey } from '@lanyard/domain/fields';
import type { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import { getOrganisationDocument, listDocuments } from '../core/documents';

/** A site, crew or job role. */
export interface Group {
  id: string;
  orgId: string;
  name: string;
  archived: boolean;
}

export async function getActiveGroup<T extends Group>(
  reference: DocumentReference<T, T>,
  orgId: string,
  transaction?: Transaction,
): Promise<T> {
  const group = await getOrganisationDocument(reference, orgId, transaction);
  if (group.archived) {
    throw new ApiError('archived', `id "${group.id}" in ${reference.parent.id} is archived`, {
      name: group.name,
    });
  }
  return group;
}

/** Archived siblings count too, so that restoring one never makes two with the same name. */
export async function requireUnusedName<T extends Group>(
  siblings: Query<T, T>,
  { id, name }: Pick<Group, 'id' | 'name'>,
  transaction: Transaction,
): Promise<void> {
  const duplicate = (await listDocuments(siblings, transaction)).find(
    (sibling) => sibling.id !== id && getNameKey(sibling.name) === getNameKey(name),
  );
  if (duplicate) {
    throw new ApiError('name-taken', `name is already used by id "${duplicate.id}"`, {
      name: duplicate.name,
    });
  }
}

export async function getActiveCrew(
  context: Context,
  site: Site,
  crewId: string,
  transaction?: Transaction,
): Promise<Crew> {
  const crew = await getActiveGroup(context.collections.crews.doc(crewId), site.orgId, transaction);
  if (crew.siteId !== site.id)
    throw new ApiError('not-found', `crewId "${crewId}" not found in siteId "${site.id}"`);
  return crew;
}

/** Ignores repeats in `siteIds`. */
export function getActiveSites(
  context: Context,
  orgId: string,
  siteIds: string[],
  transaction: Transaction,
): Promise<Site[]> {
  return Promise.all(
    [...new Set(siteIds)].map((id) => getActiveGroup(context.collections.sites.doc(id), orgId, transaction)),
  );
}
