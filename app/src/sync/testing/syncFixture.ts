import { createHash } from 'node:crypto';

import { createTestServices, type TestServices } from '@lanyard/dev/testing/app/createTestServices';
import { ApiError } from '@lanyard/domain/api/callable';
import {
  type CompletionSubmission,
  type RecordSubmission,
  submitAttempt,
  submitCompletion,
  submitRecords,
} from '@lanyard/domain/api/records';
import type { Completion } from '@lanyard/domain/entities/completion';
import type { MediaReference, ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import { buildCompletion } from '@lanyard/domain/testing/recordBuilders';

import { createSync } from '../createSync';
import type { ModuleProgress } from '../progress/moduleProgress';

function acceptCompletion(request: CompletionSubmission): { completion: Completion } {
  const [moduleId, version] = request.attempt.moduleVersionId.split('_v');
  const { id, signedAt, attempt } = request;
  return {
    completion: buildCompletion({ id, signedAt, attemptId: attempt.id, moduleId, version: Number(version) }),
  };
}

/** Makes the server accept each record for which `checkRecord` does not throw. A batch is accepted whole or not at all. */
export function respondToRecords(
  { api }: TestServices,
  checkRecord: (record: RecordSubmission) => void = () => {},
) {
  api.respond(submitAttempt, (request) => {
    checkRecord({ kind: 'attempt', request });
    return { scorePct: 100, passed: true };
  });
  api.respond(submitCompletion, (request) => {
    checkRecord({ kind: 'completion', request });
    return acceptCompletion(request);
  });
  api.respond(submitRecords, ({ records }) => {
    records.forEach(checkRecord);
    const completionRecords = records.filter((record) => record.kind === 'completion');
    return { completions: completionRecords.map(({ request }) => acceptCompletion(request).completion) };
  });
}

/** Makes every request fail with `code` that holds a record of `kind`. */
export function rejectRecords(services: TestServices, kind: RecordSubmission['kind'], code: string) {
  respondToRecords(services, (record) => {
    if (record.kind === kind) throw new ApiError(code, `${kind} "${record.request.id}" failed`);
  });
}

/** Returns the record ids of each request that reached the server, oldest first. */
export function listRequestedIds({ api }: TestServices): string[][] {
  return api.calls.map(({ name, request }) =>
    name === submitRecords.name
      ? submitRecords.request.parse(request).records.map((record) => record.request.id)
      : [(request as RecordSubmission['request']).id],
  );
}

/** Returns a phone on Wi-Fi where `user1` is signed in, and whose server accepts every record. */
export function createPhone(): TestServices {
  const services = createTestServices();
  services.auth.setUserId('user1');
  respondToRecords(services);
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
