import { ApiError } from '@lanyard/domain/api/callable';

/**
 * Rejects with the code `timeout` after `timeoutMs`. The SDK's requests cannot be cancelled, so
 * `signal` only tells `operation` not to begin a further step.
 */
export function runWithTimeout<Result>(
  operationName: string,
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      controller.abort();
      reject(new ApiError('timeout', `${operationName} exceeded timeoutMs ${timeoutMs}`));
    }, timeoutMs);
    operation(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
