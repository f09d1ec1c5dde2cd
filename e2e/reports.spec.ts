import { readFile } from 'node:fs/promises';
import { createSignedRecords, exportFile, openReports } from './reportActions';
import { expect, test } from './support';

test('acceptance 10: the CSV of a filtered report has one row for each completion', async ({ page }) => {
  await openReports(page, (await createSignedRecords(['张伟', 'Ana Souza'])).adminId);
  await page.getByRole('button', { name: /^Filters/ }).click();
  await page.getByRole('button', { name: /^Module/ }).click();
  await page.getByRole('radio', { name: 'Working at heights' }).click();
  await page.getByRole('button', { name: 'Show 2 completions' }).click();

  const csv = await readFile(await exportFile(page, /^CSV spreadsheet/), 'utf8');

  const [header, ...rows] = csv.trim().split('\r\n');
  expect(header).toMatch(/^Date,Worker,Company,Site,Module,Version,Score/);
  expect(rows).toEqual(
    Array(2).fill(
      expect.stringMatching(/^\d{4}-\d\d-\d\d,(张伟|Ana Souza),,Harbour Tower,Working at heights,1,100,/),
    ),
  );
});

test('an auditor checks an exported archive in the browser, without uploading it', async ({
  page,
  backend,
  openDevice,
}) => {
  await openReports(page, (await createSignedRecords(['Ana Souza'])).adminId);
  const archivePath = await exportFile(page, /^Audit archive/);
  const auditorPage = await openDevice();
  await auditorPage.goto(`${backend.origin}/check`);
  const methods = new Set<string>();
  auditorPage.on('request', (request) => methods.add(request.method()));

  await auditorPage.getByLabel('Audit archive (ZIP file)').setInputFiles(archivePath);

  await expect(
    auditorPage.getByRole('heading', { name: 'Nothing in this archive was altered' }),
  ).toBeVisible();
  expect([...methods]).toEqual(['GET']);
});
