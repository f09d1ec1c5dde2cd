import type { DraftContent } from '@lanyard/domain/entities/moduleDraft';

/** Uploads a file for the organisation being seeded, and resolves with its media key. */
export type UploadFile = (filePath: string, mime: string) => Promise<string>;

export interface DemoModule {
  buildContent(uploadFile: UploadFile): DraftContent | Promise<DraftContent>;
}
