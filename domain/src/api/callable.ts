import type { z } from 'zod';

export const FUNCTIONS_REGION = 'australia-southeast1';

const DEFAULT_TIMEOUT_MS = 15_000;

/** Codes that any callable can fail with. The phone raises `network` and `timeout` itself. */
export type CommonErrorCode =
  | 'unauthenticated'
  | 'permission-denied'
  | 'invalid-request'
  | 'not-found'
  | 'rate-limited'
  | 'unavailable'
  | 'internal'
  | 'network'
  | 'timeout';

const TEMPORARY_ERROR_CODES: string[] = [
  'unauthenticated',
  'rate-limited',
  'unavailable',
  'internal',
  'network',
  'timeout',
] satisfies CommonErrorCode[];

export type ErrorParameters = Record<string, string | number>;

/** A refusal or failure. `message` is for developers; `parameters` fill in the text that users see. */
export class ApiError<Code extends string = string> extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: Code,
    message: string,
    readonly parameters: ErrorParameters = {},
  ) {
    super(message);
  }
}

/** Returns whether the same request can succeed later. */
export function isTemporaryError(error: unknown): boolean {
  return !(error instanceof ApiError) || TEMPORARY_ERROR_CODES.includes(error.code);
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export interface Callable<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
  Code extends string = string,
> {
  name: string;
  request: Request;
  response: Response;
  /** The refusals particular to this callable. */
  errorCodes: readonly Code[];
  /** How long the phone waits for the response. */
  timeoutMs: number;
}

export type RequestOf<C extends Callable> = z.input<C['request']>;
export type ParsedRequestOf<C extends Callable> = z.output<C['request']>;
export type ResponseOf<C extends Callable> = z.output<C['response']>;
export type ErrorCodeOf<C extends Callable> = C['errorCodes'][number] | CommonErrorCode;

/** The callable protocol sends `undefined` as `null`: declare an optional field `.nullable()` or `.nullish()`. */
export function defineCallable<
  Request extends z.ZodType,
  Response extends z.ZodType,
  const Code extends string = never,
>(definition: {
  name: string;
  request: Request;
  response: Response;
  errorCodes?: readonly Code[];
  timeoutMs?: number;
}): Callable<Request, Response, Code> {
  return { errorCodes: [], timeoutMs: DEFAULT_TIMEOUT_MS, ...definition };
}
