import type { Feature } from '../core/feature';
import { extractDocumentTextHandler } from './extractDocumentText';

export const documentsFeature: Feature = { callables: [extractDocumentTextHandler] };
