import type { Feature } from '../core/feature';

export const aiFeature: Feature = { callables: [] };
