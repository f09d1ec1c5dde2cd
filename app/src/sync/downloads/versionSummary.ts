import { z } from 'zod';

import {
  type MediaReference,
  type ModuleVersion,
  moduleVersionSchema,
} from '@lanyard/domain/entities/moduleVersion';

/** What a card and the downloader need of a version, so that no version is parsed at start. */
export const versionSummarySchema = moduleVersionSchema
  .pick({
    id: true,
    schemaVersion: true,
    moduleId: true,
    title: true,
    pictureId: true,
    sourceLanguage: true,
    media: true,
  })
  .extend({ stepCount: z.int(), questionCount: z.int(), textSizeBytes: z.int() });

export type VersionSummary = z.infer<typeof versionSummarySchema>;

export function summariseVersion(version: ModuleVersion): VersionSummary {
  return {
    id: version.id,
    schemaVersion: version.schemaVersion,
    moduleId: version.moduleId,
    title: version.title,
    pictureId: version.pictureId,
    sourceLanguage: version.sourceLanguage,
    media: version.media,
    stepCount: version.steps.length,
    questionCount: version.questions.length,
    textSizeBytes: new TextEncoder().encode(JSON.stringify(version)).length,
  };
}

export function isVideo(media: MediaReference): boolean {
  return media.mime.startsWith('video/');
}

export function sumSizeBytes(files: { sizeBytes: number }[]): number {
  return files.reduce((sizeBytes, file) => sizeBytes + file.sizeBytes, 0);
}
