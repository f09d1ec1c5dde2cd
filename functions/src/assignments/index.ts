import type { Feature } from '../core/feature';

export const assignmentsFeature: Feature = { callables: [] };
