import { invitePeople } from '@lanyard/domain/api/people';
import { DAY_MS, DEFAULT_TIME_ZONE } from '@lanyard/domain/dates';
import type { Invitation } from '@lanyard/domain/entities/invitation';
import type { Organisation } from '@lanyard/domain/entities/organisation';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import { formatInstant } from '@lanyard/domain/format';
import { hashText } from '@lanyard/domain/hash';
import { PEOPLE_LIMITS } from '@lanyard/domain/people/limits';
import type { ParsedRequestOf } from '@lanyard/domain/api/callable';
import { writeAuditEvent } from '../audit/writeAuditEvent';
import { findUserByEmail } from '../auth/accounts';
import { requireAdmin } from '../core/access';
import type { Context, UserContext } from '../core/context';
import { findDocument, getDocument } from '../core/documents';
import { defineHandler } from '../core/feature';
import { checkRateLimit, type RateLimit } from '../core/rateLimit';
import { getTranslator, resolveLanguage } from '../locales/translate';
import { sendMails, type Mail } from '../mail/sendMail';
import { getActiveSites } from '../organisation/groups';
import { getInvitations } from './invitations';
import { getMembershipReference } from './memberships';

const INVITATION_LIMIT: RateLimit = {
  name: 'invitations',
  maxCount: PEOPLE_LIMITS.invitationsPerDay,
  windowMs: DAY_MS,
};

const BODY_KEYS = {
  admin: 'invitation.bodyAdmin',
  supervisor: 'invitation.bodySupervisor',
  worker: 'invitation.bodyWorker',
};

async function hasMembership(context: Context, orgId: string, email: string): Promise<boolean> {
  const user = await findUserByEmail(context, email);
  return (
    user !== undefined && (await findDocument(getMembershipReference(context, orgId, user.id))) !== undefined
  );
}

function saveInvitations(
  context: UserContext,
  { orgId, emails, role, siteIds }: ParsedRequestOf<typeof invitePeople>,
): Promise<Invitation[]> {
  return context.firestore.runTransaction(async (transaction) => {
    const admin = await requireAdmin(context, orgId, transaction);
    const sites = role === 'admin' ? [] : await getActiveSites(context, orgId, siteIds, transaction);
    const countInvitations = await checkRateLimit(
      context,
      transaction,
      INVITATION_LIMIT,
      orgId,
      emails.length,
    );

    const now = context.getNow();
    const invitations = emails.map((email): Invitation => ({
      id: hashText(`${orgId}:${email}`),
      schemaVersion: SCHEMA_VERSION,
      orgId,
      email,
      role,
      siteIds: sites.map(({ id }) => id),
      invitedByUserId: admin.userId,
      createdAt: now.toISOString(),
      expiresAt: new Date(now.getTime() + PEOPLE_LIMITS.invitationValidityDays * DAY_MS).toISOString(),
    }));
    countInvitations();
    for (const invitation of invitations)
      transaction.set(getInvitations(context).doc(invitation.id), invitation);
    writeAuditEvent(context, transaction, {
      orgId,
      type: 'invitation.sent',
      entityId: orgId,
      actor: admin,
      details: { role, count: invitations.length },
    });
    return invitations;
  });
}

function createInvitationMail(context: Context, organisation: Organisation, invitation: Invitation): Mail {
  const language = resolveLanguage(organisation.defaultLanguage);
  const translate = getTranslator(language);
  const values = {
    organisationName: organisation.name,
    date: formatInstant(invitation.expiresAt, language, 'long', DEFAULT_TIME_ZONE),
  };
  return {
    to: invitation.email,
    language,
    subject: translate('invitation.subject', values),
    paragraphs: [translate(BODY_KEYS[invitation.role], values), translate('invitation.instruction')],
    action: { label: translate('invitation.action'), url: context.settings.publicOrigin },
    footer: translate('invitation.footer', values),
  };
}

export const invitePeopleHandler = defineHandler(
  invitePeople,
  async (request, context) => {
    const { orgId } = request;
    await requireAdmin(context, orgId);
    const emails = [...new Set(request.emails)];
    const isMember = await Promise.all(emails.map((email) => hasMembership(context, orgId, email)));
    const memberEmails = emails.filter((_, index) => isMember[index]);
    const newEmails = emails.filter((_, index) => !isMember[index]);
    if (newEmails.length === 0) return { sentEmails: [], unsentEmails: [], memberEmails };

    const organisation = await getDocument(context.collections.organisations.doc(orgId));
    const invitations = await saveInvitations(context, { ...request, emails: newEmails });
    const isSent = await sendMails(
      context,
      invitations.map((invitation) => createInvitationMail(context, organisation, invitation)),
    );
    return {
      sentEmails: newEmails.filter((_, index) => isSent[index]),
      unsentEmails: newEmails.filter((_, index) => !isSent[index]),
      memberEmails,
    };
  },
  { secrets: ['SMTP_URL'] },
);
