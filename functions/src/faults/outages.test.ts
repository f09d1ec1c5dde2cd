import { startFunctionProcess } from '@lanyard/dev/testing/backend/startFunctionProcess';
import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { buildTextPdf } from '@lanyard/dev/testing/documents/buildPdf';
import { buildMp4 } from '@lanyard/dev/testing/media/buildMp4';
import { createHandlerMediaStore, toBlob } from '@lanyard/dev/testing/media/createHandlerMediaStore';
import { startTruncatingStore } from '@lanyard/dev/testing/media/startTruncatingStore';
import { requestMagicLink } from '@lanyard/domain/api/auth';
import { extractDocumentText } from '@lanyard/domain/api/documents';
import { createMediaUpload, finaliseMediaUpload } from '@lanyard/domain/api/media';
import { invitePeople } from '@lanyard/domain/api/people';
import { submitCompletion } from '@lanyard/domain/api/records';
import { remindWorkers } from '@lanyard/domain/api/reminders';
import { exportReport, NO_REPORT_FILTERS } from '@lanyard/domain/api/reports';
import { createSourceDocumentKey } from '@lanyard/domain/media/mediaKey';
import { buildCompletionSubmission } from '@lanyard/domain/testing/recordBuilders';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { getObjectStore } from '../core/objectStore';
import { createRecordScenario } from '../records/testing/recordScenario';
import { downloadReport } from '../reports/testing/downloadReport';
import { uploadStream } from '../reports/uploadStream';

const backend = await useTestBackend();
const { callAs, fixtures, setFault } = backend;
const UNAVAILABLE = { code: 'unavailable' };
const video = toBlob(buildMp4(['avc1']));

async function countDocuments(collectionName: string, orgId: string): Promise<number> {
  return (await backend.firestore.collection(collectionName).where('orgId', '==', orgId).get()).size;
}

function waitForInvitation(orgId: string) {
  return vi.waitUntil(async () => (await countDocuments('invitations', orgId)) === 1, { timeout: 30_000 });
}

async function stageUpload({ orgId, adminId }) {
  const key = `${orgId}/video`;
  const { uploadUrl } = await callAs(adminId, createMediaUpload, {
    key,
    mime: 'video/mp4',
    sizeBytes: video.size,
  });
  await fetch(uploadUrl, { method: 'PUT', body: video });
  return { key };
}

function createWorkers({ orgId, siteId }, count: number): Promise<string[]> {
  return Promise.all(
    Array.from(
      { length: count },
      async () => (await fixtures.createMember(orgId, { siteIds: [siteId] })).userId,
    ),
  );
}

describe('after the functions are killed in mid-request', async () => {
  const scenario = await createRecordScenario(backend);
  const { orgId, adminId, workerId } = scenario;
  const submission = buildCompletionSubmission(scenario.version);
  const upload = await stageUpload(scenario);
  const invitation = { orgId, emails: ['cy@example.com'], role: 'worker', siteIds: [] };

  // The stalled servers hold each request between its steps.
  beforeAll(async () => {
    const functions = await startFunctionProcess(backend);
    try {
      await functions.callAs(workerId, submitCompletion, submission);
      await Promise.all([setFault('objectStore', 'stall'), setFault('mail', 'stall')]);
      void Promise.allSettled([
        functions.callAs(adminId, finaliseMediaUpload, upload),
        functions.callAs(adminId, exportReport, { orgId, format: 'csv', filters: NO_REPORT_FILTERS }),
        functions.callAs(adminId, invitePeople, invitation),
      ]);
      await waitForInvitation(orgId);
    } finally {
      await functions.kill();
      await backend.servers.clearFaults();
    }
  });

  it('stores a completion once when the phone sends it again', async () => {
    await callAs(workerId, submitCompletion, submission);

    expect(await countDocuments('completions', orgId)).toBe(1);
  });

  it('finalises the interrupted upload', async () => {
    expect(await callAs(adminId, finaliseMediaUpload, upload)).toMatchObject({ sizeBytes: video.size });
  });

  it('exports the interrupted report', async () => {
    expect(String(await downloadReport(backend, scenario, 'csv'))).toContain(submission.id);
  });

  it('sends the interrupted invitation', async () => {
    expect(await callAs(adminId, invitePeople, invitation)).toMatchObject({ sentEmails: ['cy@example.com'] });
  });

  it('has a log that passes the integrity check', async () => {
    expect((await scenario.checkIntegrity()).findings).toEqual([]);
  });
});

describe('after the functions are killed inside an open transaction', async () => {
  const scenario = await createRecordScenario(backend);
  const { orgId, workerId } = scenario;
  const submission = buildCompletionSubmission(scenario.version);
  const countRecords = () =>
    Promise.all(['attempts', 'completions', 'signatures'].map((name) => countDocuments(name, orgId)));

  beforeAll(async () => {
    const functions = await startFunctionProcess(backend, { isKilledBeforeCommit: true });
    try {
      await expect(functions.callAs(workerId, submitCompletion, submission)).rejects.toThrow('fetch failed');
    } finally {
      await functions.kill();
    }
    await functions.expireTransaction();
  });

  it('has stored no part of the completion', async () => {
    expect(await countRecords()).toEqual([0, 0, 0]);
  });

  it('stores all of it when the phone sends it again', async () => {
    await callAs(workerId, submitCompletion, submission);

    expect(await countRecords()).toEqual([1, 1, 1]);
  });

  it('has a log that passes the integrity check', async () => {
    expect((await scenario.checkIntegrity()).findings).toEqual([]);
  });
});

