import { ApiError } from '@lanyard/domain/api/callable';
import { LIMITS } from '@lanyard/domain/limits';
import compression from 'compression';
import type { RequestHandler } from 'express';
import type { HttpsFunction } from 'firebase-functions/https';
import { toHttpsError } from './errors';

/** Returns why the SDK could fail to decode `data`, or null. */
function findDecodingProblem(data: unknown): string | null {
  const pendingValues: [value: unknown, depth: number][] = [[data, 1]];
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

/** The SDK decodes a request before any handler runs. When that fails, it logs the data and answers HTTP 500. */
const refuseUndecodableRequest: RequestHandler = (request, response, next) => {
  // Only `data`: a body that is not JSON arrives as a Buffer, and listing its bytes could exhaust the memory.
  const problem = findDecodingProblem(request.body?.data);
  if (problem === null) return next();
  const error = toHttpsError(new ApiError('invalid-request', `invalid request: ${problem}`));
  response.status(error.httpErrorCode.status).json({ error });
};

/** Cloud Run does not compress responses, and a list of members can be megabytes of JSON. */
const compressResponse = compression({ level: 1, threshold: '16kb' });

/** Runs the middleware before `cloudFunction`. The result keeps the properties from which the CLI deploys it. */
export function addCallableMiddleware<Callable extends HttpsFunction>(cloudFunction: Callable): Callable {
  const handleRequest = (...[request, response]: Parameters<HttpsFunction>) =>
    refuseUndecodableRequest(request, response, () =>
      compressResponse(request, response, () => cloudFunction(request, response)),
    );
  return Object.assign(handleRequest, cloudFunction);
}
