import type { Feature } from '../core/feature';
import { remindWorkersHandler } from './remindWorkers';

export const remindersFeature: Feature = { callables: [remindWorkersHandler] };
