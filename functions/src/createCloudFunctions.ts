import { FUNCTIONS_REGION, type ApiError } from '@lanyard/domain/api/callable';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { addCallableMiddleware } from './core/callableMiddleware';
import { toHttpsError } from './core/errors';
import { FEATURES, type Handlers } from './createHandlers';

/**
 * Wraps every handler as a Cloud Function. `getHandlers` is first called by a request, because the
 * Firebase CLI loads this module without the settings to discover the functions.
 */
export function createCloudFunctions(getHandlers: () => Handlers) {
  const callables = FEATURES.flatMap((feature) => feature.callables).map(
    ({ callable: { name }, options }) => {
      const cloudFunction = onCall({ ...options, region: FUNCTIONS_REGION }, ({ data, auth }) =>
        findByName(getHandlers().callables, name)
          .call(data, auth?.uid ?? null)
          .catch((error: ApiError) => Promise.reject(toHttpsError(error))),
      );
      return [name, addCallableMiddleware(cloudFunction)] as const;
    },
  );

  const schedules = FEATURES.flatMap((feature) => feature.schedules ?? []).map(
    ({ name, intervalMinutes, options }) => {
      const schedule =
        intervalMinutes % 60 === 0
          ? `every ${intervalMinutes / 60} hours`
          : `every ${intervalMinutes} minutes`;
      const cloudFunction = onSchedule({ ...options, region: FUNCTIONS_REGION, schedule }, () =>
        findByName(getHandlers().schedules, name).run(),
      );
      return [name, cloudFunction] as const;
    },
  );

  const web = onRequest({ region: FUNCTIONS_REGION, invoker: 'public' }, (request, response) => {
    getHandlers().webApp(request, response);
  });

  return { callables: Object.fromEntries(callables), schedules: Object.fromEntries(schedules), web };
}

export function findByName<Handler extends { name: string }>(handlers: Handler[], name: string): Handler {
  const handler = handlers.find((candidate) => candidate.name === name);
  if (!handler) throw new Error(`handler "${name}" is not registered by any feature`);
  return handler;
}
