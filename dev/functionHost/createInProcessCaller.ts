import { findByName } from '@lanyard/functions/src/createCloudFunctions';
import type { Handlers } from '@lanyard/functions/src/createHandlers';

import type { CallAs } from '../stack/callFunction';

/** Copies a value as the callable protocol does: through JSON, with `undefined` sent as `null`. */
function copyAsJson(value: unknown) {
  return JSON.parse(JSON.stringify(value, (_key, item) => item ?? null));
}

/** Returns a function that calls a handler on behalf of a given user, without HTTP. It checks the response's schema. */
export function createInProcessCaller(getHandlers: () => Handlers): CallAs {
  return async (userId, callable, request) => {
    const response = await findByName(getHandlers().callables, callable.name).call(
      copyAsJson(request),
      userId,
    );
    return callable.response.parse(copyAsJson(response)) as never;
  };
}
