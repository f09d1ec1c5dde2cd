import { moduleDraftSchema } from '@lanyard/domain/entities/moduleDraft';
import { z } from 'zod';
import { CACHE_PREFIX, type JsonStorage } from '../../../storage/jsonStorage';

const UNSENT_PREFIX = 'drafts/';

const storedDraftSchema = z.object({
  draft: moduleDraftSchema,
  hasUnsentEdits: z.boolean(),
  /** Hashes of the content that this phone last read from or sent to the server. */
  knownHashes: z.array(z.string()),
});

export type StoredDraft = z.infer<typeof storedDraftSchema>;

/** Unsent edits are never evicted. A draft that the server has is only a cached copy. */
function getKeys(moduleId: string) {
  return { unsentKey: UNSENT_PREFIX + moduleId, cacheKey: CACHE_PREFIX + UNSENT_PREFIX + moduleId };
}

export async function readStoredDraft(
  storage: JsonStorage,
  moduleId: string,
): Promise<StoredDraft | undefined> {
  const { unsentKey, cacheKey } = getKeys(moduleId);
  return (await storage.read(unsentKey, storedDraftSchema)) ?? storage.read(cacheKey, storedDraftSchema);
}

export async function writeStoredDraft(storage: JsonStorage, stored: StoredDraft): Promise<void> {
  const { unsentKey, cacheKey } = getKeys(stored.draft.id);
  if (stored.hasUnsentEdits) return storage.write(unsentKey, stored);
  await storage.write(cacheKey, stored);
  await storage.remove(unsentKey);
}

export async function removeStoredDraft(storage: JsonStorage, moduleId: string): Promise<void> {
  await Promise.all(Object.values(getKeys(moduleId)).map((key) => storage.remove(key)));
}

export async function listUnsentModuleIds(storage: JsonStorage): Promise<string[]> {
  return (await storage.listKeys(UNSENT_PREFIX)).map((key) => key.slice(UNSENT_PREFIX.length));
}
