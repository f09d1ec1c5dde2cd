import type { Feature } from '../core/feature';

export const documentsFeature: Feature = { callables: [] };
