import type { ReportRow } from '@lanyard/domain/api/reports';
import { formatDate } from '@lanyard/domain/format';
import { renderSignatureSvg } from '../pdf/renderSignatureSvg';
import { getRecordCollections } from '../records/collections';
import { readByIds } from '../records/batchedReads';
import { listScopeLines } from './describeScope';

import { renderReportPdf, type Cell } from './renderReportPdf';
import { createCheckedQueries, type ReportFile, type ReportJob } from './reportJob';
import { listRows } from './reportQueries';
import { describeLanguage, describeStatus, ERASED_NAME } from './rowText';

const COLUMNS = [
  { label: 'Date', width: 8.5 },
  { label: 'Worker', width: 15 },
  { label: 'Company', width: 13 },
  { label: 'Signed at site', width: 13 },
  { label: 'Module', width: 17 },
  { label: 'Version', width: 6 },
  { label: 'Score', width: 5 },
  { label: 'Language', width: 9 },
  { label: 'Status', width: 6.5 },
  { label: 'Kept until', width: 8.5 },
];
const SIGNATURE_COLUMN = { label: 'Signature', width: 12 };

function getCells(row: ReportRow): Cell[] {
  const status = describeStatus(row);
  return [
    formatDate(row.completedDate, 'en') + (row.isClockFlagged ? '*' : ''),
    row.workerName ?? ERASED_NAME,
    row.companyName ?? '',
    row.siteName ?? '',
    row.moduleTitle,
    String(row.version),
    `${row.scorePct}%`,
    describeLanguage(row),
    row.status === 'revoked' ? { alert: status } : status,
    formatDate(row.retainUntil, 'en'),
  ];
}

async function readSignatureCells({ context }: ReportJob, rows: ReportRow[]): Promise<Map<string, Cell>> {
  const signatures = await readByIds(
    getRecordCollections(context).signatures,
    rows.map(({ id }) => id),
  );
  return new Map(
    signatures.map(({ id, content }): [string, Cell] => [
      id,
      content.type === 'typed' ? `${content.name} (typed)` : { svg: renderSignatureSvg(content) },
    ]),
  );
}

function listNotes({ filters }: ReportJob, rows: ReportRow[]): string[] {
  return [
    'Each date is in the time zone of the site where the worker signed.',
    filters.siteId !== null &&
      'This report covers everyone who has worked at the site, wherever they signed.',
    rows.some((row) => row.isClockFlagged) &&
      "* The phone's clock was wrong, so this is the date on which the record was received.",
  ].filter((note) => note !== false);
}

export async function createCompletionsPdf(job: ReportJob): Promise<ReportFile> {
  const rows = await listRows(await createCheckedQueries(job));
  const signatureCells = job.format === 'pdfWithSignatures' ? await readSignatureCells(job, rows) : null;
  const revokedCount = rows.filter(({ status }) => status === 'revoked').length;

  const content = await renderReportPdf(job, {
    title: 'Training completion report',
    scopeLines: listScopeLines(job.scope),
    figures: [
      ['Completions', rows.length],
      ['Verified', rows.length - revokedCount],
      ['Revoked', revokedCount],
    ],
    columns: signatureCells ? [...COLUMNS, SIGNATURE_COLUMN] : COLUMNS,
    rows: rows.map((row) =>
      signatureCells ? [...getCells(row), signatureCells.get(row.id) ?? ''] : getCells(row),
    ),
    emptyText: 'No completions match these filters.',
    notes: listNotes(job, rows),
  });
  return { content, rowCount: rows.length };
}
