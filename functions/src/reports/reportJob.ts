import { exportReport, type ReportFilters, type ReportFormat } from '@lanyard/domain/api/reports';
import type { Organisation } from '@lanyard/domain/entities/organisation';
import { LIMITS } from '@lanyard/domain/limits';
import type { Context } from '../core/context';
import { createRefusal } from '../core/feature';
import type { ReportScope } from './describeScope';
import { countRows, createReportQueries, type ReportQuery } from './reportQueries';

export interface ReportJob {
  context: Context;
  organisation: Organisation;
  format: ReportFormat;
  filters: ReportFilters;
  scope: ReportScope;
  createdAt: Date;
}

export interface ReportFile {
  rowCount: number;
  content: Buffer | AsyncIterable<Uint8Array>;
}

export function assertRowCount({ format }: ReportJob, rowCount: number): void {
  const maxCount = LIMITS.reportRowCount[format];
  if (rowCount <= maxCount) return;
  throw createRefusal(
    exportReport,
    'too-many-rows',
    `rowCount ${rowCount} exceeds ${maxCount} for format "${format}"`,
    { rowCount, maxCount },
  );
}

/** Refuses a report past its limit before any record is read. */
export async function createCheckedQueries(job: ReportJob): Promise<ReportQuery[]> {
  const queries = await createReportQueries(job.context, job.organisation.id, job.filters);
  assertRowCount(job, await countRows(queries));
  return queries;
}
