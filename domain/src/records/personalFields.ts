import type { Problem } from './findings';

interface PersonalFieldsCheck {
  /** The personal fields, each set to null. */
  erasedFields: Record<string, null>;
  matchesHash: boolean;
  isRetained: boolean;
}

export function isErased(record: { userId: string | null; salt: string | null }): boolean {
  return record.userId === null || record.salt === null;
}

/** Personal fields either match their hash, or are all erased after retention has ended. */
export function findPersonalFieldsProblem(
  record: { userId: string | null; salt: string | null },
  { erasedFields, matchesHash, isRetained }: PersonalFieldsCheck,
): Problem | null {
  if (!isErased(record)) return matchesHash ? null : 'altered';
  if (isRetained) return 'erased-early';
  const hasRemainingField = Object.entries(record).some(
    ([key, value]) => key in erasedFields && value !== null,
  );
  return hasRemainingField ? 'altered' : null;
}
