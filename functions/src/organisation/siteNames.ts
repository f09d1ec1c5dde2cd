import type { Site } from '@lanyard/domain/entities/site';
import { getNameKey } from '@lanyard/domain/fields';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import { countDocuments, listDocuments } from '../core/documents';
import { requireUnusedName } from './groups';

/** Migrates the organisation's sites that were stored without a `nameKey`. It reads them only if there are any. */
export async function addMissingNameKeys(context: Context, orgId: string): Promise<void> {
  const { sites } = context.collections;
  const query = sites.where('orgId', '==', orgId);
  // Ordering by a field leaves out the documents that lack it.
  const [siteCount, keyCount] = await Promise.all([query, query.orderBy('nameKey')].map(countDocuments));
  if (keyCount === siteCount) return;

  await context.firestore.runTransaction(async (transaction) => {
    for (const { id, name, nameKey } of await listDocuments(query, transaction)) {
      if (nameKey === undefined) transaction.update(sites.doc(id), { nameKey: getNameKey(name) });
    }
  });
}

/** Call `addMissingNameKeys` before `transaction` starts. */
export function requireUnusedSiteName(
  context: Context,
  site: Pick<Site, 'id' | 'orgId' | 'name'>,
  transaction: Transaction,
): Promise<void> {
  const query = context.collections.sites
    .where('orgId', '==', site.orgId)
    .where('nameKey', '==', getNameKey(site.name));
  return requireUnusedName(query, site, transaction);
}
