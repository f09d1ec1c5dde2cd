import express, { type Express } from 'express';
import { aiFeature } from './ai';
import { assignmentsFeature } from './assignments';
import { authFeature } from './auth';
import { documentsFeature } from './documents';
import { mediaFeature } from './media';
import { modulesFeature } from './modules';
import { organisationFeature } from './organisation';
import { pagesFeature } from './pages';
import { sendErrorPage } from './pages/pagesRouter';
import { passportFeature } from './passport';
import { peopleFeature } from './people';
import { profileFeature } from './profile';
import { recordsFeature } from './records';
import { remindersFeature } from './reminders';
import { reportsFeature } from './reports';
import { ssoFeature } from './sso';
import { createContext, type Dependencies } from './core/context';
import { toApiError } from './core/errors';
import type { CallableHandler, Feature, RuntimeOptions, ScheduleHandler } from './core/feature';

/** The pages feature is last, because its router ends with the not-found and error pages. */
export const FEATURES: Feature[] = [
  aiFeature,
  assignmentsFeature,
  authFeature,
  documentsFeature,
  mediaFeature,
  modulesFeature,
  organisationFeature,
  passportFeature,
  peopleFeature,
  profileFeature,
  recordsFeature,
  remindersFeature,
  reportsFeature,
  ssoFeature,
  pagesFeature,
];

export interface BoundCallable {
  name: string;
  options: RuntimeOptions;
  /** Rejects only with an `ApiError`. */
  call(data: unknown, userId: string | null): Promise<unknown>;
}

interface BoundSchedule extends Omit<ScheduleHandler, 'run'> {
  run(): Promise<void>;
}

export interface Handlers {
  callables: BoundCallable[];
  schedules: BoundSchedule[];
  webApp: Express;
}

function bindCallable(
  { callable: { name }, options, handle }: CallableHandler,
  dependencies: Dependencies,
): BoundCallable {
  const context = createContext(dependencies, name, options.secrets ?? []);
  return {
    name,
    options,
    call: (data, userId) =>
      handle(data, context, userId).catch((error: unknown) => {
        throw toApiError(name, error);
      }),
  };
}

function bindSchedule(schedule: ScheduleHandler, dependencies: Dependencies): BoundSchedule {
  const context = createContext(dependencies, schedule.name, schedule.options.secrets ?? []);
  return {
    ...schedule,
    // The SDK logs the message of a rejection, and an unexpected error's message can quote personal data.
    run: () =>
      schedule.run(context).catch((error: unknown) => {
        throw toApiError(schedule.name, error);
      }),
  };
}

function createWebApp(dependencies: Dependencies): Express {
  const context = createContext(dependencies, 'web', []);
  const webApp = express().disable('x-powered-by');
  for (const feature of FEATURES) {
    if (feature.createRouter) webApp.use(feature.createRouter(context));
  }
  // Express's own error handler would log the URL, which can hold a token.
  return webApp.use(sendErrorPage);
}

export function createHandlers(dependencies: Dependencies): Handlers {
  return {
    callables: FEATURES.flatMap((feature) => feature.callables).map((handler) =>
      bindCallable(handler, dependencies),
    ),
    schedules: FEATURES.flatMap((feature) => feature.schedules ?? []).map((schedule) =>
      bindSchedule(schedule, dependencies),
    ),
    webApp: createWebApp(dependencies),
  };
}
