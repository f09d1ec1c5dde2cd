import { LIMITS } from '../limits';

/** Covers the document's name and the fields around its content. */
const RESERVED_SIZE_BYTES = 4096;

/** JSON is longer than Firestore's encoding of text, which is nearly all of a module. */
export function exceedsDocumentSize(value: object): boolean {
  const sizeBytes = new TextEncoder().encode(JSON.stringify(value)).length;
  return sizeBytes + RESERVED_SIZE_BYTES > LIMITS.module.sizeBytes;
}
