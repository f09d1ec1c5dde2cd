import {
  ApiError,
  type Callable,
  type ErrorCodeOf,
  type ErrorParameters,
  type ParsedRequestOf,
  type ResponseOf,
} from '@lanyard/domain/api/callable';
import type { Router } from 'express';
import type { Context, UserContext } from './context';
import { parseRequest } from './parseRequest';
import type { SecretName } from './settings';

export interface RuntimeOptions {
  secrets?: SecretName[];
  memory?: '256MiB' | '512MiB' | '1GiB' | '2GiB' | '4GiB';
  timeoutSeconds?: number;
  /** Requests that one instance serves at once. Set it low where each request needs much memory. */
  concurrency?: number;
}

export interface CallableHandler {
  callable: Callable;
  options: RuntimeOptions;
  handle(data: unknown, context: Context, userId: string | null): Promise<unknown>;
}

export interface ScheduleHandler {
  name: string;
  intervalMinutes: number;
  options: RuntimeOptions;
  run(context: Context): Promise<void>;
}

/** Everything that one directory contributes to the deployment. */
export interface Feature {
  callables: CallableHandler[];
  schedules?: ScheduleHandler[];
  /** Public pages. They receive no secrets. */
  createRouter?(context: Context): Router;
}

/** Defines a callable that needs a signed-in caller. */
export function defineHandler<C extends Callable>(
  callable: C,
  run: (request: ParsedRequestOf<C>, context: UserContext) => Promise<ResponseOf<C>>,
  options: RuntimeOptions = {},
): CallableHandler {
  return {
    callable,
    options,
    async handle(data, context, userId) {
      if (userId === null) throw new ApiError('unauthenticated', `${callable.name} needs a signed-in caller`);
      return run(parseRequest(callable, data), { ...context, userId });
    },
  };
}

/** Defines a callable that anyone may call. */
export function definePublicHandler<C extends Callable>(
  callable: C,
  run: (request: ParsedRequestOf<C>, context: Context) => Promise<ResponseOf<C>>,
  options: RuntimeOptions = {},
): CallableHandler {
  return { callable, options, handle: async (data, context) => run(parseRequest(callable, data), context) };
}

/** Returns an error whose code the compiler checks against the callable's declaration. */
export function createRefusal<C extends Callable>(
  callable: C,
  code: ErrorCodeOf<C>,
  message: string,
  parameters?: ErrorParameters,
): ApiError {
  return new ApiError(code, `${callable.name}: ${message}`, parameters);
}