describe('when the object store stops', () => {
  it('finalises a staged upload after the restart', async () => {
    const organisation = await fixtures.createOrganisation();
    const request = await stageUpload(organisation);
    await setFault('objectStore', 'down');
    await expect(callAs(organisation.adminId, finaliseMediaUpload, request)).rejects.toMatchObject(
      UNAVAILABLE,
    );
    await setFault('objectStore', 'none');

    expect(await callAs(organisation.adminId, finaliseMediaUpload, request)).toMatchObject({
      sizeBytes: video.size,
    });
  });

  it('extracts an uploaded document after the restart', async () => {
    const { orgId, adminId } = await fixtures.createOrganisation();
    const request = {
      fileKey: createSourceDocumentKey(orgId, 'swms'),
      fileName: 'SWMS',
      kind: 'swms',
    } as const;
    await createHandlerMediaStore(backend, adminId).put(
      request.fileKey,
      toBlob(await buildTextPdf(2)),
      'application/pdf',
    );
    await setFault('objectStore', 'down');
    await expect(callAs(adminId, extractDocumentText, request)).rejects.toMatchObject(UNAVAILABLE);
    await setFault('objectStore', 'none');

    expect((await callAs(adminId, extractDocumentText, request)).pages).toHaveLength(2);
  });

  it('exports a completion that was signed during the outage after the restart', async () => {
    const scenario = await createRecordScenario(backend);
    await setFault('objectStore', 'down');
    const { id } = await scenario.sign();
    await expect(downloadReport(backend, scenario, 'csv')).rejects.toMatchObject(UNAVAILABLE);
    await setFault('objectStore', 'none');

    expect(String(await downloadReport(backend, scenario, 'csv'))).toContain(id);
  });

  it('fails as unavailable between the parts of an upload', async () => {
    async function* createChunks() {
      yield new Uint8Array(8 * 1024 * 1024);
      await setFault('objectStore', 'down');
      yield new Uint8Array(1);
    }

    await expect(
      uploadStream(getObjectStore(backend.context), 'exports/parts', createChunks(), 'application/zip'),
    ).rejects.toMatchObject(UNAVAILABLE);
  });

  it('fails as unavailable when a download is cut off', async () => {
    const { orgId, adminId } = await fixtures.createOrganisation();
    const store = await startTruncatingStore();
    onTestFinished(store.stop);
    backend.setSettings({ OBJECT_STORE_BUCKET_URL: store.url });

    await expect(callAs(adminId, finaliseMediaUpload, { key: `${orgId}/video` })).rejects.toMatchObject(
      UNAVAILABLE,
    );
  });
});

describe('when the mail server stops', () => {
  it('sends a sign-in mail after the restart, however often the person tried', async () => {
    const request = { email: 'ana@example.com', language: 'en' };
    await setFault('mail', 'down');
    for (let tryCount = 0; tryCount < 10; tryCount++) {
      await expect(callAs(null, requestMagicLink, request)).rejects.toMatchObject(UNAVAILABLE);
    }
    await setFault('mail', 'none');

    await callAs(null, requestMagicLink, request);

    expect(backend.inbox.listMessages(request.email)).toHaveLength(1);
  });

  it('keeps an invitation whose mail was interrupted, and names it as unsent', async () => {
    const { orgId, adminId } = await fixtures.createOrganisation();
    await setFault('mail', 'stall');
    const response = callAs(adminId, invitePeople, {
      orgId,
      emails: ['bo@example.com'],
      role: 'worker',
      siteIds: [],
    });
    await waitForInvitation(orgId);

    await setFault('mail', 'down');

    expect(await response).toEqual({ sentEmails: [], unsentEmails: ['bo@example.com'], memberEmails: [] });
  });

  // Without a shared timeout, 40 mails over five connections outlast both the function and this test.
  it('gives up on a stalled batch of reminders, which can then be sent again', async () => {
    const organisation = await fixtures.createOrganisationWithTraining();
    const request = { orgId: organisation.orgId, userIds: await createWorkers(organisation, 40) };
    await setFault('mail', 'stall');
    expect(await callAs(organisation.adminId, remindWorkers, request)).toMatchObject({ failedCount: 40 });
    await setFault('mail', 'none');

    expect(await callAs(organisation.adminId, remindWorkers, request)).toMatchObject({ sentCount: 40 });
  });
});

it("keeps the message of a schedule's unexpected error from the SDK's log", async () => {
  const collectionSpy = vi.spyOn(backend.firestore, 'collection').mockImplementationOnce(() => {
    throw new Error('document of ana@example.com is invalid');
  });
  onTestFinished(() => collectionSpy.mockRestore());

  await expect(backend.runSchedule('pseudonymiseRecords')).rejects.toThrow(/^pseudonymiseRecords failed$/);
});
