import { z } from 'zod';
import { normaliseCode } from '../siteCode';

const ABN_WEIGHTS = [10, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19];
const ABN_MODULUS = 89;

/** Applies the Australian Business Register's checksum, in which the first digit counts as one less. */
function hasValidChecksum(abn: string): boolean {
  const weightedSum = ABN_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * (Number(abn[index]) - (index === 0 ? 1 : 0)),
    0,
  );
  return weightedSum % ABN_MODULUS === 0;
}

/** Accepts any spacing and punctuation, and a pasted "ABN" label. Blank text becomes null. */
export const abnSchema = z
  .string()
  .nullish()
  .transform((text) => normaliseCode(text ?? '').replace(/^ABN/, '') || null)
  .pipe(
    z
      .string()
      .regex(/^\d{11}$/, { error: 'organisation.validation.abnLength', abort: true })
      .refine(hasValidChecksum, 'organisation.validation.abnChecksum')
      .nullable(),
  );

/** Groups the digits as the register prints them: `51 824 753 556`. */
export function formatAbn(abn: string): string {
  return [abn.slice(0, 2), abn.slice(2, 5), abn.slice(5, 8), abn.slice(8)].join(' ');
}
