import type { ReportFilters } from '@lanyard/domain/api/reports';
import { formatDate } from '@lanyard/domain/format';
import { DEFAULT_TIME_ZONE } from '@lanyard/domain/dates';
import type { Context } from '../core/context';
import { getOrganisationDocument } from '../core/documents';
import { getMembershipReference } from '../people/memberships';
import { findNameAtSigning } from './formerNames';
import { ERASED_NAME } from './rowText';

export interface ReportScope {
  site: string;
  module: string;
  worker: string;
  dates: string;
  /** The zone of the report's own date. */
  timeZone: string;
}

function describeDates({ fromDate, toDate }: ReportFilters): string {
  const from = fromDate && formatDate(fromDate, 'en');
  const to = toDate && formatDate(toDate, 'en');
  if (from && to) return `${from} to ${to}`;
  if (from) return `From ${from}`;
  return to ? `Until ${to}` : 'All dates';
}

async function getWorkerName(context: Context, orgId: string, userId: string): Promise<string> {
  const member = await getOrganisationDocument(getMembershipReference(context, orgId, userId), orgId);
  return member.displayName || ((await findNameAtSigning(context, orgId, userId)) ?? ERASED_NAME);
}

/** Words the filters, and refuses an id of another organisation. */
export async function describeScope(
  context: Context,
  orgId: string,
  filters: ReportFilters,
): Promise<ReportScope> {
  const { siteId, moduleId, userId } = filters;
  const [site, module, worker] = await Promise.all([
    siteId === null ? null : getOrganisationDocument(context.collections.sites.doc(siteId), orgId),
    moduleId === null ? null : getOrganisationDocument(context.collections.modules.doc(moduleId), orgId),
    userId === null ? 'All workers' : getWorkerName(context, orgId, userId),
  ]);
  return {
    site: site?.name ?? 'All sites',
    module: module?.title ?? 'All modules',
    worker,
    dates: describeDates(filters),
    timeZone: site?.timeZone ?? DEFAULT_TIME_ZONE,
  };
}

export function listScopeLines({
  site,
  module,
  worker,
  dates,
}: ReportScope): [label: string, value: string][] {
  return [
    ['Site', site],
    ['Module', module],
    ['Worker', worker],
    ['Dates', dates],
  ];
}
