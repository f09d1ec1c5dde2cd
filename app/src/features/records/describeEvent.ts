import type { AuditEvent, PersonReference } from '@lanyard/domain/entities/auditEvent';
import { isAuditEventType } from '@lanyard/domain/records/auditEventTypes';
import type { ParseKeys, TFunction } from 'i18next';

export interface EventDescription {
  title: string;
  /** Empty when the title says everything. */
  detail: string;
}

/** The `details` fields that hold an enum value, whose labels are in `records.eventValues`. */
const ENUM_FIELDS = ['kind', 'role'];

function getPersonName(t: TFunction, person: PersonReference | null): string {
  if (person?.displayName === null) return t('records.erasedPerson');
  return person?.displayName || t('records.unnamedPerson');
}

function getValues(t: TFunction, event: AuditEvent) {
  const details = Object.entries(event.details).map(([field, value]) => {
    if (!ENUM_FIELDS.includes(field)) return [field, value ?? t('records.noValue')];
    return [field, t(`records.eventValues.${value}` as ParseKeys, { defaultValue: String(value) })];
  });
  return {
    ...Object.fromEntries(details),
    actor: getPersonName(t, event.actor),
    subject: getPersonName(t, event.subject),
  };
}

/** Selects a variant of the sentence, where its type has one. */
function getContext({ details, actor, subject }: AuditEvent): string | undefined {
  if (details.passed === false) return 'failed';
  return actor?.userId && actor.userId === subject?.userId ? 'self' : undefined;
}

/** Formats an audit event as a plain sentence and a line of detail. */
export function describeEvent(t: TFunction, event: AuditEvent): EventDescription {
  const prefix = `records.events.${isAuditEventType(event.type) ? event.type : 'unknown'}`;
  const options = {
    replace: getValues(t, event),
    context: getContext(event),
    count: typeof event.details.count === 'number' ? event.details.count : undefined,
    defaultValue: '',
  };
  return { title: t([`${prefix}.title`], options), detail: t([`${prefix}.detail`], options) };
}
