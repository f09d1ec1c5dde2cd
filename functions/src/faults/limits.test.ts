import { createUniqueId } from '@lanyard/dev/testing/backend/fixtures';
import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { buildBlankImage } from '@lanyard/dev/testing/documents/buildImage';
import { buildMp4 } from '@lanyard/dev/testing/media/buildMp4';
import { createHandlerMediaStore, toBlob } from '@lanyard/dev/testing/media/createHandlerMediaStore';
import { createDraftModule } from '@lanyard/dev/testing/modules/createDraftModule';
import { createMediaUpload } from '@lanyard/domain/api/media';
import { createModule } from '@lanyard/domain/api/modules';
import { createPassportShare } from '@lanyard/domain/api/passport';
import { changeMemberRole, invitePeople, updateMembers } from '@lanyard/domain/api/people';
import { updateProfile } from '@lanyard/domain/api/profile';
import { remindWorkers } from '@lanyard/domain/api/reminders';
import { exportReport, NO_REPORT_FILTERS } from '@lanyard/domain/api/reports';
import type { DraftContent } from '@lanyard/domain/entities/moduleDraft';
import { LANGUAGES } from '@lanyard/domain/languages';
import {
  addTranslation,
  buildDraftContent,
  buildDraftQuestions,
  buildDraftSteps,
} from '@lanyard/domain/testing/draftBuilders';
import { describe, expect, it, vi } from 'vitest';
import { getMediaFileReference } from '../media/mediaFiles';
import { createRecordScenario } from '../records/testing/recordScenario';
import { countRows } from '../reports/reportQueries';

// The row limits are reached by replacing the count, because 50,000 documents take minutes to write.
vi.mock('../reports/reportQueries', { spy: true });

const MB = 1024 * 1024;
const backend = await useTestBackend();
const scenario = await createRecordScenario(backend);
const { orgId, adminId } = scenario;

function callAsAdmin(callable, request) {
  return backend.callAs(adminId, callable, { orgId, ...request });
}

describe('a module', () => {
  const addLanguages = (content: DraftContent, languageCount: number) =>
    LANGUAGES.filter(({ code }) => code !== 'en')
      .slice(0, languageCount - 1)
      .reduce((translated, { code }) => addTranslation(translated, code), content);
  const publishContent = async (content: DraftContent) =>
    (await createDraftModule(backend, scenario, content)).publish();

  it('is published with 60 steps, 10 questions and 30 languages', async () => {
    const content = buildDraftContent({ steps: buildDraftSteps(60), questions: buildDraftQuestions(10) });

    expect(await publishContent(addLanguages(content, 30))).toMatchObject({ version: 1 });
  });

  it.each([
    ['61 steps', buildDraftContent({ steps: buildDraftSteps(61) }), /<=60 items/],
    ['11 questions', buildDraftContent({ questions: buildDraftQuestions(11) }), /<=10 items/],
    ['31 languages', addLanguages(buildDraftContent(), 31), /tooManyLanguages/],
  ])('is refused with %s', async (_label, content, message) => {
    await expect(publishContent(content)).rejects.toThrow(message);
  });

  /** Pads the translations until the content's JSON has `sizeBytes`. */
  function createModuleOfSize(sizeBytes: number) {
    const content = addLanguages(buildDraftContent({ steps: buildDraftSteps(60) }), 6);
    let missingBytes = sizeBytes - Buffer.byteLength(JSON.stringify(content));
    for (const entry of Object.values(content.translations).flatMap(({ texts }) => Object.values(texts))) {
      const padding = 'a'.repeat(Math.min(missingBytes, 1900));
      entry.text += padding;
      missingBytes -= padding.length;
    }
    return callAsAdmin(createModule, { moduleId: createUniqueId('module'), content });
  }

  it('is stored at 1,020 KB', async () => {
    expect(await createModuleOfSize(1020 * 1024)).toHaveProperty('draftHash');
  });

  it('is refused one byte over 1,020 KB', async () => {
    await expect(createModuleOfSize(1020 * 1024 + 1)).rejects.toMatchObject({ code: 'module-too-large' });
  });
});

describe.each([
  ['document', 'document-1', 'application/pdf', 25 * MB],
  ['photo', 'photo', 'image/jpeg', 25 * MB],
  ['video', 'video', 'video/mp4', 100 * MB],
  ['narration', 'narration', 'audio/mp4', 5 * MB],
])('the declared size of a %s', (_kind, mediaId, mime, maxSizeBytes) => {
  const requestUpload = (sizeBytes: number) =>
    callAsAdmin(createMediaUpload, { key: `${orgId}/${mediaId}`, mime, sizeBytes });

  it('is accepted at the limit', async () => {
    expect(await requestUpload(maxSizeBytes)).toEqual({ uploadUrl: expect.any(String) });
  });

  it('is refused one byte over the limit', async () => {
    await expect(requestUpload(maxSizeBytes + 1)).rejects.toMatchObject({
      code: 'media-too-large',
      parameters: { maxSizeBytes },
    });
  });
});

describe('a narration that is declared as a video', () => {
  function uploadNarration(sizeBytes: number) {
    const sampleBytes = sizeBytes - buildMp4(['mp4a'], { sampleBytes: 0 }).length;
    const blob = toBlob(buildMp4(['mp4a'], { sampleBytes }));
    return createHandlerMediaStore(backend, adminId).put(`${orgId}/${sizeBytes}`, blob, 'video/mp4');
  }

  it('is stored at 5 MB', async () => {
    await uploadNarration(5 * MB);

    const file = await getMediaFileReference(backend.context, `${orgId}/${5 * MB}`).get();
    expect(file.data()).toMatchObject({ kind: 'narration', isStored: true });
  });

  it('is refused one byte over 5 MB', async () => {
    await expect(uploadNarration(5 * MB + 1)).rejects.toMatchObject({ code: 'media-too-large' });
  });
});

