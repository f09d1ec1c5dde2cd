/**
 * Every audit event type, by the audit log's filter. Each has a sentence under `records.events` in the app's
 * locale files. A category is one `in` filter, which Firestore limits to 30 values.
 */
export const AUDIT_EVENT_TYPES = {
  records: [
    'completion.signed',
    'completion.revoked',
    'attempt.submitted',
    'records.pseudonymised',
    'report.exported',
  ],
  modules: [
    'module.created',
    'module.published',
    'module.archived',
    'module.restored',
    'module.deleted',
    'draft.transferred',
    'sourceDocument.created',
    'media.uploaded',
    'media.deleted',
  ],
  assignments: [
    'assignment.created',
    'assignment.updated',
    'assignment.ended',
    'reminder.sent',
    'reminder.failed',
  ],
  people: [
    'member.joined',
    'member.added',
    'member.finished',
    'member.crewChanged',
    'member.jobRoleChanged',
    'member.roleChanged',
    'member.renamed',
    'member.removed',
    'member.reinstated',
    'member.deletionRequested',
    'invitation.sent',
    'invitation.accepted',
    'invitation.withdrawn',
    'invitation.expired',
  ],
  organisation: [
    'organisation.created',
    'organisation.updated',
    'site.created',
    'site.updated',
    'site.archived',
    'site.restored',
    'siteCode.regenerated',
    'crew.created',
    'crew.renamed',
    'crew.archived',
    'crew.restored',
    'jobRole.created',
    'jobRole.renamed',
    'jobRole.archived',
    'jobRole.restored',
    'sso.configured',
    'sso.verified',
    'sso.removed',
  ],
} as const;

export type AuditCategory = keyof typeof AUDIT_EVENT_TYPES;
export type AuditEventType = (typeof AUDIT_EVENT_TYPES)[AuditCategory][number];

const KNOWN_TYPES = new Set<string>(Object.values(AUDIT_EVENT_TYPES).flat());

/** A later release can store a type that this one does not know. */
export function isAuditEventType(type: string): type is AuditEventType {
  return KNOWN_TYPES.has(type);
}
