import { ApiError } from '@lanyard/domain/api/callable';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import { error as writeErrorLog } from 'firebase-functions/logger';

const STATUS_BY_CODE: Record<string, FunctionsErrorCode> = {
  unauthenticated: 'unauthenticated',
  'permission-denied': 'permission-denied',
  'invalid-request': 'invalid-argument',
  'not-found': 'not-found',
  'rate-limited': 'resource-exhausted',
  unavailable: 'unavailable',
  internal: 'internal',
};

/** DEADLINE_EXCEEDED, ABORTED (lock contention) and UNAVAILABLE. */
const TEMPORARY_GRPC_CODES: unknown[] = [4, 10, 14];

function getErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

/** Logs the error's type, code and stack frames. Its message can quote personal data, so it is left out. */
export function logError(functionName: string, error: unknown): void {
  writeErrorLog(`${functionName} failed`, {
    errorName: error instanceof Error ? error.name : typeof error,
    errorCode: getErrorCode(error),
    stackFrames:
      error instanceof Error ? error.stack?.split('\n').filter((line) => line.startsWith('    at ')) : [],
  });
}

export function toApiError(functionName: string, error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  logError(functionName, error);
  const apiError = TEMPORARY_GRPC_CODES.includes(getErrorCode(error))
    ? new ApiError('unavailable', `${functionName}: the database is unavailable`)
    : new ApiError('internal', `${functionName} failed`);
  // The cause is for in-process callers. It is never sent.
  apiError.cause = error;
  return apiError;
}

export function toHttpsError({ code, message, parameters }: ApiError): HttpsError {
  return new HttpsError(STATUS_BY_CODE[code] ?? 'failed-precondition', message, { code, parameters });
}
