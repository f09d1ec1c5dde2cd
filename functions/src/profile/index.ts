import type { Feature } from '../core/feature';

export const profileFeature: Feature = { callables: [] };
