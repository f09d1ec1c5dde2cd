import type { Feature } from '../core/feature';

export const recordsFeature: Feature = { callables: [] };
