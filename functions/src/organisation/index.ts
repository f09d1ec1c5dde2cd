import type { Feature } from '../core/feature';

export const organisationFeature: Feature = { callables: [] };
