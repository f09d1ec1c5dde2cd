import { z } from 'zod';
import { completionSchema } from '../entities/completion';
import { dateSchema, idSchema } from '../fields';
import { defineCallable } from './callable';

/** Null means any. The dates are inclusive, in each record's own time zone. */
const reportFiltersSchema = z.object({
  /** Selects everyone who has worked at the site, wherever they signed. */
  siteId: idSchema.nullable(),
  fromDate: dateSchema.nullable(),
  toDate: dateSchema.nullable(),
  moduleId: idSchema.nullable(),
  userId: idSchema.nullable(),
});

export const reportRowSchema = completionSchema.pick({
  id: true,
  workerName: true,
  companyName: true,
  siteName: true,
  timeZone: true,
  moduleTitle: true,
  pictureId: true,
  version: true,
  scorePct: true,
  language: true,
  translationState: true,
  status: true,
  completedAt: true,
  completedDate: true,
  isClockFlagged: true,
  retainUntil: true,
});

const reportFormatSchema = z.enum(['csv', 'pdf', 'pdfWithSignatures', 'archive', 'outstanding']);

export type ReportFilters = z.infer<typeof reportFiltersSchema>;
export type ReportRow = z.infer<typeof reportRowSchema>;
export type ReportFormat = z.infer<typeof reportFormatSchema>;

export const NO_REPORT_FILTERS: ReportFilters = {
  siteId: null,
  fromDate: null,
  toDate: null,
  moduleId: null,
  userId: null,
};

export const previewReport = defineCallable({
  name: 'previewReport',
  request: z.object({ orgId: idSchema, filters: reportFiltersSchema }),
  response: z.object({ rowCount: z.int(), latestRows: z.array(reportRowSchema) }),
  timeoutMs: 30_000,
});

/** Lists the names that renamed and deleted people signed under, which their memberships no longer hold. */
export const listFormerNames = defineCallable({
  name: 'listFormerNames',
  request: z.object({ orgId: idSchema }),
  response: z.object({ people: z.array(z.object({ userId: idSchema, name: z.string() })) }),
  timeoutMs: 30_000,
});

export const exportReport = defineCallable({
  name: 'exportReport',
  request: z.object({ orgId: idSchema, filters: reportFiltersSchema, format: reportFormatSchema }),
  response: z.object({ url: z.string(), fileName: z.string(), mime: z.string(), rowCount: z.int() }),
  errorCodes: ['too-many-rows', 'archive-too-large'],
  timeoutMs: 540_000,
});
