import { ApiError } from '@lanyard/domain/api/callable';
import { LIMITS } from '@lanyard/domain/limits';
import type { HttpsFunction, Request } from 'firebase-functions/https';
import { toHttpsError } from './errors';

/** Returns why the SDK could fail to decode `body`, or null. */
function findDecodingProblem(body: unknown): string | null {
  const pendingValues: [value: unknown, depth: number][] = [[body, 0]];
  for (let entry = pendingValues.pop(); entry; entry = pendingValues.pop()) {
    const [value, depth] = entry;
    if (typeof value !== 'object' || value === null) continue;
    if (depth > LIMITS.request.depth) return `it is nested more than ${LIMITS.request.depth} levels deep`;
    // The protocol uses the key for 64-bit integers, which no callable takes.
    if ('@type' in value) return 'an object has the key "@type"';
    for (const child of Object.values(value)) {
      if (typeof child === 'object') pendingValues.push([child, depth + 1]);
    }
  }
  return null;
}

/**
 * The SDK decodes a request before any handler runs. When that fails, it logs the data and answers HTTP 500, so
 * this refuses such a request first. The result keeps the properties from which the CLI deploys the function.
 */
export function guardCallable<Callable extends HttpsFunction>(cloudFunction: Callable): Callable {
  function handleRequest(request: Request, response: Parameters<HttpsFunction>[1]) {
    const problem = findDecodingProblem(request.body);
    if (problem === null) return cloudFunction(request, response);
    const error = toHttpsError(new ApiError('invalid-request', `invalid request: ${problem}`));
    response.status(error.httpErrorCode.status).json({ error });
  }
  return Object.assign(handleRequest, cloudFunction);
}
