import { addDaysToDate } from '@lanyard/domain/dates';
import type { AuditEvent } from '@lanyard/domain/entities/auditEvent';
import { AUDIT_EVENT_TYPES, type AuditCategory } from '@lanyard/domain/records/auditEventTypes';
import type { DatabaseQuery, QueryFilter } from '../../../services/database/Database';

export const PAGE_SIZE = 40;

export interface AuditLogFilters {
  category: AuditCategory | null;
  siteId: string | null;
  /** The person whom the events are about. */
  userId: string | null;
  fromDate: string | null;
  toDate: string | null;
}

/** The log's dates and times are in the device's zone. A date-time without an offset is parsed as local. */
function getLocalMidnight(date: string): string {
  return new Date(`${date}T00:00:00`).toISOString();
}

/** Returns the query for the page after `lastEvent`, newest first. */
export function createAuditLogQuery(
  orgId: string,
  filters: AuditLogFilters,
  lastEvent: AuditEvent | null,
): DatabaseQuery {
  const { category, siteId, userId, fromDate, toDate } = filters;
  const where: QueryFilter[] = [['orgId', '==', orgId]];
  if (category) where.push(['type', 'in', AUDIT_EVENT_TYPES[category]]);
  if (siteId) where.push(['siteIds', 'array-contains', siteId]);
  if (userId) where.push(['subject.userId', '==', userId]);
  if (fromDate) where.push(['at', '>=', getLocalMidnight(fromDate)]);
  if (toDate) where.push(['at', '<', getLocalMidnight(addDaysToDate(toDate, 1))]);

  return {
    collection: 'auditEvents',
    where,
    // Events of one transaction can share their time, so the id keeps a page boundary from skipping one.
    orderBy: [
      ['at', 'desc'],
      ['id', 'desc'],
    ],
    startAfter: lastEvent ? [lastEvent.at, lastEvent.id] : undefined,
    limit: PAGE_SIZE,
  };
}
