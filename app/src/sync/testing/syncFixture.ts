import { createHash } from 'node:crypto';

import { createTestServices, type TestServices } from '@lanyard/dev/testing/app/createTestServices';
import { type CompletionSubmission, submitAttempt, submitCompletion } from '@lanyard/domain/api/records';
import type { Completion } from '@lanyard/domain/entities/completion';
import type { MediaReference, ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import { buildCompletion } from '@lanyard/domain/testing/recordBuilders';

import { createSync } from '../createSync';
import type { ModuleProgress } from '../progress/moduleProgress';

export function acceptCompletion(request: CompletionSubmission): { completion: Completion } {
  const [moduleId, version] = request.attempt.moduleVersionId.split('_v');
  const { id, signedAt, attempt } = request;
  return {
    completion: buildCompletion({ id, signedAt, attemptId: attempt.id, moduleId, version: Number(version) }),
  };
}

/** Returns a phone on Wi-Fi where `user1` is signed in, and whose server accepts every record. */
export function createPhone(): TestServices {
  const services = createTestServices();
  services.auth.setUserId('user1');
  services.api.respond(submitAttempt, () => ({ scorePct: 100, passed: true }));
  services.api.respond(submitCompletion, acceptCompletion);
  return services;
}

/** Starts the sync layer from what the phone has stored, as a launch of the app does. */
export async function startSync(services: TestServices, userId = 'user1') {
  const sync = createSync(userId, services);
  await sync.load();
  return { ...sync, stop: sync.start() };
}

/** Puts a file in the media store. */
export async function storeMedia(
  services: TestServices,
  name: string,
  mime: string,
  sizeBytes = 2048,
): Promise<MediaReference> {
  const content = new Uint8Array(Buffer.alloc(sizeBytes, name));
  const key = `org1/${name}`;
  await services.mediaStore.put(key, new Blob([content]), mime);
  const hash = (algorithm: string) => createHash(algorithm).update(content).digest('hex');
  return { key, mime, sizeBytes, sha256: hash('sha256'), md5: hash('md5') };
}

export function buildProgress(version: ModuleVersion, fields: Partial<ModuleProgress> = {}): ModuleProgress {
  return {
    schemaVersion: 1,
    moduleVersionId: version.id,
    moduleId: version.moduleId,
    version: version.version,
    language: 'en',
    stepIndex: 1,
    quiz: null,
    result: null,
    ...fields,
  };
}
