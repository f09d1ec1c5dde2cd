import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { updateProfile, deleteAccount } from '@lanyard/domain/api/profile';
import { exportReport, listFormerNames, NO_REPORT_FILTERS, previewReport } from '@lanyard/domain/api/reports';
import { DAY_MS } from '@lanyard/domain/dates';
import { buildCompletion } from '@lanyard/domain/testing/recordBuilders';
import { extractText } from 'unpdf';
import { describe, expect, it } from 'vitest';
import { createRecordScenario } from '../records/testing/recordScenario';
import { downloadReport } from './testing/downloadReport';

const backend = await useTestBackend();

const NAMES = ['张伟', '김민준', 'Nguyễn', 'Cher', '<b>x</b>', '#import "x"', '=1+1'];

/** Writes unsigned completions, which is enough for a report. */
async function createRows(rows) {
  const organisation = await backend.fixtures.createOrganisation();
  const { orgId, workerId, siteId } = organisation;
  const writer = backend.firestore.bulkWriter();
  for (const [index, fields] of rows.entries()) {
    const completion = buildCompletion({
      id: `${orgId}-${index}`,
      orgId,
      siteId,
      userId: workerId,
      ...fields,
    });
    void writer.create(backend.firestore.doc(`completions/${completion.id}`), completion);
  }
  await writer.close();
  return organisation;
}

async function countRows({ adminId, orgId }, filters) {
  const { rowCount } = await backend.callAs(adminId, previewReport, {
    orgId,
    filters: { ...NO_REPORT_FILTERS, ...filters },
  });
  return rowCount;
}

async function readCsvLines(organisation, filters) {
  return (await downloadReport(backend, organisation, 'csv', filters)).toString().trim().split('\r\n');
}

async function readPdfPages(organisation, format, filters) {
  return (await extractText(new Uint8Array(await downloadReport(backend, organisation, format, filters))))
    .text;
}

it.each([previewReport, listFormerNames, exportReport])('$name refuses a supervisor', async (callable) => {
  const { orgId, supervisorId } = await createRows([]);

  await expect(
    backend.callAs(supervisorId, callable, { orgId, filters: NO_REPORT_FILTERS, format: 'csv' }),
  ).rejects.toMatchObject({ code: 'permission-denied' });
});

describe('filters', () => {
  it('includes both ends of a date range', async () => {
    const organisation = await createRows(
      ['2026-03-01', '2026-03-02', '2026-03-03', '2026-03-04'].map((completedDate) => ({ completedDate })),
    );

    expect(await countRows(organisation, { fromDate: '2026-03-02', toDate: '2026-03-03' })).toBe(2);
  });

  it('combines site, module, worker and dates', async () => {
    const organisation = await createRows([
      { moduleId: 'heights' },
      { moduleId: 'fire' },
      { moduleId: 'heights', userId: 'other' },
    ]);
    const { siteId, workerId: userId } = organisation;

    expect(
      await countRows(organisation, { siteId, userId, moduleId: 'heights', fromDate: '2000-01-01' }),
    ).toBe(1);
  });

  it("covers a site's past workers wherever they signed, and its pseudonymised records", async () => {
    const organisation = await createRows([
      { userId: 'past', siteId: 'elsewhere' },
      { userId: null },
      { userId: 'never', siteId: 'elsewhere' },
    ]);
    await backend.fixtures.createMember(organisation.orgId, {
      userId: 'past',
      pastSiteIds: [organisation.siteId],
    });

    expect(await countRows(organisation, { siteId: organisation.siteId })).toBe(2);
  });

  it("filters a site's report by module", async () => {
    const organisation = await createRows([{ moduleId: 'heights' }, { moduleId: 'fire' }]);

    expect(await countRows(organisation, { siteId: organisation.siteId, moduleId: 'fire' })).toBe(1);
  });

  it("filters the organisation's report by module", async () => {
    const organisation = await createRows([{ moduleId: 'heights' }, { moduleId: 'fire' }]);

    expect(await countRows(organisation, { moduleId: 'fire' })).toBe(1);
  });

  it.each([
    ['renamed', updateProfile, { displayName: 'New Name' }],
    ['deleted', deleteAccount, {}],
  ])('lists a %s worker by their name at signing', async (_, callable, request) => {
    const { adminId, orgId, workerId, sign } = await createRecordScenario(backend);
    await sign();
    await backend.callAs(workerId, callable, request);

    expect(await backend.callAs(adminId, listFormerNames, { orgId })).toEqual({
      people: [{ userId: workerId, name: 'Minh Nguyễn' }],
    });
  });
});

