import { createOrganisation, updateOrganisation } from '@lanyard/domain/api/organisation';
import { DAY_MS } from '@lanyard/domain/dates';
import { getEmailDomain, SCHEMA_VERSION } from '@lanyard/domain/fields';
import { writeAuditEvent } from '../audit/writeAuditEvent';
import { requireActiveUser, requireAdmin } from '../core/access';
import { findDocument, getDocument } from '../core/documents';
import { defineHandler } from '../core/feature';
import { checkRateLimit, type RateLimit } from '../core/rateLimit';
import { createMembership, saveMembership } from '../people/memberships';
import { deriveId } from './requestIds';

/** Each organisation has its own allowance of invitations and AI calls. */
const CREATION_LIMIT: RateLimit = { name: 'organisationsCreated', maxCount: 10, windowMs: DAY_MS };

export const createOrganisationHandler = defineHandler(
  createOrganisation,
  ({ requestId, ...fields }, context) =>
    context.firestore.runTransaction(async (transaction) => {
      const orgId = deriveId(context, 'organisation', requestId);
      const reference = context.collections.organisations.doc(orgId);
      if (await findDocument(reference, transaction)) return { orgId };

      const user = await requireActiveUser(context, transaction);
      const countCreation = await checkRateLimit(context, transaction, CREATION_LIMIT, context.userId);
      const admin = createMembership(context, orgId, user, 'admin');

      countCreation();
      transaction.create(reference, {
        id: orgId,
        schemaVersion: SCHEMA_VERSION,
        ...fields,
        creatorEmailDomain: getEmailDomain(user.email ?? ''),
        createdAt: admin.createdAt,
      });
      saveMembership(context, transaction, admin);
      writeAuditEvent(context, transaction, {
        orgId,
        type: 'organisation.created',
        entityId: orgId,
        actor: admin,
        details: { organisationName: fields.name, abn: fields.abn },
      });
      return { orgId };
    }),
);

export const updateOrganisationHandler = defineHandler(updateOrganisation, ({ orgId, ...fields }, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const admin = await requireAdmin(context, orgId, transaction);
    const reference = context.collections.organisations.doc(orgId);
    const { name, abn, defaultLanguage } = await getDocument(reference, transaction);
    if (name === fields.name && abn === fields.abn && defaultLanguage === fields.defaultLanguage) return {};

    transaction.update(reference, fields);
    writeAuditEvent(context, transaction, {
      orgId,
      type: 'organisation.updated',
      entityId: orgId,
      actor: admin,
      details: {
        organisationName: fields.name,
        previousName: name,
        abn: fields.abn,
        defaultLanguage: fields.defaultLanguage,
      },
    });
    return {};
  }),
);
