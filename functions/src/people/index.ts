import type { Feature } from '../core/feature';

export const peopleFeature: Feature = { callables: [] };
