import type { DraftStep } from '@lanyard/domain/entities/moduleDraft';

/** What a step or an option shows: an uploaded file, or else a picture of the library. */
export type Visual = Pick<DraftStep, 'media' | 'pictureId'>;
