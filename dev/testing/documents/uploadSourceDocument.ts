import { extractDocumentText } from '@lanyard/domain/api/documents';
import { createSourceDocumentKey } from '@lanyard/domain/media/mediaKey';
import { randomUUID } from 'node:crypto';
import type { TestBackend } from '../backend/startTestBackend';
import { createHandlerMediaStore, toBlob } from '../media/createHandlerMediaStore';

/** Uploads `bytes` as a SWMS and extracts its text, as the app does. */
export async function uploadSourceDocument(
  backend: Pick<TestBackend, 'callAs'>,
  { orgId, adminId }: { orgId: string; adminId: string },
  bytes: Uint8Array,
) {
  const request = {
    fileKey: createSourceDocumentKey(orgId, randomUUID()),
    fileName: 'Roofing SWMS',
    kind: 'swms',
  } as const;
  await createHandlerMediaStore(backend, adminId).put(
    request.fileKey,
    toBlob(bytes),
    'application/octet-stream',
  );
  return { request, ...(await backend.callAs(adminId, extractDocumentText, request)) };
}
