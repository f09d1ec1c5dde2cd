import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { createAssignment } from '@lanyard/domain/api/assignments';
import { joinSite } from '@lanyard/domain/api/organisation';
import { submitAttempt } from '@lanyard/domain/api/records';
import { hashJson } from '@lanyard/domain/hash';
import { createPublicKeys, createSeal } from '@lanyard/domain/records/seals';
import { UnreadableArchiveError, verifyArchive } from '@lanyard/domain/reports/verifyArchive';
import { buildAttemptSubmission } from '@lanyard/domain/testing/recordBuilders';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { getObjectStore } from '../../core/objectStore';
import { createRecordScenario } from '../../records/testing/recordScenario';
import { downloadReport } from '../testing/downloadReport';
import { uploadStream } from '../uploadStream';

const backend = await useTestBackend();
const publicKeys = createPublicKeys(backend.context.settings.signingPublicKeys);

let scenario;
let completion;
let archive;

/** One worker joins, fails, signs and is revoked. Another signs, and is outside the archive's filter. */
beforeAll(async () => {
  scenario = await createRecordScenario(backend);
  const { orgId, adminId, siteId, siteCode, version } = scenario;
  const { id: userId } = await backend.fixtures.createUser({ displayName: 'Sione Taufa' });
  await backend.callAs(userId, joinSite, { code: siteCode });
  await backend.callAs(adminId, createAssignment, {
    orgId,
    assignmentId: 'assignment1',
    moduleVersionId: version.id,
    targetType: 'site',
    targetId: siteId,
    dueDate: null,
    validityMonths: null,
  });
  await backend.callAs(userId, submitAttempt, buildAttemptSubmission(version, { correctCount: 0 }));
  completion = await scenario.sign({}, userId);
  await scenario.revoke(completion.id);
  await scenario.sign();
  archive = await downloadReport(backend, scenario, 'archive', { userId });
});

function readJson(path) {
  return JSON.parse(strFromU8(unzipSync(archive)[path]));
}

function verifyWithFiles(changedFiles) {
  const files = Object.entries({ ...unzipSync(archive), ...changedFiles }).filter(
    ([, content]) => content !== null,
  );
  return verifyArchive(zipSync(Object.fromEntries(files)), publicKeys);
}

function encodeJson(value) {
  return strToU8(JSON.stringify(value));
}

describe('content', () => {
  it('verifies untouched', async () => {
    expect(await verifyArchive(archive, publicKeys)).toMatchObject({
      completionCount: 1,
      fileFindings: [],
      recordFindings: [],
    });
  });

  it("holds the worker's attempts, assignment and membership history", () => {
    expect(
      readJson('records/auditEvents.json')
        .map(({ type }) => type)
        .sort(),
    ).toEqual([
      'assignment.created',
      'attempt.submitted',
      'attempt.submitted',
      'completion.revoked',
      'completion.signed',
      'member.joined',
      'module.published',
    ]);
  });

  it('holds nothing about another worker', () => {
    const text = Object.values(unzipSync(archive))
      .map((content) => strFromU8(content))
      .join('');

    expect(text).not.toMatch(new RegExp(`Minh|${scenario.workerId}`));
  });
});

describe('tampering', () => {
  it('names a completion whose score was changed', async () => {
    const completions = readJson('records/completions.json').map((item) => ({ ...item, scorePct: 90 }));

    const { recordFindings } = await verifyWithFiles({ 'records/completions.json': encodeJson(completions) });

    expect(recordFindings).toMatchObject([
      { recordType: 'completion', recordId: completion.id, problem: 'altered' },
    ]);
  });

  it('detects a revocation that was removed with its event', async () => {
    const completions = readJson('records/completions.json').map((item) => ({
      ...item,
      status: 'verified',
      revocation: null,
    }));
    const events = readJson('records/auditEvents.json').filter(({ type }) => type !== 'completion.revoked');

    const { fileFindings } = await verifyWithFiles({
      'records/completions.json': encodeJson(completions),
      'records/auditEvents.json': encodeJson(events),
    });

    expect(fileFindings).toContainEqual({ path: 'records/auditEvents.json', problem: 'altered' });
  });

  it.each([
    ['completions.csv', null, 'missing'],
    ['keys.json', strToU8('{}'), 'unlisted'],
  ])('names the file %s', async (path, content, problem) => {
    expect((await verifyWithFiles({ [path]: content })).fileFindings).toEqual([{ path, problem }]);
  });

  it('detects a changed manifest', async () => {
    const manifest = { ...readJson('manifest.json'), organisationName: 'Other' };

    expect((await verifyWithFiles({ 'manifest.json': encodeJson(manifest) })).fileFindings).toEqual([
      { path: 'manifest.json', problem: 'altered' },
    ]);
  });

  it('detects an archive signed again with another key under the same key id', async () => {
    const [{ kid }] = backend.context.settings.signingPublicKeys.keys;
    const otherKey = { ...generateKeyPairSync('ed25519').privateKey.export({ format: 'jwk' }), kid };
    const seal = await createSeal('lanyard-archive', hashJson(readJson('manifest.json')), otherKey);

    expect((await verifyWithFiles({ 'manifest.jws': strToU8(seal) })).fileFindings).toEqual([
      { path: 'manifest.jws', problem: 'seal-invalid' },
    ]);
  });

  it('refuses a file that is not a ZIP', async () => {
    await expect(verifyArchive(strToU8('text'), publicKeys)).rejects.toThrow(UnreadableArchiveError);
  });
});

it('uploads a stream of several parts whole', async () => {
  const store = getObjectStore(backend.context);
  const chunks = Array.from({ length: 3 }, () => randomBytes(5 * 1024 * 1024));

  await uploadStream(store, 'exports/parts', ReadableStream.from(chunks), 'application/zip');

  expect(
    Buffer.from(await (await store.getObject('exports/parts')).arrayBuffer()).equals(Buffer.concat(chunks)),
  ).toBe(true);
});
