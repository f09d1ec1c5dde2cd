import { ApiError } from '@lanyard/domain/api/callable';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import { findDocument } from '../core/documents';

interface SingleUseRequest {
  expiresAt: string;
}

/** TTL deletion lags, so expiry is checked here. */
export function assertOpen<T extends SingleUseRequest>(
  context: Context,
  request: T | undefined,
): asserts request is T {
  if (!request || request.expiresAt <= context.getNow().toISOString()) {
    throw new ApiError('sign-in-expired', 'sign-in request is unknown, used or expired');
  }
}

/** Deletes an open request and returns it. Of two concurrent calls, one is refused. */
export function consumeRequest<T extends SingleUseRequest>(
  context: Context,
  reference: DocumentReference<T, T>,
): Promise<T> {
  return context.firestore.runTransaction(async (transaction) => {
    const request = await findDocument(reference, transaction);
    assertOpen(context, request);
    transaction.delete(reference);
    return request;
  });
}
