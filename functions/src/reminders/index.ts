import type { Feature } from '../core/feature';

export const remindersFeature: Feature = { callables: [] };
