import type { Feature } from '../core/feature';

export const mediaFeature: Feature = { callables: [] };
