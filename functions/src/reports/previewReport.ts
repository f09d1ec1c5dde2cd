import { previewReport } from '@lanyard/domain/api/reports';
import { requireAdmin } from '../core/access';
import { defineHandler } from '../core/feature';
import { countRows, createReportQueries, listRows } from './reportQueries';

const PREVIEW_ROW_COUNT = 20;

export const previewReportHandler = defineHandler(previewReport, async ({ orgId, filters }, context) => {
  await requireAdmin(context, orgId);
  const queries = await createReportQueries(context, orgId, filters);
  const [rowCount, rows] = await Promise.all([
    countRows(queries),
    listRows(queries.map((query) => query.limit(PREVIEW_ROW_COUNT))),
  ]);
  return { rowCount, latestRows: rows.slice(0, PREVIEW_ROW_COUNT) };
});
