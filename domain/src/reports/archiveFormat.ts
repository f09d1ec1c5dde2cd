import { z } from 'zod';
import type { ModuleVersion } from '../entities/moduleVersion';
import { sha256Schema, timestampSchema } from '../fields';
import type { RecordSet } from '../records/verifyRecordSet';

export const ARCHIVE_SCHEMA_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';
export const SEAL_PATH = 'manifest.jws';

export const RECORD_SET_NAMES = [
  'completions',
  'signatures',
  'attempts',
  'moduleVersions',
  'auditEvents',
  'checkpoints',
] as const satisfies (keyof RecordSet)[];

export const manifestSchema = z.looseObject({
  schemaVersion: z.literal(ARCHIVE_SCHEMA_VERSION),
  organisationName: z.string(),
  createdAt: timestampSchema,
  /** The filters in words. */
  scope: z.array(z.tuple([z.string(), z.string()])),
  /** The SHA-256 of every other file but the seal, by path. */
  files: z.record(z.string(), sha256Schema),
});

export type ArchiveManifest = z.infer<typeof manifestSchema>;

export function getRecordsPath(name: string): string {
  return `records/${name}.json`;
}

interface ArchivedFile {
  path: string;
  objectKey: string;
  sha256: string;
}

function getExtension(text: string): string {
  return /[./]([a-z0-9]{1,5})$/.exec(text.toLowerCase())?.[1] ?? 'bin';
}

/** Names each file by its hash, so that no text of a user becomes a path and a shared file is stored once. */
export function listArchivedFiles(versions: ModuleVersion[]): ArchivedFile[] {
  const files = versions.flatMap(({ media, sourceDocuments }) => [
    ...media.map(({ key, sha256, mime }) => ({
      path: `media/${sha256}.${getExtension(mime)}`,
      objectKey: key,
      sha256,
    })),
    ...sourceDocuments.map(({ fileKey, sha256, fileName }) => ({
      path: `documents/${sha256}.${getExtension(fileName)}`,
      objectKey: fileKey,
      sha256,
    })),
  ]);
  return [...new Map(files.map((file) => [file.path, file])).values()];
}
