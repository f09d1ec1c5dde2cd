import { ApiError } from '@lanyard/domain/api/callable';
import { MINUTE_MS } from '@lanyard/domain/dates';
import type { Site } from '@lanyard/domain/entities/site';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import { isSiteCode, normaliseCode, SITE_CODE_LENGTH } from '@lanyard/domain/siteCode';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context, UserContext } from '../core/context';
import { findDocument, getDocument, listDocuments } from '../core/documents';
import { createCode } from '../core/random';
import { checkRateLimit, type RateLimit } from '../core/rateLimit';

const WRONG_CODE_LIMIT: RateLimit = { name: 'wrongSiteCodes', maxCount: 10, windowMs: 15 * MINUTE_MS };

/** A code is printed in large type at the gate, so one that spells any of these is never issued. */
const OFFENSIVE_WORD_PATTERN =
  /ANAL|ANUS|ARSE|ASS|CUM|CUNT|DEAD|FAG|FU[CK]|KKK|NAZ|RAPE|SEX|SLUT|TWAT|WANK|WTF/;

/** Reads, then writes: call it after the transaction's other reads. A voided code still counts as used. */
export async function issueSiteCode(
  context: Context,
  transaction: Transaction,
  site: Pick<Site, 'id' | 'orgId'>,
): Promise<string> {
  let reference;
  do {
    reference = context.collections.siteCodes.doc(createCode(SITE_CODE_LENGTH));
  } while (OFFENSIVE_WORD_PATTERN.test(reference.id) || (await findDocument(reference, transaction)));

  transaction.create(reference, {
    id: reference.id,
    schemaVersion: SCHEMA_VERSION,
    orgId: site.orgId,
    siteId: site.id,
    isActive: true,
    createdAt: context.getNow().toISOString(),
  });
  return reference.id;
}

export async function getActiveSiteCode(
  context: Context,
  siteId: string,
  transaction?: Transaction,
): Promise<string> {
  const query = context.collections.siteCodes.where('siteId', '==', siteId).where('isActive', '==', true);
  const [siteCode] = await listDocuments(query, transaction);
  if (!siteCode) throw new Error(`siteId "${siteId}" has no active code`);
  return siteCode.id;
}

async function findSiteByCode(context: Context, code: string): Promise<Site | null> {
  if (!isSiteCode(code)) return null;
  const siteCode = await findDocument(context.collections.siteCodes.doc(code));
  if (!siteCode?.isActive) return null;
  const site = await getDocument(context.collections.sites.doc(siteCode.siteId));
  return site.archived ? null : site;
}

/** Only wrong codes count against the caller's limit. Past the limit, a right code is refused too. */
export async function resolveSiteCode(context: UserContext, typedCode: string): Promise<Site> {
  // Read outside the transaction, so that a crew joining at once takes no lock on a shared document.
  const site = await findSiteByCode(context, normaliseCode(typedCode));
  await context.firestore.runTransaction(async (transaction) => {
    const countWrongCode = await checkRateLimit(context, transaction, WRONG_CODE_LIMIT, context.userId);
    if (!site) countWrongCode();
  });
  if (!site) throw new ApiError('code-not-recognised', 'code is not the active code of an active site');
  return site;
}