describe('CSV', () => {
  it("shows the site's local date for 7 am in Sydney", async () => {
    backend.clock.setNow('2027-01-10T20:00:00.000Z');
    const scenario = await createRecordScenario(backend);
    await scenario.sign();

    const [, row] = await readCsvLines(scenario);

    expect(row).toMatch(/^2027-01-11,Minh Nguyễn,,Harbour Tower,[^,]+,1,100,English,Verified,2034-01-11,/);
  });

  it('shows a revoked completion as revoked', async () => {
    const scenario = await createRecordScenario(backend);
    await scenario.revoke((await scenario.sign()).id);

    expect((await readCsvLines(scenario))[1]).toContain(',Revoked,');
  });

  it('starts with the byte order mark that Excel needs', async () => {
    const bytes = await downloadReport(backend, await createRows([]), 'csv');

    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it('keeps names of any script, markup and formulas as text', async () => {
    const lines = await readCsvLines(
      await createRows([...NAMES, 'محمد'].map((workerName) => ({ workerName }))),
    );

    expect(
      lines
        .slice(1)
        .map((line) => line.split(',')[1])
        .sort(),
    ).toEqual(['"#import ""x"""', "'=1+1", '<b>x</b>', 'Cher', 'Nguyễn', 'محمد', '张伟', '김민준']);
  });
});

describe('PDF', () => {
  it('keeps names of any script and markup as text', async () => {
    const [page] = await readPdfPages(await createRows(NAMES.map((workerName) => ({ workerName }))), 'pdf');

    expect(NAMES.filter((name) => !page.includes(name))).toEqual([]);
  });

  it('repeats the header and numbers each page', async () => {
    const pages = await readPdfPages(await createRows(Array(40).fill({})), 'pdf');

    expect(pages[1]).toMatch(/Kept until.*Page 2 of \d/s);
  });

  it("prints the latest checkpoint's fingerprint", async () => {
    const scenario = await createRecordScenario(backend);
    await scenario.sign();

    const [page] = await readPdfPages(scenario, 'pdfWithSignatures');

    expect(page).toContain((await scenario.checkpoints.doc(`${scenario.orgId}_000000001`).get()).data().hash);
  });

  it('lists who is outstanding', async () => {
    const organisation = await backend.fixtures.createOrganisationWithTraining();

    const [page] = await readPdfPages(organisation, 'outstanding', { siteId: organisation.siteId });

    expect(page).toContain('Harbour Tower Minh Nguyễn Working at heights Outstanding');
  });

  it('refuses signatures for 1,001 rows and names the limit', async () => {
    const organisation = await createRows(Array(1001).fill({}));

    await expect(downloadReport(backend, organisation, 'pdfWithSignatures')).rejects.toMatchObject({
      code: 'too-many-rows',
      parameters: { rowCount: 1001, maxCount: 1000 },
    });
  });
});

describe('an export', () => {
  async function exportCsv() {
    const { adminId, orgId } = await createRows([{}]);
    return {
      orgId,
      ...(await backend.callAs(adminId, exportReport, { orgId, format: 'csv', filters: NO_REPORT_FILTERS })),
    };
  }

  it('is an audit event', async () => {
    const { orgId } = await exportCsv();

    const events = await backend.collections.auditEvents.where('orgId', '==', orgId).get();

    expect(events.docs.map((event) => event.data())).toMatchObject([
      { type: 'report.exported', details: { format: 'csv', count: 1 } },
    ]);
  });

  it('has a URL that lasts five minutes', async () => {
    expect(new URL((await exportCsv()).url).searchParams.get('X-Amz-Expires')).toBe('300');
  });

  it.each([
    [DAY_MS / 2, 200],
    [DAY_MS, 404],
  ])('after %i ms has a file that answers %i', async (ageMs, expectedStatus) => {
    const { url } = await exportCsv();
    backend.clock.advance(ageMs);

    await backend.runSchedule('removeExpiredExports');

    expect((await fetch(url)).status).toBe(expectedStatus);
  });
});
