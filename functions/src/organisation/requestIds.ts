import { hashText } from '@lanyard/domain/hash';
import type { UserContext } from '../core/context';

const ID_LENGTH = 24;

/** Derives the id of a new document, so that a repeated request finds it and no caller can choose it. */
export function deriveId(context: UserContext, scope: string, requestId: string): string {
  return hashText(`${context.userId}:${scope}:${requestId}`).slice(0, ID_LENGTH);
}
