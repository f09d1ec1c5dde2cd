import type { Membership } from '@lanyard/domain/entities/membership';
import { formatDate } from '@lanyard/domain/format';
import { getSiteRequirements, isSatisfied } from '@lanyard/domain/training/requirements';
import { listDocuments } from '../core/documents';
import { listScopeLines } from './describeScope';
import { renderReportPdf } from './renderReportPdf';
import { assertRowCount, type ReportFile, type ReportJob } from './reportJob';

const COLUMNS = [
  { label: 'Site', width: 20 },
  { label: 'Worker', width: 22 },
  { label: 'Company', width: 18 },
  { label: 'Module', width: 25 },
  { label: 'Status', width: 10 },
  { label: 'Due', width: 10 },
];

function listMembers({ context, organisation, filters }: ReportJob): Promise<Membership[]> {
  let query = context.collections.memberships
    .where('orgId', '==', organisation.id)
    .where('status', '==', 'active');
  if (filters.userId !== null) query = query.where('userId', '==', filters.userId);
  else if (filters.siteId !== null) query = query.where('siteIds', 'array-contains', filters.siteId);
  return listDocuments(query);
}

/** Returns one item for each worker, site and unfinished module, by site and then by name. */
async function listOutstandingItems(job: ReportJob) {
  const { context, organisation, filters, createdAt } = job;
  const { sites, assignments, modules } = context.collections;
  const [members, allSites, activeAssignments, allModules] = await Promise.all([
    listMembers(job),
    listDocuments(sites.where('orgId', '==', organisation.id)),
    listDocuments(assignments.where('orgId', '==', organisation.id).where('status', '==', 'active')),
    listDocuments(modules.where('orgId', '==', organisation.id)),
  ]);
  const titlesById = new Map(allModules.map(({ id, title }) => [id, title]));
  const selectedAssignments = activeAssignments.filter(
    ({ moduleId }) => (filters.moduleId ?? moduleId) === moduleId,
  );
  const { compare } = new Intl.Collator('en');
  members.sort((first, second) => compare(first.displayName, second.displayName));

  return allSites
    .filter(({ id }) => (filters.siteId ?? id) === id)
    .sort((first, second) => compare(first.name, second.name))
    .flatMap((site) =>
      members.flatMap((member) =>
        getSiteRequirements(member, selectedAssignments, site, createdAt)
          .filter((requirement) => !isSatisfied(requirement))
          .map(({ moduleId, status, dueDate }) => ({
            site,
            member,
            title: titlesById.get(moduleId) ?? '',
            isOverdue: status === 'overdue',
            dueDate,
          })),
      ),
    );
}

export async function createOutstandingPdf(job: ReportJob): Promise<ReportFile> {
  const items = await listOutstandingItems(job);
  assertRowCount(job, items.length);

  const content = await renderReportPdf(job, {
    title: 'Outstanding training report',
    scopeLines: listScopeLines({ ...job.scope, dates: 'As at the date of this report' }),
    figures: [
      ['Workers not cleared', new Set(items.map(({ member }) => member.id)).size],
      ['Modules outstanding', items.length],
      ['Of those, overdue', items.filter(({ isOverdue }) => isOverdue).length],
    ],
    columns: COLUMNS,
    rows: items.map(({ site, member, title, isOverdue, dueDate }) => [
      site.name,
      member.displayName,
      member.companyName ?? '',
      title,
      isOverdue ? { alert: 'Overdue' } : 'Outstanding',
      dueDate === null ? '' : formatDate(dueDate, 'en'),
    ]),
    emptyText: 'Nobody has training outstanding.',
    notes: [
      'A worker at several sites is listed under each. Training signed offline shows here until the phone reconnects.',
    ],
  });
  return { content, rowCount: items.length };
}
