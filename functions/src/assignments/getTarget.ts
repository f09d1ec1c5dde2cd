import type { Assignment } from '@lanyard/domain/entities/assignment';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import { getOrganisationDocument } from '../core/documents';

interface Target {
  name: string;
  archived: boolean;
  siteId: string | null;
}

export async function getTarget(
  context: Context,
  transaction: Transaction,
  { orgId, targetType, targetId }: Pick<Assignment, 'orgId' | 'targetType' | 'targetId'>,
): Promise<Target> {
  const { sites, crews, jobRoles } = context.collections;
  switch (targetType) {
    case 'site':
      return {
        ...(await getOrganisationDocument(sites.doc(targetId), orgId, transaction)),
        siteId: targetId,
      };
    case 'crew': {
      const crew = await getOrganisationDocument(crews.doc(targetId), orgId, transaction);
      const site = await getOrganisationDocument(sites.doc(crew.siteId), orgId, transaction);
      return { ...crew, archived: crew.archived || site.archived };
    }
    case 'role':
      return { ...(await getOrganisationDocument(jobRoles.doc(targetId), orgId, transaction)), siteId: null };
  }
}
