import type { Feature } from '../core/feature';
import { generateDraftHandler } from './generateDraft';
import { translateDraftHandler } from './translateDraft';

export const aiFeature: Feature = { callables: [generateDraftHandler, translateDraftHandler] };
