import { z } from 'zod';

export const findingSchema = z.object({
  recordType: z.enum(['completion', 'attempt', 'moduleVersion', 'auditEvent', 'checkpoint']),
  recordId: z.string(),
  problem: z.enum([
    /** The content differs from what was signed or logged. */
    'altered',
    /** Another record proves that it existed. */
    'missing',
    /** No audit event or checkpoint accounts for it. */
    'not-in-log',
    /** No published key signed its receipt or checkpoint signature. */
    'seal-invalid',
    /** The worker's drawn or typed signature is changed or gone. */
    'signature-altered',
    /** `status` or `revocation` disagrees with the audit events. */
    'status-mismatch',
    /** Personal fields were erased before retention ended. */
    'erased-early',
    /** The object store's copy of the checkpoint differs or is gone. */
    'copy-mismatch',
  ]),
  /** The worker and module, where known, for a person to recognise the record by. */
  label: z.string().nullable(),
});

export type Finding = z.infer<typeof findingSchema>;
export type RecordType = Finding['recordType'];
export type Problem = Finding['problem'];

/** Returns no finding for a null `problem`. `labelParts` come from records that may be malformed. */
export function createFindings(
  recordType: RecordType,
  recordId: string,
  problem: Problem | null,
  labelParts: unknown[] = [],
): Finding[] {
  if (problem === null) return [];
  const label = labelParts.filter((part) => typeof part === 'string' && part !== '').join(' · ');
  return [{ recordType, recordId, problem, label: label || null }];
}

/** Keeps the first finding for each record. */
export function deduplicateFindings(findings: Finding[]): Finding[] {
  const findingsByRecord = new Map<string, Finding>();
  for (const finding of findings) {
    const key = `${finding.recordType}/${finding.recordId}`;
    if (!findingsByRecord.has(key)) findingsByRecord.set(key, finding);
  }
  return [...findingsByRecord.values()];
}
