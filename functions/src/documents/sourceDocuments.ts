import { ApiError } from '@lanyard/domain/api/callable';
import type { DocumentPage, SourceDocument } from '@lanyard/domain/entities/sourceDocument';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import { getCollection } from '../core/collections';
import type { Context } from '../core/context';
import { getObjectStore } from '../core/objectStore';

export function getSourceDocuments(context: Context) {
  return getCollection<SourceDocument>(context.firestore, 'sourceDocuments');
}

export function getPagesKey(fileKey: string): string {
  return `extracted/${fileKey}.json`;
}

export async function savePages(context: Context, fileKey: string, pages: DocumentPage[]): Promise<void> {
  const content = JSON.stringify({ schemaVersion: SCHEMA_VERSION, pages });
  await getObjectStore(context).putObject(getPagesKey(fileKey), content, 'application/json');
}

export async function loadPages(context: Context, fileKey: string): Promise<DocumentPage[]> {
  const response = await getObjectStore(context).getObject(getPagesKey(fileKey));
  if (!response) throw new ApiError('not-found', `fileKey "${fileKey}" has no extracted text`);
  return ((await response.json()) as { pages: DocumentPage[] }).pages;
}