describe('a photo', () => {
  async function uploadPhoto(height: number) {
    const blob = toBlob(await buildBlankImage(10_000, height).jpeg().toBuffer());
    return createHandlerMediaStore(backend, adminId).put(`${orgId}/photo${height}`, blob, 'image/jpeg');
  }

  it('is stored at 50 megapixels', async () => {
    await expect(uploadPhoto(5000)).resolves.toBeUndefined();
  });

  it('is refused one row over 50 megapixels', async () => {
    await expect(uploadPhoto(5001)).rejects.toMatchObject({ code: 'photo-too-many-pixels' });
  });
});

describe('a drawn signature', () => {
  /** A point of one digit adds 4 bytes, and each further digit of `width` adds one. */
  function buildSignature(sizeBytes: number) {
    const points = [0, 0, 90, 90];
    const signature = { type: 'drawn', width: 1, height: 100, strokes: [{ points }] };
    const missingBytes = sizeBytes - JSON.stringify(signature).length;
    points.push(...Array(2 * Math.floor(missingBytes / 4)).fill(1));
    return { ...signature, width: 10 ** (missingBytes % 4) };
  }

  it('is stored at 8 KB', async () => {
    expect(await scenario.sign({ signature: buildSignature(8192) })).toMatchObject({ status: 'verified' });
  });

  it('is refused one byte over 8 KB', async () => {
    await expect(scenario.sign({ signature: buildSignature(8193) })).rejects.toMatchObject({
      code: 'signature-too-large',
    });
  });
});

describe.each([
  ['csv', 50_000],
  ['pdf', 10_000],
  ['archive', 10_000],
  ['pdfWithSignatures', 1000],
])('a report in the format %s', (format, maxCount) => {
  function exportRows(rowCount: number) {
    vi.mocked(countRows).mockResolvedValueOnce(rowCount);
    return callAsAdmin(exportReport, { format, filters: NO_REPORT_FILTERS });
  }

  it('is exported at the row limit', async () => {
    expect(await exportRows(maxCount)).toHaveProperty('url');
  });

  it('is refused one row over the limit', async () => {
    await expect(exportRows(maxCount + 1)).rejects.toMatchObject({
      code: 'too-many-rows',
      parameters: { rowCount: maxCount + 1, maxCount },
    });
  });
});

describe('the media of an audit archive', () => {
  /** The version lists a file that is not in the store, which the archive leaves out. */
  async function exportArchive(sizeBytes: number) {
    const { orgId, adminId, sign, version } = await createRecordScenario(backend);
    await sign();
    const media = [{ key: `${orgId}/video`, mime: 'video/mp4', sha256: '0'.repeat(64), sizeBytes }];
    await backend.collections.moduleVersions.doc(version.id).update({ media });
    return backend.callAs(adminId, exportReport, { orgId, format: 'archive', filters: NO_REPORT_FILTERS });
  }

  it('is exported at 1,024 MB', async () => {
    expect(await exportArchive(1024 * MB)).toHaveProperty('url');
  });

  it('is refused one byte over 1,024 MB', async () => {
    await expect(exportArchive(1024 * MB + 1)).rejects.toMatchObject({ code: 'archive-too-large' });
  });
});

describe('any request', () => {
  const sendExtraField = (extra: unknown) => backend.callAs(adminId, updateProfile, { extra });

  it('is accepted with a text of 10,000 characters', async () => {
    expect(await sendExtraField('a'.repeat(10_000))).toEqual({});
  });

  it('is refused with a text of 10,001 characters', async () => {
    await expect(sendExtraField('a'.repeat(10_001))).rejects.toThrow('longer than 10000 characters');
  });

  // The request and the array are values too.
  it('is accepted with 50,000 values', async () => {
    expect(await sendExtraField(Array(49_998).fill(0))).toEqual({});
  });

  it('is refused with 50,001 values', async () => {
    await expect(sendExtraField(Array(49_999).fill(0))).rejects.toThrow('more than 50000 values');
  });
});

describe.each([
  ['records of a Passport link', createPassportShare, 'completionIds', 200, { requestId: 'share' }],
  ['supervised sites', changeMemberRole, 'siteIds', 30, { userId: adminId, role: 'supervisor' }],
  ['member changes', updateMembers, 'userIds', 200, { change: { type: 'setJobRole', jobRoleId: null } }],
  ['reminders', remindWorkers, 'userIds', 100, {}],
  ['invitations', invitePeople, 'emails', 100, { role: 'worker', siteIds: [] }],
])('the %s in one request', (_label, callable, field, maxCount, fields) => {
  function buildRequest(length: number) {
    const item = field === 'emails' ? 'ana@example.com' : 'id';
    return { orgId, ...fields, [field]: Array(length).fill(item) };
  }

  it('pass validation at the limit', () => {
    expect(callable.request.safeParse(buildRequest(maxCount)).error).toBeUndefined();
  });

  it('are refused one over the limit', async () => {
    await expect(callAsAdmin(callable, buildRequest(maxCount + 1))).rejects.toMatchObject({
      code: 'invalid-request',
      message: expect.stringContaining(field),
    });
  });
});
