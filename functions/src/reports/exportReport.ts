import { exportReport, type ReportFormat } from '@lanyard/domain/api/reports';
import { getLocalDate } from '@lanyard/domain/dates';
import { writeAuditEvent } from '../audit/writeAuditEvent';
import { requireAdmin } from '../core/access';
import { getDocument } from '../core/documents';
import { defineHandler } from '../core/feature';
import { createId } from '../core/random';
import { CHECKPOINT_SECRETS, createCheckpoint } from '../records/createCheckpoint';
import { createArchive } from './archive/createArchive';
import { createCompletionsPdf } from './createCompletionsPdf';
import { createCsv } from './createCsv';
import { createOutstandingPdf } from './createOutstandingPdf';
import { describeScope } from './describeScope';
import { storeExportFile } from './exportFiles';
import { createCheckedQueries, type ReportFile, type ReportJob } from './reportJob';
import { listRows } from './reportQueries';

async function createCsvReport(job: ReportJob): Promise<ReportFile> {
  const rows = await listRows(await createCheckedQueries(job));
  await createCheckpoint(job.context, job.organisation.id);
  return { rowCount: rows.length, content: createCsv(rows) };
}

interface Exporter {
  name: string;
  extension: string;
  mime: string;
  createFile(job: ReportJob): Promise<ReportFile>;
}

const PDF = { extension: 'pdf', mime: 'application/pdf' };

const EXPORTERS: Record<ReportFormat, Exporter> = {
  csv: { name: 'completions', extension: 'csv', mime: 'text/csv', createFile: createCsvReport },
  pdf: { name: 'completions', ...PDF, createFile: createCompletionsPdf },
  pdfWithSignatures: { name: 'completions', ...PDF, createFile: createCompletionsPdf },
  outstanding: { name: 'outstanding', ...PDF, createFile: createOutstandingPdf },
  archive: { name: 'audit-archive', extension: 'zip', mime: 'application/zip', createFile: createArchive },
};

export const exportReportHandler = defineHandler(
  exportReport,
  async ({ orgId, filters, format }, context) => {
    const admin = await requireAdmin(context, orgId);
    const [organisation, scope] = await Promise.all([
      getDocument(context.collections.organisations.doc(orgId)),
      describeScope(context, orgId, filters),
    ]);
    const { name, extension, mime, createFile } = EXPORTERS[format];
    const id = createId();
    const createdAt = context.getNow();
    const fileName = `lanyard-${name}-${getLocalDate(createdAt, scope.timeZone)}.${extension}`;

    const { content, rowCount } = await createFile({
      context,
      organisation,
      format,
      filters,
      scope,
      createdAt,
    });
    const url = await storeExportFile(context, { id, orgId, mime }, content);

    // The URL is released only once the export is in the log. Details must not name the filtered worker.
    const batch = context.firestore.batch();
    writeAuditEvent(context, batch, {
      orgId,
      type: 'report.exported',
      entityId: id,
      actor: admin,
      details: {
        format,
        fileName,
        count: rowCount,
        siteName: scope.site,
        moduleTitle: scope.module,
        dates: scope.dates,
        isForOneWorker: filters.userId !== null,
      },
    });
    await batch.commit();
    return { url, fileName, mime, rowCount };
  },
  { secrets: CHECKPOINT_SECRETS, memory: '2GiB', concurrency: 1, timeoutSeconds: 540 },
);
