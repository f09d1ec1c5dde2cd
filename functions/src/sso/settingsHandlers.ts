import { getSsoSettings, removeSsoSettings, saveSsoSettings, verifySsoDomain } from '@lanyard/domain/api/sso';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import { writeAuditEvent } from '../audit/writeAuditEvent';
import { requireAdmin } from '../core/access';
import { findDocument, getDocument } from '../core/documents';
import { createRefusal, defineHandler } from '../core/feature';
import { createToken } from '../core/random';
import { discoverProvider } from './discoverProvider';
import {
  deleteSsoConnection,
  findVerifiedConnection,
  getDnsRecord,
  getSsoConnections,
} from './ssoConnections';

export const getSsoSettingsHandler = defineHandler(getSsoSettings, async ({ orgId }, context) => {
  await requireAdmin(context, orgId);
  const connection = await findDocument(getSsoConnections(context).doc(orgId));
  if (!connection) return { settings: null };

  const { domain, issuer, clientId, clientSecret, isVerified } = connection;
  return {
    settings: {
      domain,
      issuer,
      clientId,
      isVerified,
      hasClientSecret: clientSecret !== null,
      dnsRecord: getDnsRecord(connection),
    },
  };
});

export const saveSsoSettingsHandler = defineHandler(saveSsoSettings, async (request, context) => {
  const { orgId, domain, issuer, clientId } = request;
  const reference = getSsoConnections(context).doc(orgId);
  await requireAdmin(context, orgId);
  await discoverProvider(context, { issuer, clientId, clientSecret: null }).catch(() => {
    throw createRefusal(
      saveSsoSettings,
      'issuer-unreachable',
      `issuer "${issuer}" has no public discovery document`,
    );
  });

  await context.firestore.runTransaction(async (transaction) => {
    const admin = await requireAdmin(context, orgId, transaction);
    const previous = await findDocument(reference, transaction);
    const isSameDomain = previous?.domain === domain;
    // A stored secret is never sent to another issuer.
    const isSameClient = previous?.issuer === issuer && previous.clientId === clientId;

    transaction.set(reference, {
      id: orgId,
      schemaVersion: SCHEMA_VERSION,
      domain,
      issuer,
      clientId,
      clientSecret: request.clientSecret || (isSameClient ? previous.clientSecret : null),
      verificationToken: isSameDomain ? previous.verificationToken : createToken(),
      isVerified: isSameDomain && previous.isVerified,
    });
    writeAuditEvent(context, transaction, {
      orgId,
      type: 'sso.configured',
      entityId: orgId,
      actor: admin,
      details: { domain, issuer },
    });
  });
  return {};
});

export const verifySsoDomainHandler = defineHandler(verifySsoDomain, async ({ orgId }, context) => {
  const reference = getSsoConnections(context).doc(orgId);
  await requireAdmin(context, orgId);
  const { name } = getDnsRecord(await getDocument(reference));
  const records = await context.resolveTxt(name).catch(() => []);

  await context.firestore.runTransaction(async (transaction) => {
    const admin = await requireAdmin(context, orgId, transaction);
    const connection = await getDocument(reference, transaction);
    const { domain } = connection;
    if (connection.isVerified) return;
    // A change of domain makes a new token, so records that were read for the previous domain cannot match.
    if (!records.some((chunks) => chunks.join('') === getDnsRecord(connection).value)) {
      throw createRefusal(verifySsoDomain, 'dns-record-missing', `name "${name}" has no matching TXT record`);
    }
    if (await findVerifiedConnection(context, domain, transaction)) {
      throw createRefusal(
        verifySsoDomain,
        'domain-taken',
        `domain "${domain}" belongs to another organisation`,
      );
    }
    transaction.update(reference, { isVerified: true });
    writeAuditEvent(context, transaction, {
      orgId,
      type: 'sso.verified',
      entityId: orgId,
      actor: admin,
      details: { domain },
    });
  });
  return {};
});

export const removeSsoSettingsHandler = defineHandler(removeSsoSettings, async ({ orgId }, context) => {
  const reference = getSsoConnections(context).doc(orgId);

  await context.firestore.runTransaction(async (transaction) => {
    const admin = await requireAdmin(context, orgId, transaction);
    const connection = await findDocument(reference, transaction);
    if (connection) deleteSsoConnection(context, transaction, connection, admin);
  });
  return {};
});
