import { DAY_MS } from '@lanyard/domain/dates';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import { getCollection } from '../core/collections';
import type { Context } from '../core/context';
import { listDocuments } from '../core/documents';
import type { ScheduleHandler } from '../core/feature';
import { getObjectStore } from '../core/objectStore';
import type { ReportFile } from './reportJob';
import { uploadStream } from './uploadStream';

const URL_LIFETIME_SECONDS = 300;

interface ExportFile {
  id: string;
  schemaVersion: number;
  key: string;
  expiresAt: string;
}

function getExportFiles(context: Context) {
  return getCollection<ExportFile>(context.firestore, 'exportFiles');
}

/** Stores an export for a day, and returns a short-lived URL. */
export async function storeExportFile(
  context: Context,
  { id, orgId, mime }: { id: string; orgId: string; mime: string },
  content: ReportFile['content'],
): Promise<string> {
  const store = getObjectStore(context);
  const key = `exports/${orgId}/${id}`;
  const expiresAt = new Date(context.getNow().getTime() + DAY_MS).toISOString();
  // The document comes first, so that no file can exist without one that leads to its removal.
  await getExportFiles(context).doc(id).create({ id, schemaVersion: SCHEMA_VERSION, key, expiresAt });

  if (Buffer.isBuffer(content)) await store.putObject(key, content, mime);
  else await uploadStream(store, key, content, mime);
  return store.createSignedUrl(key, { method: 'GET', expiresInSeconds: URL_LIFETIME_SECONDS });
}

export const removeExpiredExportsSchedule: ScheduleHandler = {
  name: 'removeExpiredExports',
  intervalMinutes: 60,
  options: { secrets: ['OBJECT_STORE_SECRET_ACCESS_KEY'], timeoutSeconds: 540 },
  async run(context) {
    const store = getObjectStore(context);
    const exportFiles = getExportFiles(context);
    for (const { id, key } of await listDocuments(
      exportFiles.where('expiresAt', '<=', context.getNow().toISOString()),
    )) {
      await store.deleteObject(key);
      await exportFiles.doc(id).delete();
    }
  },
};
