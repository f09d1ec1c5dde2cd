import { createSite, regenerateSiteCode, updateSite } from '@lanyard/domain/api/organisation';
import { getNameKey, SCHEMA_VERSION } from '@lanyard/domain/fields';
import { writeAuditEvent } from '../audit/writeAuditEvent';
import { requireAdmin } from '../core/access';
import { findDocument, getOrganisationDocument } from '../core/documents';
import { defineHandler } from '../core/feature';
import { deriveId } from './requestIds';
import { getActiveSiteCode, issueSiteCode } from './siteCodes';
import { addMissingNameKeys, requireUnusedSiteName } from './siteNames';

export const createSiteHandler = defineHandler(
  createSite,
  async ({ orgId, requestId, name, timeZone }, context) => {
    await requireAdmin(context, orgId);
    await addMissingNameKeys(context, orgId);

    return context.firestore.runTransaction(async (transaction) => {
      const { sites } = context.collections;
      const admin = await requireAdmin(context, orgId, transaction);
      const siteId = deriveId(context, orgId, requestId);
      if (await findDocument(sites.doc(siteId), transaction)) {
        return { siteId, code: await getActiveSiteCode(context, siteId, transaction) };
      }
      await requireUnusedSiteName(context, { id: siteId, orgId, name }, transaction);

      const code = await issueSiteCode(context, transaction, { id: siteId, orgId });
      transaction.create(sites.doc(siteId), {
        id: siteId,
        schemaVersion: SCHEMA_VERSION,
        orgId,
        name,
        nameKey: getNameKey(name),
        timeZone,
        codeRotatedAt: context.getNow().toISOString(),
        archived: false,
      });
      writeAuditEvent(context, transaction, {
        orgId,
        type: 'site.created',
        entityId: siteId,
        actor: admin,
        siteIds: [siteId],
        details: { siteName: name, timeZone },
      });
      return { siteId, code };
    });
  },
);

export const updateSiteHandler = defineHandler(
  updateSite,
  async ({ orgId, siteId, name, timeZone }, context) => {
    await requireAdmin(context, orgId);
    await addMissingNameKeys(context, orgId);

    return context.firestore.runTransaction(async (transaction) => {
      const { sites } = context.collections;
      const admin = await requireAdmin(context, orgId, transaction);
      const site = await getOrganisationDocument(sites.doc(siteId), orgId, transaction);
      if (site.name === name && site.timeZone === timeZone) return {};
      await requireUnusedSiteName(context, { id: siteId, orgId, name }, transaction);

      transaction.update(sites.doc(siteId), { name, nameKey: getNameKey(name), timeZone });
      writeAuditEvent(context, transaction, {
        orgId,
        type: 'site.updated',
        entityId: siteId,
        actor: admin,
        siteIds: [siteId],
        details: { siteName: name, previousName: site.name, timeZone },
      });
      return {};
    });
  },
);

export const regenerateSiteCodeHandler = defineHandler(
  regenerateSiteCode,
  ({ orgId, siteId, code }, context) =>
    context.firestore.runTransaction(async (transaction) => {
      const { sites, siteCodes } = context.collections;
      const admin = await requireAdmin(context, orgId, transaction);
      const site = await getOrganisationDocument(sites.doc(siteId), orgId, transaction);
      const activeCode = await getActiveSiteCode(context, siteId, transaction);
      if (activeCode !== code) return { code: activeCode };

      const newCode = await issueSiteCode(context, transaction, site);
      transaction.update(siteCodes.doc(activeCode), { isActive: false });
      transaction.update(sites.doc(siteId), { codeRotatedAt: context.getNow().toISOString() });
      writeAuditEvent(context, transaction, {
        orgId,
        type: 'siteCode.regenerated',
        entityId: siteId,
        actor: admin,
        siteIds: [siteId],
        details: { siteName: site.name },
      });
      return { code: newCode };
    }),
);
