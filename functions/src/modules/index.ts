import type { Feature } from '../core/feature';

export const modulesFeature: Feature = { callables: [] };
