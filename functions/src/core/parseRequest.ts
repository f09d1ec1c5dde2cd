import { ApiError, type Callable, type ParsedRequestOf } from '@lanyard/domain/api/callable';
import { LONE_SURROGATE_PATTERN } from '@lanyard/domain/fields';
import { LIMITS } from '@lanyard/domain/limits';
import { z } from 'zod';

const { valueCount: MAX_VALUE_COUNT, textLength: MAX_TEXT_LENGTH } = LIMITS.request;
const MAX_CAUSE_LENGTH = 500;

function createRequestError({ name }: Callable, cause: string): ApiError {
  return new ApiError('invalid-request', `invalid ${name} request: ${cause.slice(0, MAX_CAUSE_LENGTH)}`);
}

/** Returns every text in `data`. It stops as soon as `data` has too many values. */
function listTexts(callable: Callable, data: unknown): string[] {
  const values = [data];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    // The protocol's decoder turns a `__proto__` key into inherited properties, which a schema reads too.
    for (const key in value) values.push(value[key as keyof object]);
    if (values.length > MAX_VALUE_COUNT) {
      throw createRequestError(callable, `it has more than ${MAX_VALUE_COUNT} values`);
    }
  }
  return values.filter((value) => typeof value === 'string');
}

/** A schema runs all its checks on every value, even one past its `max`, so the size is bounded first. */
export function parseRequest<C extends Callable>(callable: C, data: unknown): ParsedRequestOf<C> {
  if (listTexts(callable, data).some((text) => text.length > MAX_TEXT_LENGTH)) {
    throw createRequestError(callable, `a text is longer than ${MAX_TEXT_LENGTH} characters`);
  }

  const result = callable.request.safeParse(data);
  if (!result.success) throw createRequestError(callable, z.prettifyError(result.error));

  if (listTexts(callable, result.data).some((text) => text.match(LONE_SURROGATE_PATTERN))) {
    throw createRequestError(callable, 'a text has a lone surrogate');
  }
  return result.data as ParsedRequestOf<C>;
}
