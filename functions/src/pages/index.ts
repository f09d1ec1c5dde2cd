import type { Feature } from '../core/feature';

export const pagesFeature: Feature = { callables: [] };
