import type { TestBackend } from '@lanyard/dev/testing/backend/startTestBackend';
import {
  exportReport,
  NO_REPORT_FILTERS,
  type ReportFilters,
  type ReportFormat,
} from '@lanyard/domain/api/reports';

export async function downloadReport(
  backend: TestBackend,
  { adminId, orgId }: { adminId: string; orgId: string },
  format: ReportFormat,
  filters: Partial<ReportFilters> = {},
): Promise<Buffer> {
  const { url } = await backend.callAs(adminId, exportReport, {
    orgId,
    format,
    filters: { ...NO_REPORT_FILTERS, ...filters },
  });
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}
