import type { Feature } from '../core/feature';

export const passportFeature: Feature = { callables: [] };
