import type { Feature } from '../core/feature';

export const ssoFeature: Feature = { callables: [] };
