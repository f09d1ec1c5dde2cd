import { z } from 'zod';

import { ApiError, type CommonErrorCode } from '@lanyard/domain/api/callable';

const firebaseErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.unknown().optional(),
});

/** What the server puts in an HttpsError's details. */
const refusalSchema = z.object({
  code: z.string(),
  parameters: z.record(z.string(), z.union([z.string(), z.number()])).catch({}),
});

/** Firestore's codes have no prefix. Any code not listed is `internal`. */
const ERROR_CODES: Record<string, CommonErrorCode> = {
  'auth/network-request-failed': 'network',
  'auth/timeout': 'timeout',
  'auth/too-many-requests': 'rate-limited',
  'auth/invalid-custom-token': 'unauthenticated',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/user-disabled': 'unauthenticated',
  'auth/user-token-expired': 'unauthenticated',
  // Without details these come from the hosting platform, so they never refuse a request for good.
  'functions/deadline-exceeded': 'timeout',
  'functions/resource-exhausted': 'rate-limited',
  'functions/unauthenticated': 'unauthenticated',
  'functions/unavailable': 'unavailable',
  'deadline-exceeded': 'timeout',
  'invalid-argument': 'invalid-request',
  'not-found': 'not-found',
  'permission-denied': 'permission-denied',
  'resource-exhausted': 'rate-limited',
  unauthenticated: 'unauthenticated',
  unavailable: 'network',
};

/**
 * The callable client's messages for a failed fetch and a truncated body. A crashed function, whose
 * status 500 has no body, gets the same message as a failed fetch, and is retried like one.
 */
const TRANSPORT_FAILURE_PATTERN = /^internal$|^Response is not valid JSON/;

export function mapFirebaseError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  const firebaseError = firebaseErrorSchema.safeParse(error).data;
  if (!firebaseError) return new ApiError('internal', String(error));

  const { code, message, details } = firebaseError;
  const refusal = refusalSchema.safeParse(details).data;
  if (refusal) return new ApiError(refusal.code, message, refusal.parameters);
  if (TRANSPORT_FAILURE_PATTERN.test(message)) return new ApiError('network', message);
  return new ApiError(ERROR_CODES[code] ?? 'internal', message);
}
