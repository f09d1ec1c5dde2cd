import { FUNCTIONS_REGION, type ApiError } from '@lanyard/domain/api/callable';
import { MINUTE_MS } from '@lanyard/domain/dates';
import { createCloudFunctions } from '@lanyard/functions/src/createCloudFunctions';
import { createHandlers, type BoundCallable } from '@lanyard/functions/src/createHandlers';
import express, { type RequestHandler } from 'express';
import { initializeApp } from 'firebase-admin/app';

import { startHttpServer } from '../servers/localServer';
import { PROJECT_ID } from '../stack/constants';
import { createLocalDependencies } from './createLocalDependencies';

// Serves every function from one process. The Functions emulator would fork one for each request.

/** Cloud Functions refuses larger requests. */
const REQUEST_SIZE_LIMIT = '32mb';

/** The handlers keep error messages out of their logs. A developer needs them. */
function withErrorMessages(callable: BoundCallable): BoundCallable {
  return {
    ...callable,
    call: (data, userId) =>
      callable.call(data, userId).catch((error: ApiError) => {
        console.warn(`${callable.name} rejected with ${error.code}:`, error.cause ?? error.message);
        throw error;
      }),
  };
}

const projectId = process.env.FUNCTIONS_PROJECT_ID ?? PROJECT_ID;
const handlers = createHandlers(createLocalDependencies(initializeApp({ projectId }), process.env));
handlers.callables = handlers.callables.map(withErrorMessages);
const { callables } = createCloudFunctions(() => handlers);

const app = express();
for (const [name, callable] of Object.entries(callables)) {
  const path = `/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`;
  app.all(path, express.json({ limit: REQUEST_SIZE_LIMIT }), callable as unknown as RequestHandler);
}
app.use(handlers.webApp);

for (const { name, intervalMinutes, run } of handlers.schedules) {
  setInterval(
    () => run().catch((error) => console.error(`${name} failed:`, error)),
    intervalMinutes * MINUTE_MS,
  );
}

await startHttpServer(
  { host: String(process.env.FUNCTIONS_HOST), port: Number(process.env.FUNCTIONS_PORT) },
  app,
);
