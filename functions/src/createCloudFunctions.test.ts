import { describe, expect, it } from 'vitest';

import { createCloudFunctions } from './createCloudFunctions';
import { FEATURES } from './createHandlers';

const { callables, schedules, web } = createCloudFunctions(() => {
  throw new Error('discovery must not create the handlers');
});
const endpoints = Object.entries({ ...callables, ...schedules, web }).map(([name, { __endpoint }]) => ({
  name,
  regions: __endpoint.region,
  secrets: (Array.isArray(__endpoint.secretEnvironmentVariables)
    ? __endpoint.secretEnvironmentVariables
    : []
  ).map(({ key }) => key),
}));
const definitions = FEATURES.flatMap((feature) => [
  ...feature.callables.map(({ callable, options }) => ({ name: callable.name, options })),
  ...(feature.schedules ?? []),
]);

describe('createCloudFunctions', () => {
  it('gives every handler a name of its own', () => {
    expect(endpoints.map(({ name }) => name).sort()).toEqual(
      [...definitions.map(({ name }) => name), 'web'].sort(),
    );
  });

  it('deploys each callable with a callable trigger', () => {
    expect(Object.keys(callables).filter((name) => !callables[name].__endpoint.callableTrigger)).toEqual([]);
  });

  it('runs every function in Sydney', () => {
    expect(new Set(endpoints.map(({ regions }) => String(regions)))).toEqual(
      new Set(['australia-southeast1']),
    );
  });

  it('binds the secrets that each handler declares', () => {
    const expectedSecrets = definitions.map(({ name, options }) => [name, options.secrets ?? []]);

    expect(Object.fromEntries(endpoints.map(({ name, secrets }) => [name, secrets]))).toEqual({
      ...Object.fromEntries(expectedSecrets),
      web: [],
    });
  });
});
