import type { Feature } from '../core/feature';
import { createPagesRouter } from './pagesRouter';

export const pagesFeature: Feature = { callables: [], createRouter: createPagesRouter };
