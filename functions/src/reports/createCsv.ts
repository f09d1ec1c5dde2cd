import type { ReportRow } from '@lanyard/domain/api/reports';
import { stringify } from 'csv-stringify/sync';
import { describeLanguage, describeStatus, ERASED_NAME } from './rowText';

const COLUMNS: Record<string, (row: ReportRow) => string | number | null> = {
  Date: (row) => row.completedDate,
  Worker: (row) => row.workerName ?? ERASED_NAME,
  Company: (row) => row.companyName,
  Site: (row) => row.siteName,
  Module: (row) => row.moduleTitle,
  Version: (row) => row.version,
  'Score (%)': (row) => row.scorePct,
  Language: describeLanguage,
  Status: describeStatus,
  'Retain until': (row) => row.retainUntil,
  'Time zone': (row) => row.timeZone,
  'Completed at (UTC)': (row) => row.completedAt,
  'Phone clock flagged': (row) => (row.isClockFlagged ? 'Yes' : 'No'),
  'Record ID': (row) => row.id,
};

/** Excel needs the byte order mark to read UTF-8, and would run a cell that starts with `=` as a formula. */
export function createCsv(rows: ReportRow[]): Buffer {
  const getters = Object.values(COLUMNS);
  const records = rows.map((row) => getters.map((getValue) => getValue(row)));
  const text = stringify([Object.keys(COLUMNS), ...records], {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
  });
  return Buffer.from(text);
}
